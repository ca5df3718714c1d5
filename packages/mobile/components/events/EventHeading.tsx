import { daysBetween, localDay, type ClubEvent } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { Row, Stack, Tag, Text } from '../ui';
import { DateTile } from './DateTile';

export function EventHeading({ event, now }: { event: ClubEvent; now: Date }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const daysOff = daysBetween(localDay(now), localDay(new Date(event.start)));
  return (
    <Row gap="md">
      <DateTile event={event} size={56} />
      <Stack gap="none" grow>
        <Row wrap style={{ rowGap: 0 }}>
          <Text variant="heading">{event.title}</Text>
          {daysOff === 0 && <Tag label={t('today')} tone="brand" solid />}
          {daysOff === 1 && <Tag label={t('tomorrow')} />}
        </Row>
        <Text tone="secondary">{format.range(event.start, event.end)}</Text>
      </Stack>
    </Row>
  );
}
