import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useDeferredLink } from '../../hooks/useDeferredLink';
import { EDGE_ONLY_BACK_GESTURE, useStackOptions } from '../../hooks/useStackOptions';
import { useSession } from '../../store/session';

/** Which screens exist depends on the session. When one goes, the first that is left opens. */
export function RootStack(): ReactElement {
  const signedIn = useSession(({ session }) => session !== null);
  const hasProfile = useSession(({ session }) => Boolean(session?.account.displayName));
  useDeferredLink();
  return (
    <Stack screenOptions={useStackOptions()}>
      <Stack.Protected guard={hasProfile}>
        <Stack.Screen name="(app)" />
      </Stack.Protected>
      <Stack.Protected guard={signedIn && !hasProfile}>
        <Stack.Screen name="welcome" options={{ animation: 'fade' }} />
      </Stack.Protected>
      <Stack.Protected guard={!signedIn}>
        <Stack.Screen name="sign-in" options={{ animation: 'fade' }} />
      </Stack.Protected>
      <Stack.Screen name="(open)/board" options={EDGE_ONLY_BACK_GESTURE} />
      <Stack.Screen name="(open)/shuttle" options={EDGE_ONLY_BACK_GESTURE} />
    </Stack>
  );
}
