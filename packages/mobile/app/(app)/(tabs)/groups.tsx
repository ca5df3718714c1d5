import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../../components/data/QueryView';
import { GroupList } from '../../../components/groups/GroupList';
import { Button, EmptyState, Screen, Stack, type Action } from '../../../components/ui';
import { useApiQuery } from '../../../hooks/useApiQuery';

export default function GroupsScreen(): ReactElement {
  const { t } = useTranslation(['groups', 'common']);
  const query = useApiQuery('listGroups');
  const create: Action = {
    label: t('create'),
    icon: 'plus',
    onPress: () => router.push('/groups/new'),
  };
  const join: Action = {
    label: t('join'),
    icon: 'qrcode-scan',
    onPress: () => router.push('/scan'),
  };
  return (
    <Screen refreshable tab title={t('common:tabs.groups')}>
      <QueryView query={query}>
        {(groups) =>
          groups.length === 0 ? (
            <EmptyState
              icon="account-group-outline"
              title={t('empty')}
              message={t('emptyHint')}
              action={create}
              secondaryAction={join}
            />
          ) : (
            <>
              <GroupList groups={groups} />
              <Stack gap="sm">
                <Button {...create} variant="tinted" />
                <Button {...join} variant="text" />
              </Stack>
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
