import type { ClubEvent } from '@hanekumi/shared';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEventList } from '../../hooks/events/useEventList';
import { useNow } from '../../hooks/useNow';
import { hasEnded } from '../../services/events/schedule';
import { QueryView } from '../data/QueryView';
import { Button, EmptyState, ResponsiveRow, Section, Stack } from '../ui';
import { EventRow } from './EventRow';
import { ShortenedList } from '../data/ShortenedList';

interface GroupEventsTabProps {
  groupId: string;
  isAdmin: boolean;
}

/** This many events fill a phone's viewport. */
const INITIAL_ROW_COUNT = 6;

const renderRow = (event: ClubEvent): ReactElement => <EventRow key={event.id} event={event} />;

export function GroupEventsTab({ groupId, isAdmin }: GroupEventsTabProps): ReactElement {
  const { t } = useTranslation(['events', 'attendance']);
  const now = useNow();
  const upcoming = useEventList('listUpcomingEvents');
  const past = useEventList('listRecentEvents', { params: { groupId } }).data ?? [];
  const events = (upcoming.data ?? []).filter(
    (event) => event.groupId === groupId && !hasEnded(event, now),
  );

  return (
    <Stack gap="xl">
      {isAdmin && (
        <ResponsiveRow align="stretch">
          <Button
            grow
            icon="plus"
            label={t('new')}
            onPress={() => router.push(`/events/new?groupId=${groupId}`)}
          />
          <Button
            grow
            variant="tinted"
            icon="table-check"
            label={t('attendance:month.title')}
            onPress={() => router.push(`/groups/${groupId}/attendance`)}
          />
        </ResponsiveRow>
      )}
      <QueryView query={upcoming}>
        {() =>
          events.length === 0 ? (
            <EmptyState
              compact={past.length > 0}
              icon="calendar-blank-outline"
              title={t('empty.title')}
              message={t(isAdmin ? 'empty.admin' : 'empty.member')}
            />
          ) : (
            <Section title={t('upcoming')} testID="upcoming-events">
              <ShortenedList
                items={events}
                pageSize={8}
                initialRowCount={INITIAL_ROW_COUNT}
                renderItem={renderRow}
              />
            </Section>
          )
        }
      </QueryView>
      {past.length > 0 && (
        <Section title={t('recent')}>
          <ShortenedList
            items={past}
            pageSize={3}
            initialRowCount={INITIAL_ROW_COUNT - events.length}
            renderItem={renderRow}
          />
        </Section>
      )}
    </Stack>
  );
}
