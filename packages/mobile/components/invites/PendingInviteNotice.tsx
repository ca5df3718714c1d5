import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useReturnPath } from '../../store/returnPath';
import { Notice } from '../ui';

const INVITE_PATH = /^\/invite\/(.+)$/;

/** Names the group of the invite that waits for sign-in. Dismissing it declines the invite. */
export function PendingInviteNotice(): ReactElement | null {
  const { t } = useTranslation('invites');
  const token = useReturnPath(({ path }) => path?.match(INVITE_PATH)?.[1] ?? '');
  const { data } = useApiQuery('previewInvite', { params: { token } }, { enabled: token !== '' });
  if (!data) return null;
  return (
    <Notice
      tone="brand"
      icon="account-group-outline"
      message={t('signInToJoin', data)}
      onDismiss={() => useReturnPath.setState({ path: null })}
    />
  );
}
