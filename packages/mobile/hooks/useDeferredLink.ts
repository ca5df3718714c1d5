import { useLinkingURL } from 'expo-linking';
import { useEffect } from 'react';
import { getProtectedPath } from '../services/session/deepLinks';
import { useReturnPath } from '../store/returnPath';
import { useSession } from '../store/session';

/** Stores a link that arrives before sign-in, so that its screen opens afterwards. */
export function useDeferredLink(): void {
  const url = useLinkingURL();
  useEffect(() => {
    const path = url && getProtectedPath(url);
    // Not a dependency: signing out must not defer a link that has already been opened.
    const hasProfile = Boolean(useSession.getState().session?.account.displayName);
    if (path && !hasProfile) useReturnPath.setState({ path });
  }, [url]);
}
