import { hasErrorCode } from '@hanekumi/shared';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../../../components/data/QueryView';
import { GroupTabs } from '../../../../components/groups/GroupTabs';
import { EmptyState, Screen } from '../../../../components/ui';
import { useApiQuery } from '../../../../hooks/useApiQuery';

const POLL_MS = 30_000;

export default function GroupScreen(): ReactElement {
  const { t } = useTranslation('groups');
  const { groupId, tab } = useLocalSearchParams<{ groupId: string; tab?: string }>();
  const query = useApiQuery('getGroup', { params: { groupId } }, { refetchInterval: POLL_MS });
  const gone = hasErrorCode(query.error, 'not_found');

  if (query.data && !gone) {
    return <GroupTabs group={query.data} tab={tab} />;
  }
  return (
    <Screen title={t('group')}>
      {gone ? (
        <EmptyState
          icon="account-off-outline"
          tone="neutral"
          title={t('gone')}
          message={t('goneHint')}
          action={{ label: t('toGroups'), onPress: () => router.dismissTo('/groups') }}
        />
      ) : (
        <QueryView query={query}>{() => null}</QueryView>
      )}
    </Screen>
  );
}
