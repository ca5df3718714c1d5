import { ApiError } from '@hanekumi/shared';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../store/session';
import { EmptyState } from '../ui';

/** A link that was mangled on its way is as dead as one that has expired. */
export function isDeadLink(error: unknown): boolean {
  return error instanceof ApiError && [400, 410].includes(error.status);
}

export function DeadLink({ title, message }: { title: string; message: string }): ReactElement {
  const { t } = useTranslation('invites');
  const signedIn = useSession(({ session }) => session !== null);
  const action = signedIn
    ? { label: t('toHome'), onPress: () => router.dismissTo('/') }
    : { label: t('toSignIn'), onPress: () => router.dismissTo('/sign-in') };
  return (
    <EmptyState
      icon="link-variant-off"
      tone="caution"
      title={title}
      message={message}
      action={action}
    />
  );
}
