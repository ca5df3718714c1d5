import { router } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../hooks/useApiQuery';
import { Divider, ListRow, Stack } from '../ui';

interface ReportsNoticeProps {
  groupId: string;
  /** A report moves the chat's revision on, so the chat's own poll says when to look again. */
  revision: number;
}

export function ReportsNotice({ groupId, revision }: ReportsNoticeProps): ReactElement | null {
  const { t } = useTranslation('chat');
  const { data = [], refetch } = useApiQuery('listReportedMessages', { params: { groupId } });
  useEffect(() => void refetch({ cancelRefetch: false }), [revision, refetch]);
  if (data.length === 0) return null;
  return (
    <Stack gap="none" background="card">
      <ListRow
        icon="flag-outline"
        tone="caution"
        title={t('reports.count', { count: data.length })}
        onPress={() => router.push(`/groups/${groupId}/reports`)}
      />
      <Divider />
    </Stack>
  );
}
