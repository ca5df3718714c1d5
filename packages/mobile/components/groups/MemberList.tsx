import type { Group, GroupMember } from '@hanekumi/shared';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useMenuSubject } from '../../hooks/useMenuSubject';
import { useAccount } from '../../store/session';
import { usePersonActions } from '../friends/usePersonActions';
import { PeopleList } from '../people/PeopleList';
import { ActionSheet, Avatar, GenderMarker, LevelBadge, ListRow, Tag } from '../ui';
import { RoleTag } from './RoleTag';
import { useAdminActions } from './useAdminActions';

export function MemberList({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation();
  const me = useAccount();
  const { subject, show, menu } = useMenuSubject<GroupMember>();
  const adminActions = useAdminActions(group);
  const { friendship, blocking } = usePersonActions();
  // Asking again on opening the tab shows whoever has joined since the screen opened.
  const { members } = useApiQuery('getGroup', { params: { groupId: group.id } }).data ?? group;
  return (
    <>
      <PeopleList people={members}>
        {(member) => (
          <ListRow
            leading={<Avatar name={member.displayName} tone="neutral" round />}
            title={member.displayName}
            badges={
              <>
                <GenderMarker gender={member.gender} />
                <RoleTag role={member.role} isOwner={member.id === group.ownerId} />
                {member.id === me.id && <Tag label={t('you')} tone="brand" />}
              </>
            }
            trailing={<LevelBadge level={member.level} />}
            onPress={() => (member.id === me.id ? router.push('/profile') : show(member))}
          />
        )}
      </PeopleList>
      {subject && (
        <ActionSheet
          {...menu}
          title={subject.displayName}
          actions={[friendship(subject), ...adminActions(subject), blocking(subject)]}
        />
      )}
    </>
  );
}
