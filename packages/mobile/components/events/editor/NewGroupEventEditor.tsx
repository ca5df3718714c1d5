import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { usualEvent } from '../../../services/events/schedule';
import { QueryView } from '../../data/QueryView';
import { Screen, Skeleton } from '../../ui';
import { AdminsOnly } from './AdminsOnly';
import { NewEventEditor } from './NewEventEditor';

/** Opens on the group's regular practice, a week on, so that most events need only "Save". */
export function NewGroupEventEditor({
  groupId,
  day,
}: {
  groupId: string;
  day?: string;
}): ReactElement {
  const { t } = useTranslation('eventEditor');
  const groups = useApiQuery('listGroups');
  const upcoming = useApiQuery('listUpcomingEvents');
  const recent = useApiQuery('listRecentEvents', { params: { groupId } });
  const group = groups.data?.find(({ id, role }) => id === groupId && role === 'admin');
  const isFirstLoad = [upcoming, recent].some((query) => query.isLoading && !query.isFetched);

  if (!group || isFirstLoad) {
    return (
      <Screen title={t('heading.new')}>
        <QueryView query={groups}>
          {() => (group || groups.isFetching ? <Skeleton rows={4} /> : <AdminsOnly />)}
        </QueryView>
      </Screen>
    );
  }
  const known = [...(upcoming.data ?? []), ...(recent.data ?? [])];
  return (
    <NewEventEditor
      groupId={groupId}
      groupName={group.name}
      model={usualEvent(known.filter((event) => event.groupId === groupId))}
      day={day}
      draft={`event:new:${groupId}`}
    />
  );
}
