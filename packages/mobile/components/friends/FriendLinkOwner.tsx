import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useAccount } from '../../store/session';
import { QueryView } from '../data/QueryView';
import { DeadLink, isDeadLink } from '../people/DeadLink';
import { Avatar, Button, Stack, Text } from '../ui';

/** Shows whose link it is before anything about the user is sent to them. */
export function FriendLinkOwner({ token }: { token: string }): ReactElement {
  const { t } = useTranslation('friends');
  const me = useAccount();
  const query = useApiQuery('previewFriendLink', { params: { token } });
  const { data: friends = [] } = useApiQuery('listFriends');
  const request = useApiMutation('requestFriendByLink', { refresh: ['listFriends'] });

  if (isDeadLink(query.error))
    return <DeadLink title={t('link.dead')} message={t('link.deadHint')} />;
  return (
    <QueryView query={query}>
      {({ id, displayName }) => {
        const known = request.data ?? friends.find((friend) => friend.id === id);
        const standing = id === me.id ? 'self' : (known?.status ?? 'none');
        return (
          <Stack gap="xxl" justify="center" style={{ flexGrow: 1 }}>
            <Stack align="center">
              <Avatar name={displayName} size={80} round />
              <Text variant="title" align="center">
                {displayName}
              </Text>
              <Text tone="secondary" align="center" aria-live="polite">
                {t(`standing.${standing}`)}
              </Text>
            </Stack>
            {standing === 'none' || standing === 'received' ? (
              <Button
                icon="account-plus-outline"
                label={t(standing === 'none' ? 'request' : 'acceptRequest')}
                busy={request.isPending}
                onPress={() => request.mutate({ params: { token } })}
              />
            ) : (
              <Button
                variant="tinted"
                label={t('toFriends')}
                onPress={() => router.dismissTo('/friends')}
              />
            )}
          </Stack>
        );
      }}
    </QueryView>
  );
}
