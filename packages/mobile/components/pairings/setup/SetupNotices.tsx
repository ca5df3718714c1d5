import { localDay, type ClubEvent } from '@hanekumi/shared';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEventList } from '../../../hooks/events/useEventList';
import { useEventSessionId } from '../../../hooks/pairings/useEventSessionId';
import { useNow } from '../../../hooks/useNow';
import { daysOfEvent, nextEvent } from '../../../services/events/schedule';
import { usePairingStore } from '../../../store/pairings';
import { List, ListRow, Notice } from '../../ui';

function ExistingSessionNotice(props: { sessionId: string; message: string }): ReactElement {
  const { t } = useTranslation('pairings');
  return (
    <Notice
      tone="caution"
      message={props.message}
      action={{ label: t('open'), onPress: () => router.replace(`/pairings/${props.sessionId}`) }}
    />
  );
}

/** Warns that generating replaces the unsaved session that has no event. */
export function UnsavedSessionNotice(): ReactElement | null {
  const { t } = useTranslation('pairingSetup');
  const draft = usePairingStore(({ drafts }) => drafts.find(({ session }) => !session.event));
  return draft ? <ExistingSessionNotice sessionId={draft.id} message={t('unsavedExists')} /> : null;
}

export function EventSetupNotice({ event }: { event: ClubEvent }): ReactElement | null {
  const { t } = useTranslation('pairingSetup');
  const sessionId = useEventSessionId(event.id);
  const isUnsaved = usePairingStore(({ drafts }) => drafts.some(({ id }) => id === sessionId));
  if (!event.canEdit) return <Notice message={t('privateSession')} />;
  return sessionId ? (
    <ExistingSessionNotice
      sessionId={sessionId}
      message={t(isUnsaved ? 'unsavedExists' : 'sessionExists')}
    />
  ) : null;
}

/** Offers today's group event to a user who opened the setup without one. */
export function TodayEventLink(): ReactElement | null {
  const { t } = useTranslation('pairingSetup');
  const now = useNow();
  const { data: events = [] } = useEventList('listUpcomingEvents');
  const event = nextEvent(events, now);
  if (!event?.groupId || !daysOfEvent(event).includes(localDay(now))) return null;
  return (
    <List>
      <ListRow
        icon="calendar-check-outline"
        title={t('todayEvent.title')}
        subtitle={t('todayEvent.subtitle', { title: event.title, total: event.attendingCount })}
        onPress={() => router.replace(`/pairings/new?eventId=${event.id}`)}
      />
    </List>
  );
}
