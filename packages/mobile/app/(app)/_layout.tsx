import { router, Stack } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { AccountProvider } from '../../components/accounts/AccountProvider';
import { InboxReadMarker } from '../../components/notifications/InboxReadMarker';
import { EDGE_ONLY_BACK_GESTURE, useStackOptions } from '../../hooks/useStackOptions';
import { useReturnPath } from '../../store/returnPath';

// A link straight to an inner screen still has Home beneath it.
export const unstable_settings = { anchor: '(tabs)' };

export default function SignedInLayout(): ReactElement {
  const returnPath = useReturnPath(({ path }) => path);
  useEffect(() => {
    // A court tool can open a second instance of this layout above the first.
    if (!returnPath || useReturnPath.getState().path === null) return;
    useReturnPath.setState({ path: null });
    router.push(returnPath);
  }, [returnPath]);

  return (
    <AccountProvider>
      <Stack screenOptions={useStackOptions()}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="drills/new" options={EDGE_ONLY_BACK_GESTURE} />
        <Stack.Screen name="drills/[drillId]/edit" options={EDGE_ONLY_BACK_GESTURE} />
        <Stack.Screen name="map" options={EDGE_ONLY_BACK_GESTURE} />
        <Stack.Screen name="pick-venue" options={EDGE_ONLY_BACK_GESTURE} />
      </Stack>
      <InboxReadMarker />
    </AccountProvider>
  );
}
