import { useLinkingURL } from 'expo-linking';
import { useEffect } from 'react';
import { getProtectedPath } from '../services/session/deepLinks';
import { useReturnPath } from '../store/returnPath';
import { useSession } from '../store/session';

/** Stores a link that arrives before sign-in, so that its screen opens afterwards. */
export function deferProtectedLink(url: string): boolean {
  const path = getProtectedPath(url);
  const hasProfile = Boolean(useSession.getState().session?.account.displayName);
  const isDeferred = path !== null && !hasProfile;
  if (isDeferred) useReturnPath.setState({ path });
  return isDeferred;
}

export function useDeferredLink(): void {
  const url = useLinkingURL();
  // The session is not a dependency: signing out must not defer a link that has been opened.
  useEffect(() => {
    if (url) deferProtectedLink(url);
  }, [url]);
}
