import type { AttendanceStatus, MonthAttendance } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../constants/tokens';
import { useFormat } from '../../hooks/useFormat';
import { Icon, Row, Stack, Text } from '../ui';
import { statusLooks } from './statusLooks';

interface AttendanceDaysProps {
  events: MonthAttendance['events'];
  /** One person's status at each of `events`. */
  statuses: AttendanceStatus[];
}

const styles = StyleSheet.create({
  row: { marginTop: space.xs },
  cell: { minWidth: 32, paddingVertical: 2 },
});

export function AttendanceDays({ events, statuses }: AttendanceDaysProps): ReactElement {
  const { t } = useTranslation('attendance');
  const format = useFormat();
  return (
    <Row gap="xs" wrap style={styles.row}>
      {events.map(({ id, start }, index) => {
        const status = statuses[index] ?? 'unanswered';
        const { tone, icon } = statusLooks[status];
        return (
          <Stack
            key={id}
            accessible
            role="img"
            aria-label={`${format.shortDay(start)} ${t(`status.${status}`)}`}
            gap="none"
            align="center"
            rounded="tag"
            background={`${tone}Tint`}
            style={styles.cell}
          >
            <Text variant="tag" tone={tone} digits>
              {new Date(start).getDate()}
            </Text>
            <Icon name={icon} size={16} tone={tone} />
          </Stack>
        );
      })}
    </Row>
  );
}
