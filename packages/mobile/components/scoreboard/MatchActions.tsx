import {
  hasMatchBegun,
  hasNamedPlayer,
  withLastStepUndone,
  withNextGame,
  type MatchState,
} from '@hanekumi/shared';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { changeMatch, endBreak, useScoreboard } from '../../store/scoreboard';
import { Button, IconButton, Row } from '../ui';
import { SaveMatchButton } from './SaveMatchButton';

interface MatchActionsProps {
  state: MatchState;
  onOpenToss: () => void;
}

const UNDO_BUTTON_SIZE = 50;

const undoLastStep = (): void => changeMatch(withLastStepUndone);

export function MatchActions({ state, onOpenToss }: MatchActionsProps): ReactElement {
  const { t } = useTranslation('scoreboard');
  const { log, names, breakStartedAt } = useScoreboard();
  const canChooseServer = log.doubles && hasNamedPlayer(names, log.doubles);

  if (!hasMatchBegun(log)) {
    return (
      <Row align="stretch">
        <Button
          grow
          variant="outline"
          label={t('setup.open')}
          onPress={() => router.push('/scoreboard/setup')}
        />
        <Button grow label={t('toss.title')} onPress={onOpenToss} />
      </Row>
    );
  }

  function startNextGame(): void {
    changeMatch(() => withNextGame(log));
    if (canChooseServer) onOpenToss();
  }

  function renderNextStep(): ReactElement | null {
    if (state.phase === 'matchOver') return <SaveMatchButton games={state.finishedGames} />;
    if (state.phase === 'betweenGames') {
      const label = t('startGame', { game: state.finishedGames.length + 1 });
      return <Button grow label={label} onPress={startNextGame} />;
    }
    if (breakStartedAt !== null) return <Button grow label={t('resume')} onPress={endBreak} />;
    if (canChooseServer && log.game.rallies.length === 0) {
      return <Button grow variant="outline" label={t('toss.chooseServer')} onPress={onOpenToss} />;
    }
    return null;
  }

  const nextStep = renderNextStep();
  if (!nextStep) {
    return <Button variant="outline" icon="undo" label={t('undo')} onPress={undoLastStep} />;
  }
  return (
    <Row>
      <IconButton
        variant="tinted"
        tone="brand"
        size={UNDO_BUTTON_SIZE}
        icon="undo"
        label={t('undo')}
        onPress={undoLastStep}
      />
      {nextStep}
    </Row>
  );
}
