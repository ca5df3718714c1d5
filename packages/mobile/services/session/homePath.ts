import { useSession } from '../../store/session';

/** Home, or the step that comes before it. */
export function homePath(): string {
  const { session } = useSession.getState();
  if (!session) return '/sign-in';
  return session.account.displayName ? '/' : '/welcome';
}
