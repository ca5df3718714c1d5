import { monthAttendanceRows, type MonthAttendance } from '@hanekumi/shared';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, ListRow, ResponsiveRow, StatTile, Tag, Text, VirtualList } from '../ui';
import { AttendanceDays } from './AttendanceDays';

export function MonthAttendanceList({ month }: { month: MonthAttendance }): ReactElement {
  const { t } = useTranslation(['attendance', 'roster']);
  const rows = useMemo(() => monthAttendanceRows(month), [month]);
  const events = month.events.length;
  const total = rows.reduce((sum, { attended }) => sum + attended, 0);

  if (events === 0) {
    return (
      <EmptyState icon="table-check" title={t('month.empty')} message={t('month.emptyHint')} />
    );
  }
  return (
    <VirtualList
      items={rows}
      keyOf={({ person }) => person.id}
      header={
        <ResponsiveRow>
          <StatTile label={t('month.events')} value={events} />
          <StatTile label={t('month.total')} value={total} />
          <StatTile label={t('month.average')} value={(total / events).toFixed(1)} />
        </ResponsiveRow>
      }
      footer={
        <Text variant="small" tone="secondary">
          {t('month.explanation')}
        </Text>
      }
      renderItem={({ person, attended, statuses }) => (
        <ListRow
          testID="month-attendance"
          title={person.displayName}
          badges={!person.hasAccount && <Tag label={t('roster:tag')} />}
          value={`${attended} / ${events}`}
        >
          <AttendanceDays events={month.events} statuses={statuses} />
        </ListRow>
      )}
    />
  );
}
