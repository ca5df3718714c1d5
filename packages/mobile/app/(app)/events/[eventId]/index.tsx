import { hasErrorCode } from '@hanekumi/shared';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../../../components/data/QueryView';
import { EventActions } from '../../../../components/events/EventActions';
import { EventDetail } from '../../../../components/events/EventDetail';
import { MakePairingsButton } from '../../../../components/events/MakePairingsButton';
import { EmptyState, Screen } from '../../../../components/ui';
import { useEvent } from '../../../../hooks/events/useEvent';

const POLL_MS = 20_000;

export default function EventScreen(): ReactElement {
  const { t } = useTranslation('events');
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  const query = useEvent(eventId, { refetchInterval: POLL_MS });
  const event = query.data?.event;

  if (hasErrorCode(query.error, 'not_found')) {
    return (
      <Screen title={t('event')}>
        <EmptyState
          icon="calendar-remove-outline"
          tone="neutral"
          title={t('gone')}
          message={t('goneHint')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      refreshable
      title={t('event')}
      subtitle={event?.groupName ?? undefined}
      actions={event && <EventActions event={event} />}
      footer={event?.groupId && !event.cancelled ? <MakePairingsButton event={event} /> : null}
    >
      <QueryView query={query}>{(detail) => <EventDetail {...detail} />}</QueryView>
    </Screen>
  );
}
