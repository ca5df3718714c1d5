import { attendanceStatus, type ClubEvent } from '@hanekumi/shared';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { space } from '../../constants/tokens';
import { useHeadcountText } from '../../hooks/events/useHeadcountText';
import { useFormat } from '../../hooks/useFormat';
import { ListRow, Row, Tag, Text } from '../ui';
import { DateTile } from './DateTile';
import { statusLooks } from './statusLooks';

function StateTag({ event }: { event: ClubEvent }): ReactElement {
  const { t } = useTranslation(['events', 'attendance']);
  const status = attendanceStatus(event.myAnswer);
  if (event.cancelled) return <Tag label={t('cancelled')} tone="danger" solid />;
  if (!event.groupId) return <Tag label={t('personal')} tone="note" />;
  return <Tag label={t(`attendance:status.${status}`)} tone={statusLooks[status].tone} />;
}

interface EventRowProps {
  event: ClubEvent;
  showGroup?: boolean;
}

export function EventRow({ event, showGroup }: EventRowProps): ReactElement {
  const format = useFormat();
  const headcount = useHeadcountText(event);
  const details = [event.venueName, showGroup && event.groupName].filter(Boolean);
  return (
    <ListRow
      leading={<DateTile event={event} />}
      title={event.title}
      subtitle={format.range(event.start, event.end)}
      onPress={() => router.push(`/events/${event.id}`)}
    >
      {details.map((detail, index) => (
        <Text key={index} variant="small" tone="secondary" numberOfLines={1}>
          {detail}
        </Text>
      ))}
      <Row wrap style={{ marginTop: space.xs }}>
        <StateTag event={event} />
        {event.groupId !== null && !event.cancelled && (
          <Text variant="small" tone="secondary">
            {headcount}
          </Text>
        )}
      </Row>
    </ListRow>
  );
}
