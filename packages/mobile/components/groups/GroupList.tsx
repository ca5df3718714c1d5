import type { GroupSummary } from '@hanekumi/shared';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEventList } from '../../hooks/events/useEventList';
import { useNow } from '../../hooks/useNow';
import { useUnreadChats } from '../../hooks/chat/useUnreadChats';
import { nextEvent } from '../../services/events/schedule';
import { useAccount } from '../../store/session';
import { EventRow } from '../events/EventRow';
import { Avatar, Deferred, IconButton, List, ListRow, Row, Stack, Text } from '../ui';
import { RoleTag } from './RoleTag';

const INITIAL_GROUP_COUNT = 8;

interface GroupRowProps {
  group: GroupSummary;
  unreadCount?: number;
}

function GroupRow({ group, unreadCount }: GroupRowProps): ReactElement {
  const { id, name, role, ownerId, memberCount } = group;
  const { t } = useTranslation('groups');
  const me = useAccount();
  return (
    <ListRow
      leading={<Avatar name={name} tone="neutral" size={48} round />}
      title={name}
      onPress={() => router.push(`/groups/${id}`)}
      actions={
        <IconButton
          icon="message-text-outline"
          label={t('openChat', { name })}
          count={unreadCount}
          onPress={() => router.push(`/groups/${id}?tab=chat`)}
        />
      }
    >
      <Row wrap>
        <Text variant="small" tone="secondary">
          {t('memberCount', { count: memberCount })}
        </Text>
        <RoleTag role={role} isOwner={ownerId === me.id} />
      </Row>
    </ListRow>
  );
}

/** One card per group, with its next event. */
export function GroupList({ groups }: { groups: GroupSummary[] }): ReactElement {
  const unreadCounts = useUnreadChats();
  const upcoming = useEventList('listUpcomingEvents').data ?? [];
  const now = useNow();
  return (
    <Stack>
      {groups.map((group, index) => {
        const groupEvents = upcoming.filter(({ groupId }) => groupId === group.id);
        const event = nextEvent(groupEvents, now);
        return (
          <Deferred key={group.id} when={index >= INITIAL_GROUP_COUNT}>
            <List>
              <GroupRow group={group} unreadCount={unreadCounts.get(group.id)} />
              {event && <EventRow event={event} />}
            </List>
          </Deferred>
        );
      })}
    </Stack>
  );
}
