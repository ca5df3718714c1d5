import type { NamedPerson } from '@hanekumi/shared';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useFriendActions } from '../../hooks/friends/useFriendActions';
import { confirm, type MenuAction } from '../ui';

type EntryFor = (person: NamedPerson) => MenuAction | false;

/** The menu entries that fit how the user stands with a person. */
export function usePersonActions(): { friendship: EntryFor; blocking: EntryFor } {
  const { t } = useTranslation('friends');
  const actions = useFriendActions();
  const { data: friends = [] } = useApiQuery('listFriends');
  const { data: blocked = [] } = useApiQuery('listBlockedPeople');
  const isBlocked = (person: NamedPerson): boolean => blocked.some(({ id }) => id === person.id);

  async function unfriend(person: NamedPerson): Promise<void> {
    const sure = await confirm({
      title: t('removeTitle', { name: person.displayName }),
      message: t('removeMessage'),
      confirmLabel: t('remove'),
      destructive: true,
    });
    if (sure) actions.remove(person);
  }

  return {
    friendship(person) {
      const status = friends.find(({ id }) => id === person.id)?.status ?? 'none';
      const entries: Record<typeof status, MenuAction> = {
        none: {
          label: t('request'),
          icon: 'account-plus-outline',
          onPress: () => actions.request(person),
        },
        sent: {
          label: t('withdraw'),
          icon: 'account-clock-outline',
          onPress: () => actions.remove(person),
        },
        received: {
          label: t('acceptRequest'),
          icon: 'account-check-outline',
          onPress: () => actions.accept(person),
        },
        accepted: {
          label: t('remove'),
          icon: 'account-minus-outline',
          onPress: () => unfriend(person),
        },
      };
      return !isBlocked(person) && entries[status];
    },
    blocking: (person) =>
      isBlocked(person)
        ? { label: t('unblock'), icon: 'cancel', onPress: () => actions.unblock(person) }
        : {
            label: t('block'),
            icon: 'cancel',
            destructive: true,
            onPress: () => actions.block(person),
          },
  };
}
