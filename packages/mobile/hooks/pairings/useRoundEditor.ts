import {
  findChangedRounds,
  getCurrentRoundIndex,
  getPlayerName,
  regenerateRound,
  swapInRound,
} from '@hanekumi/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { toastError } from '../../services/errorText';
import type { LoadedSession } from '../../services/pairings/localSessions';
import {
  applyEdit,
  applyRoundPlayed,
  getUndoSnapshots,
  undoLastEdit,
} from '../../services/pairings/undoHistory';
import { usePairingStore } from '../../store/pairings';
import { toast } from '../../store/toasts';
import { usePairingEngine } from './usePairingEngine';
import { useRecentSessions } from './useRecentSessions';

export interface RoundEditor {
  roundIndex: number;
  /** The first player of a tap-then-tap swap. */
  selectedId: string | null;
  canEditRound: boolean;
  canUndo: boolean;
  isRegenerating: boolean;
  showRound: (roundIndex: number) => void;
  selectPlayer: (playerId: string) => void;
  clearSelection: () => void;
  swapPlayers: (firstId: string, secondId: string) => void;
  regenerateGames: () => Promise<void>;
  markPlayed: () => Promise<void>;
  undoEdit: () => Promise<void>;
}

/** The state and the actions of the result screen. */
export function useRoundEditor(loaded: LoadedSession): RoundEditor {
  const { t } = useTranslation('pairings');
  const { id, session, canEdit } = loaded;
  const engine = usePairingEngine(useRecentSessions(session.event, id));
  const undoHistory = usePairingStore((state) => state.undoHistory);
  // While null, the screen follows the current round.
  const [pinnedIndex, setPinnedIndex] = useState<number | null>(null);
  const [selection, setSelection] = useState<{ playerId: string; roundIndex: number } | null>(null);

  const currentIndex = getCurrentRoundIndex(session);
  const roundIndex = Math.min(pinnedIndex ?? currentIndex, session.rounds - 1);
  const canEditRound = canEdit && roundIndex >= session.playedRounds;
  const selectedId =
    canEditRound && selection?.roundIndex === roundIndex ? selection.playerId : null;

  function swapPlayers(firstId: string, secondId: string): void {
    setSelection(null);
    const swapped = swapInRound(session, roundIndex, firstId, secondId);
    if (findChangedRounds(session, swapped).length === 0) return;
    const [first, second] = [firstId, secondId].map((playerId) => getPlayerName(session, playerId));
    applyEdit(loaded, swapped)
      .then(() => AccessibilityInfo.announceForAccessibility(t('swap.done', { first, second })))
      .catch(toastError);
  }

  async function undoEdit(): Promise<void> {
    const restored = await undoLastEdit(loaded);
    if (!restored) return;
    const [changedIndex = null] = findChangedRounds(session, restored);
    setPinnedIndex(changedIndex === getCurrentRoundIndex(restored) ? null : changedIndex);
  }

  return {
    roundIndex,
    selectedId,
    canEditRound,
    canUndo: getUndoSnapshots(loaded, undoHistory).length > 0,
    isRegenerating: engine.isRunning,
    swapPlayers,
    showRound(index) {
      setSelection(null);
      setPinnedIndex(index === currentIndex ? null : index);
    },
    selectPlayer(playerId) {
      if (selectedId) swapPlayers(selectedId, playerId);
      else setSelection({ playerId, roundIndex });
    },
    clearSelection: () => setSelection(null),
    regenerateGames: () =>
      engine.runTask(async (options) => {
        const regenerated = await regenerateRound(session, roundIndex, options);
        if (regenerated === session) toast.info(t('noAlternative'));
        else await applyEdit(loaded, regenerated);
      }),
    markPlayed: () =>
      applyRoundPlayed(loaded, roundIndex)
        .then(() => setPinnedIndex(null))
        .catch(toastError),
    undoEdit: () => undoEdit().catch(toastError),
  };
}
