import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../hooks/useApiQuery';
import { Divider, ListRow, Stack } from '../ui';

const POLL_MS = 30_000;

export function ReportsNotice({ groupId }: { groupId: string }): ReactElement | null {
  const { t } = useTranslation('chat');
  const { data = [] } = useApiQuery('listReportedMessages', { params: { groupId } }, { refetchInterval: POLL_MS });
  if (data.length === 0) return null;
  return (
    <Stack gap="none" background="card">
      <ListRow icon="flag-outline" tone="caution" title={t('reports.count', { count: data.length })} onPress={() => router.push(`/groups/${groupId}/reports`)} />
      <Divider />
    </Stack>
  );
}
