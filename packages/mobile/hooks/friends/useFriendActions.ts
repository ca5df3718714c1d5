import type { EndpointName, FriendStatus, NamedPerson } from '@hanekumi/shared';
import { useTranslation } from 'react-i18next';
import { restartThreads } from '../../services/chat/thread';
import { confirm } from '../../store/confirmation';
import { toast } from '../../store/toasts';
import { useApiMutation } from '../useApiMutation';

type FriendAction = 'request' | 'accept' | 'remove' | 'block' | 'unblock';

export function useFriendActions(): Record<FriendAction, (person: NamedPerson) => unknown> {
  const { t } = useTranslation('friends');
  const announce = (status: FriendStatus): void =>
    toast.success(t(status === 'accepted' ? 'nowFriends' : 'requestSent'));

  const request = useApiMutation('requestFriend', {
    refresh: ['listFriends'],
    onSuccess: ({ status }) => announce(status),
  });
  const accept = useApiMutation('acceptFriend', {
    refresh: ['listFriends'],
    onSuccess: () => announce('accepted'),
  });
  const remove = useApiMutation('removeFriend', { refresh: ['listFriends'] });
  const afterBlockChange = {
    refresh: ['listFriends', 'listBlockedPeople', 'listUnreadChats'] satisfies EndpointName[],
    onSuccess: restartThreads,
  };
  const block = useApiMutation('blockPerson', afterBlockChange);
  const unblock = useApiMutation('unblockPerson', afterBlockChange);

  return {
    request: ({ id }) => request.mutate({ params: { personId: id } }),
    accept: ({ id }) => accept.mutate({ params: { personId: id } }),
    remove: ({ id }) => remove.mutate({ params: { personId: id } }),
    unblock: ({ id }) => unblock.mutate({ params: { personId: id } }),
    async block({ id, displayName }) {
      const sure = await confirm({
        title: t('blockTitle', { name: displayName }),
        message: t('blockMessage'),
        confirmLabel: t('block'),
        destructive: true,
      });
      if (sure) block.mutate({ params: { personId: id } });
    },
  };
}
