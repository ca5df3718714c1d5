import type { Group, GroupMember } from '@hanekumi/shared';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../hooks/useApiMutation';
import { refreshGroups } from '../../services/groups/groupCache';
import { useAccount } from '../../store/session';
import { confirm, type MenuAction } from '../ui';

/** The menu entries for what the user's role lets them do to another member. */
export function useAdminActions(group: Group): (member: GroupMember) => (MenuAction | false)[] {
  const { t } = useTranslation('groups');
  const me = useAccount();
  const setRole = useApiMutation('setMemberRole', { onSuccess: refreshGroups });
  const handOver = useApiMutation('handOverGroup', { onSuccess: refreshGroups });
  const remove = useApiMutation('removeMember', { onSuccess: refreshGroups });
  const groupId = group.id;

  return ({ id: memberId, displayName, role }) => {
    if (group.role !== 'admin' || memberId === group.ownerId) return [];
    const otherRole = role === 'admin' ? 'member' : 'admin';
    const ask = (about: 'handOver' | 'remove'): Promise<boolean> =>
      confirm({
        title: t(`${about}.title`, { name: displayName }),
        message: t(`${about}.message`),
        confirmLabel: t(`${about}.confirm`),
        destructive: about === 'remove',
      });
    return [
      {
        label: t(`makeRole.${otherRole}`),
        description: otherRole === 'admin' ? t('adminHint') : undefined,
        icon: otherRole === 'admin' ? 'shield-account-outline' : 'shield-off-outline',
        onPress: () => setRole.mutate({ params: { groupId, memberId }, body: { role: otherRole } }),
      },
      me.id === group.ownerId && {
        label: t('handOver.action'),
        icon: 'account-switch-outline',
        onPress: async () =>
          (await ask('handOver')) && handOver.mutate({ params: { groupId }, body: { memberId } }),
      },
      {
        label: t('remove.action'),
        icon: 'account-remove-outline',
        destructive: true,
        onPress: async () =>
          (await ask('remove')) && remove.mutate({ params: { groupId, memberId } }),
      },
    ];
  };
}
