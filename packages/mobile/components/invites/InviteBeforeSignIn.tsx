import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../hooks/useApiQuery';
import { DeadLink, isDeadLink } from '../people/DeadLink';
import { Spinner, toast } from '../ui';

interface InviteBeforeSignInProps {
  token: string;
  children: ReactNode;
}

/** Stops at an expired invite, so that nobody signs up for nothing. Any other failure lets them on. */
export function InviteBeforeSignIn({ token, children }: InviteBeforeSignInProps): ReactNode {
  const { t } = useTranslation('invites');
  const { data, error, isLoading } = useApiQuery(
    'previewInvite',
    { params: { token } },
    { gcTime: 0 },
  );
  useEffect(() => {
    if (data) toast.info(t('signInToJoin', data));
  }, [data, t]);

  if (isLoading) return <Spinner />;
  return isDeadLink(error) ? (
    <DeadLink title={t('expired')} message={t('expiredHint')} />
  ) : (
    children
  );
}
