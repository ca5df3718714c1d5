import {
  copyNightSetup,
  startNight,
  toPairedEvent,
  type NightSetup,
  type PairingOptions,
} from '@hanekumi/shared';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { EventWithSheet } from '../../../hooks/events/useEvent';
import { usePairingEngine } from '../../../hooks/pairings/usePairingEngine';
import { usePlayerPool } from '../../../hooks/pairings/usePlayerPool';
import { useRecentSessions } from '../../../hooks/pairings/useRecentSessions';
import { useSetupDraft } from '../../../hooks/pairings/useSetupDraft';
import { useFormat } from '../../../hooks/useFormat';
import { createSessionDraft } from '../../../services/pairings/sessionDrafts';
import { storeGuests } from '../../../services/pairings/storedGuests';
import { DraftNotice } from '../../form';
import { Button, IconButton, Screen, toast } from '../../ui';
import { GenerateFooter } from './GenerateFooter';
import { SetupFields } from './SetupFields';
import { EventSetupNotice, TodayEventLink, UnsavedSessionNotice } from './SetupNotices';

const DEFAULT_SETUP: NightSetup = {
  participants: [],
  courts: 2,
  rounds: 8,
  mode: 'any',
  fixedPairs: [],
  rests: [],
  mayRestTwice: false,
};

export function NewSessionForm({ event, sheet }: Partial<EventWithSheet>): ReactElement {
  const { t } = useTranslation(['pairingSetup', 'pairings', 'common']);
  const format = useFormat();
  const recentSessions = useRecentSessions(event ?? null);
  const { attending, knownPlayers } = usePlayerPool(sheet, recentSessions);
  const engine = usePairingEngine(recentSessions);
  const draft = useSetupDraft(
    `pairing-setup:${event?.id ?? 'no-event'}`,
    { ...DEFAULT_SETUP, courts: event?.courts ?? DEFAULT_SETUP.courts },
    attending,
  );
  const { setup, setSetup } = draft;
  const [lastSession] = recentSessions;
  // The server links a session to an event only for the admins of its group.
  const linkedEvent = event?.groupId && event.canEdit ? event : null;

  async function generateSession(options: PairingOptions): Promise<void> {
    const night = await startNight(setup, options);
    await storeGuests(night.participants);
    const sessionId = await createSessionDraft(night, linkedEvent && toPairedEvent(linkedEvent));
    draft.clearStoredDraft();
    router.replace(`/pairings/${sessionId}`);
  }

  function copySetup(source: NightSetup): void {
    setSetup(copyNightSetup(source, setup, attending.length > 0));
    toast.success(t('copied'), { label: t('common:undo'), onPress: () => setSetup(setup) });
  }

  return (
    <Screen
      title={t('title')}
      subtitle={event && `${event.title} · ${format.day(event.start)}`}
      actions={
        <IconButton
          icon="history"
          label={t('pairings:list.title')}
          disabled={engine.isRunning}
          onPress={() => router.push('/pairings')}
        />
      }
      footer={
        <GenerateFooter
          setup={setup}
          label={t('generate')}
          isRunning={engine.isRunning}
          onGenerate={() => engine.runTask(generateSession)}
        />
      }
    >
      {event?.groupId ? <EventSetupNotice event={event} /> : <TodayEventLink />}
      {!linkedEvent && !engine.isRunning && <UnsavedSessionNotice />}
      <DraftNotice form={draft} />
      {lastSession && (
        <Button
          compact
          variant="tinted"
          icon="content-copy"
          label={t('copyLast')}
          onPress={() => copySetup(lastSession)}
        />
      )}
      <SetupFields setup={setup} knownPlayers={knownPlayers} onChange={setSetup} />
    </Screen>
  );
}
