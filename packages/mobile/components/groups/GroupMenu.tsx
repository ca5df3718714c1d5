import type { Group } from '@hanekumi/shared';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../hooks/useApiMutation';
import { setCached } from '../../services/api/queries';
import { refreshGroups } from '../../services/groups/groupCache';
import { useAccount } from '../../store/session';
import { confirm, MenuButton, Sheet } from '../ui';
import { RenameGroupForm } from './RenameGroupForm';

export function GroupMenu({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation('groups');
  const isOwner = useAccount().id === group.ownerId;
  const [renaming, setRenaming] = useState(false);

  function onSuccess(): void {
    setCached('listGroups', undefined, (groups) => groups?.filter(({ id }) => id !== group.id));
    router.dismissTo('/groups');
    refreshGroups();
  }
  const endings = {
    leave: useApiMutation('leaveGroup', { onSuccess }),
    delete: useApiMutation('deleteGroup', { onSuccess }),
  };

  async function end(how: keyof typeof endings): Promise<void> {
    const sure = await confirm({
      title: t(`${how}.title`, { name: group.name }),
      message: t(`${how}.message`),
      confirmLabel: t(`${how}.confirm`),
      destructive: true,
    });
    if (sure) endings[how].mutate({ params: { groupId: group.id } });
  }

  return (
    <>
      <MenuButton
        title={group.name}
        actions={[
          group.role === 'admin' && {
            label: t('rename'),
            icon: 'pencil-outline',
            onPress: () => setRenaming(true),
          },
          group.members.length > 1 && {
            label: t('leave.action'),
            icon: 'exit-to-app',
            description: isOwner ? t('leave.handOverFirst') : undefined,
            onPress: () => (isOwner ? router.setParams({ tab: 'members' }) : end('leave')),
          },
          isOwner && {
            label: t('delete.action'),
            icon: 'trash-can-outline',
            destructive: true,
            onPress: () => end('delete'),
          },
        ]}
      />
      <Sheet title={t('rename')} open={renaming} onClose={() => setRenaming(false)}>
        <RenameGroupForm group={group} onSaved={() => setRenaming(false)} />
      </Sheet>
    </>
  );
}
