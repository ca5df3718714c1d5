import { localDay, type ClubEvent } from '@hanekumi/shared';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useHeadcountText } from '../../hooks/events/useHeadcountText';
import { daysOfEvent } from '../../services/events/schedule';
import { Card, Icon, Row, Stack, Touchable } from '../ui';
import { EventFact } from './EventFact';
import { EventHeading } from './EventHeading';
import { MakePairingsButton } from './MakePairingsButton';
import { MyAnswer } from './MyAnswer';

export function NextEventCard({ event, now }: { event: ClubEvent; now: Date }): ReactElement {
  const headcount = useHeadcountText(event);
  const inGroup = event.groupId !== null;
  return (
    <Card>
      <Touchable onPress={() => router.push(`/events/${event.id}`)}>
        <Stack>
          <Row gap="xs">
            <Stack grow>
              <EventHeading event={event} now={now} />
            </Stack>
            <Icon name="chevron-right" size={20} tone="faint" />
          </Row>
          {(inGroup || event.venueName !== '') && (
            <Stack gap="xs">
              <EventFact icon="map-marker-outline" text={event.venueName} />
              <EventFact icon="account-group-outline" text={event.groupName ?? ''} />
              {inGroup && <EventFact icon="account-check-outline" text={headcount} />}
            </Stack>
          )}
        </Stack>
      </Touchable>
      {inGroup && <MyAnswer event={event} now={now} />}
      {inGroup && daysOfEvent(event).includes(localDay(now)) && (
        <MakePairingsButton event={event} />
      )}
    </Card>
  );
}
