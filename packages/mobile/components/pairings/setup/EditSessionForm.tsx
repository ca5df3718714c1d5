import {
  changeNight,
  PAIRING_LIMITS,
  restoreFixedPairs,
  setupOfNight,
  withParticipants,
  type NightSetup,
  type PairingNight,
  type PairingOptions,
} from '@hanekumi/shared';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEvent } from '../../../hooks/events/useEvent';
import { usePairingEngine } from '../../../hooks/pairings/usePairingEngine';
import { usePlayerPool } from '../../../hooks/pairings/usePlayerPool';
import { useRecentSessions } from '../../../hooks/pairings/useRecentSessions';
import { useSetupDraft } from '../../../hooks/pairings/useSetupDraft';
import type { LoadedSession } from '../../../services/pairings/localSessions';
import { formatSessionTitle } from '../../../services/pairings/planText';
import { storeGuests } from '../../../services/pairings/storedGuests';
import { applyEdit } from '../../../services/pairings/undoHistory';
import { DraftNotice } from '../../form';
import { Card, Notice, Screen, Stepper } from '../../ui';
import { GenerateFooter } from './GenerateFooter';
import { SetupFields } from './SetupFields';

interface EditSessionFormProps {
  loaded: LoadedSession;
  /** Overrides the session's court count as the form's initial value. */
  initialCourtCount?: number;
}

/** The setup of the rounds that are not played, with one round added if all are. */
function getRemainingSetup(night: PairingNight): NightSetup {
  const setup = setupOfNight(night);
  return {
    ...setup,
    rounds: Math.min(Math.max(night.rounds, night.playedRounds + 1), PAIRING_LIMITS.rounds),
    rests: setup.rests.filter(({ round }) => round >= night.playedRounds),
  };
}

export function EditSessionForm({ loaded, initialCourtCount }: EditSessionFormProps): ReactElement {
  const { t } = useTranslation('pairingSetup');
  const { id, session } = loaded;
  const recentSessions = useRecentSessions(session.event, id);
  const eventQuery = useEvent(session.event?.id ?? '', { enabled: session.event !== null });
  const pool = usePlayerPool(eventQuery.data?.sheet, recentSessions);
  const engine = usePairingEngine(recentSessions);
  const baseSetup = getRemainingSetup(session);
  const draft = useSetupDraft(`pairing-setup:${id}`, {
    ...baseSetup,
    courts: initialCourtCount ?? baseSetup.courts,
  });
  const { setup } = draft;

  const [chosenIndex, setChosenIndex] = useState(0);
  const maxFirstIndex = Math.min(session.rounds, setup.rounds - 1);
  const firstRoundIndex = Math.max(session.playedRounds, Math.min(chosenIndex, maxFirstIndex));
  // Players who left stay selectable, with the levels that they had in this session.
  const { participants: knownPlayers } = withParticipants(
    { ...setup, participants: pool.knownPlayers },
    session.participants,
  );

  async function remakeRounds(options: PairingOptions): Promise<void> {
    const night = await changeNight(session, setup, options, firstRoundIndex);
    await storeGuests(night.participants);
    await applyEdit(loaded, night);
    draft.discardDraft();
    router.dismissTo(`/pairings/${id}`);
  }

  return (
    <Screen
      title={t('edit.title')}
      subtitle={formatSessionTitle(session)}
      footer={
        <>
          {draft.isOutdated && !engine.isRunning && (
            <Notice
              tone="caution"
              message={t('edit.outdated')}
              action={{ label: t('edit.reload'), onPress: draft.discardDraft }}
            />
          )}
          <GenerateFooter
            setup={setup}
            label={t('edit.remake', { round: firstRoundIndex + 1 })}
            isRunning={engine.isRunning}
            onGenerate={() => engine.runTask(remakeRounds)}
          />
        </>
      }
    >
      <DraftNotice form={draft} />
      <Card>
        <Stepper
          label={t('edit.firstRound')}
          hint={t('edit.firstRoundHint')}
          min={session.playedRounds}
          max={maxFirstIndex}
          value={firstRoundIndex}
          formatValue={(roundIndex) => String(roundIndex + 1)}
          onChange={setChosenIndex}
        />
      </Card>
      <SetupFields
        setup={setup}
        knownPlayers={knownPlayers}
        firstRoundIndex={firstRoundIndex}
        onChange={(next) => draft.setSetup(restoreFixedPairs(session, setup, next))}
      />
    </Screen>
  );
}
