import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../hooks/useApiQuery';
import { QueryView } from '../data/QueryView';
import { EmptyState } from '../ui';

/** Home's empty state, with whichever step comes next for this person. */
export function NoEventsYet(): ReactElement {
  const { t } = useTranslation(['events', 'groups']);
  const empty = { compact: true, icon: 'calendar-blank-outline', title: t('empty.title') } as const;
  return (
    <QueryView query={useApiQuery('listGroups')} compact>
      {(groups) => {
        if (groups.length === 0) {
          const create = {
            label: t('empty.createGroup'),
            onPress: () => router.push('/groups/new'),
          };
          const join = { label: t('groups:join'), onPress: () => router.push('/scan') };
          return (
            <EmptyState
              {...empty}
              message={t('empty.noGroup')}
              action={create}
              secondaryAction={join}
            />
          );
        }
        const mine = groups.find(({ role }) => role === 'admin');
        if (!mine) return <EmptyState {...empty} message={t('empty.member')} />;
        const schedule = {
          label: t('new'),
          onPress: () => router.push(`/events/new?groupId=${mine.id}`),
        };
        return <EmptyState {...empty} message={t('empty.admin')} action={schedule} />;
      }}
    </QueryView>
  );
}
