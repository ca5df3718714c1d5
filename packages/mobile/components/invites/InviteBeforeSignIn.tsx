import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../hooks/useApiQuery';
import { DeadLink, isDeadLink } from '../people/DeadLink';
import { Spinner } from '../ui';

interface InviteBeforeSignInProps {
  token: string;
  children: ReactNode;
}

/** Stops at an expired invite, so that nobody signs up for nothing. Any other failure lets them on. */
export function InviteBeforeSignIn({ token, children }: InviteBeforeSignInProps): ReactNode {
  const { t } = useTranslation('invites');
  const { error, isLoading } = useApiQuery('previewInvite', { params: { token } }, { gcTime: 0 });
  if (isLoading) return <Spinner />;
  return isDeadLink(error) ? (
    <DeadLink title={t('expired')} message={t('expiredHint')} />
  ) : (
    children
  );
}
