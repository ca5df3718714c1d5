import { router } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../hooks/useApiQuery';
import { refreshGroups } from '../../services/groups/groupCache';
import { QueryView } from '../data/QueryView';
import { DeadLink, isDeadLink } from '../people/DeadLink';
import { Spinner, toast } from '../ui';

export function AcceptInvite({ token }: { token: string }): ReactElement {
  const { t } = useTranslation('invites');
  // Accepting twice does no harm, so it can run as a query, which waits for the network by itself.
  const query = useApiQuery('acceptInvite', { params: { token } }, { gcTime: 0 });
  const { data } = query;
  useEffect(() => {
    if (!data) return;
    refreshGroups();
    toast.success(t(data.wasMember ? 'alreadyMember' : 'joined', { groupName: data.groupName }));
    router.dismissTo(`/groups/${data.groupId}`);
  }, [data, t]);

  if (isDeadLink(query.error)) return <DeadLink title={t('expired')} message={t('expiredHint')} />;
  return (
    <QueryView query={query} skeleton={<Spinner />}>
      {() => <Spinner />}
    </QueryView>
  );
}
