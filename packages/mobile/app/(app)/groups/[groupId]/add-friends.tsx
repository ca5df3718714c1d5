import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../../../components/data/QueryView';
import { PeopleList } from '../../../../components/people/PeopleList';
import { Avatar, Button, CheckboxRow, EmptyState, Screen, toast } from '../../../../components/ui';
import { useApiMutation } from '../../../../hooks/useApiMutation';
import { useApiQuery } from '../../../../hooks/useApiQuery';
import { refreshGroups } from '../../../../services/groups/groupCache';

export default function AddFriendsScreen(): ReactElement {
  const { t } = useTranslation(['friends', 'invites']);
  const { groupId } = useLocalSearchParams<{ groupId: string }>();
  const group = useApiQuery('getGroup', { params: { groupId } }).data;
  const query = useApiQuery('listFriends');
  const friends = query.data?.filter(({ status }) => status === 'accepted') ?? [];
  const memberIds = new Set(group?.members.map(({ id }) => id));
  const [friendIds, setFriendIds] = useState<string[]>([]);

  const adding = useApiMutation('addFriendsToGroup', {
    onSuccess() {
      refreshGroups();
      toast.success(t('toGroup.added', { count: friendIds.length }));
      router.dismissTo(`/groups/${groupId}?tab=members`);
    },
  });

  return (
    <Screen
      title={t('invites:fromFriends')}
      subtitle={group?.name}
      footer={
        friends.length > 0 && (
          <Button
            label={t('toGroup.add')}
            disabled={friendIds.length === 0}
            busy={adding.isPending}
            onPress={() => adding.mutate({ params: { groupId }, body: { friendIds } })}
          />
        )
      }
    >
      <QueryView query={query}>
        {() =>
          friends.length === 0 ? (
            <EmptyState
              icon="account-heart-outline"
              title={t('empty')}
              message={t('emptyHint')}
              action={{ label: t('add'), onPress: () => router.push('/friends') }}
            />
          ) : (
            <PeopleList people={friends}>
              {({ id, displayName }) => (
                <CheckboxRow
                  leading={<Avatar name={displayName} tone="neutral" round />}
                  title={displayName}
                  subtitle={memberIds.has(id) ? t('toGroup.alreadyMember') : undefined}
                  disabled={memberIds.has(id)}
                  checked={memberIds.has(id) || friendIds.includes(id)}
                  onChange={(checked) =>
                    setFriendIds(
                      checked ? [...friendIds, id] : friendIds.filter((each) => each !== id),
                    )
                  }
                />
              )}
            </PeopleList>
          )
        }
      </QueryView>
    </Screen>
  );
}
