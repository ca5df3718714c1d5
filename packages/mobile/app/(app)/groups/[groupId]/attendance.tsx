import { localDay, monthOfDay } from '@hanekumi/shared';
import { parseISO } from 'date-fns/parseISO';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../../../components/data/QueryView';
import { MonthAttendanceList } from '../../../../components/events/MonthAttendanceList';
import { Button, MonthStepper, Screen, Skeleton, Stack } from '../../../../components/ui';
import { useApiMutation } from '../../../../hooks/useApiMutation';
import { useApiQuery } from '../../../../hooks/useApiQuery';
import { useFormat } from '../../../../hooks/useFormat';
import { shareFile } from '../../../../services/files/shareFile';

export default function MonthAttendanceScreen(): ReactElement {
  const { t } = useTranslation('attendance');
  const { language } = useFormat();
  const params = { groupId: useLocalSearchParams<{ groupId: string }>().groupId };
  const [month, setMonth] = useState(() => monthOfDay(localDay()));
  const query = { month, utcOffset: -parseISO(month).getTimezoneOffset() };
  const attendance = useApiQuery('getMonthAttendance', { params, query });
  const csvExport = useApiMutation('exportMonthAttendance', {
    onSuccess: ({ csv }) =>
      shareFile({ name: `${t('month.title')}_${month}.csv`, mimeType: 'text/csv', text: csv }),
  });

  return (
    <Screen
      fill
      title={t('month.title')}
      top={
        <Stack padding="xs">
          <MonthStepper value={month} onChange={setMonth} />
        </Stack>
      }
      footer={
        <Button
          variant="tinted"
          icon="file-delimited-outline"
          label={t('month.export')}
          disabled={!attendance.data?.events.length}
          busy={csvExport.isPending}
          onPress={() => csvExport.mutate({ params, query: { ...query, language } })}
        />
      }
    >
      <QueryView
        query={attendance}
        skeleton={
          <Stack padding="lg">
            <Skeleton rows={6} />
          </Stack>
        }
      >
        {(data) => <MonthAttendanceList month={data} />}
      </QueryView>
    </Screen>
  );
}
