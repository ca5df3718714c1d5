import type { GroupSummary } from '@hanekumi/shared';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnreadChats } from '../../hooks/useUnreadChats';
import { useAccount } from '../../store/session';
import { Avatar, IconButton, List, ListRow, Row, Text } from '../ui';
import { RoleTag } from './RoleTag';

export function GroupList({ groups }: { groups: GroupSummary[] }): ReactElement {
  const { t } = useTranslation('groups');
  const me = useAccount();
  const unread = useUnreadChats();
  return (
    <List>
      {groups.map(({ id, name, role, ownerId, memberCount }) => (
        <ListRow
          key={id}
          leading={<Avatar name={name} size={48} />}
          title={name}
          onPress={() => router.push(`/groups/${id}`)}
          actions={
            <IconButton
              icon="message-text-outline"
              label={t('openChat', { name })}
              count={unread.get(id)}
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
      ))}
    </List>
  );
}
