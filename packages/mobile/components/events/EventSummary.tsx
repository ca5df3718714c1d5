import { findWebLinks, type ClubEvent } from '@hanekumi/shared';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { downloadCalendarFile } from '../../services/calendar/calendarFile';
import { toastError } from '../../services/errorText';
import { hasEnded } from '../../services/events/schedule';
import { openLink } from '../../services/openLink';
import { Button, Card, Chip, Divider, Stack, Text } from '../ui';
import { EventFact } from './EventFact';
import { EventHeading } from './EventHeading';

export function EventSummary({ event, now }: { event: ClubEvent; now: Date }): ReactElement {
  const { t } = useTranslation(['events', 'calendar', 'venues']);
  const format = useFormat();
  const { courts, capacity, answerBy } = event;
  const size = [t('courts', { count: courts }), capacity && t('capacity', { capacity })];
  return (
    <Card>
      <EventHeading event={event} now={now} />
      <Stack gap="sm">
        <EventFact icon="map-marker-outline" text={event.venueName} />
        {event.groupId ? (
          <EventFact icon="badminton" text={size.filter(Boolean).join(' · ')} />
        ) : (
          <EventFact icon="lock-outline" text={t('onlyYou')} />
        )}
        {answerBy !== null && (
          <EventFact
            icon="clock-outline"
            text={t('deadline', { deadline: format.dayTime(answerBy) })}
          />
        )}
      </Stack>
      {event.notes !== '' && (
        <>
          <Divider />
          <Stack gap="xs">
            <Text selectable>{event.notes}</Text>
            {findWebLinks(event.notes).map((url) => (
              <Chip key={url} icon="open-in-new" label={url} onPress={() => openLink(url)} />
            ))}
          </Stack>
        </>
      )}
      {event.venueId !== null && (
        <Button
          variant="tinted"
          compact
          icon="directions"
          label={t('venues:openMap')}
          onPress={() => router.push(`/map?venueId=${event.venueId}`)}
        />
      )}
      {Platform.OS === 'web' && !event.cancelled && !hasEnded(event, now) && (
        <Button
          variant="tinted"
          compact
          icon="calendar-export"
          label={t('calendar:download')}
          onPress={() => downloadCalendarFile(event).catch(toastError)}
        />
      )}
    </Card>
  );
}
