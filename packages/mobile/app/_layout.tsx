import { QueryClientProvider } from '@tanstack/react-query';
import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { RootStack } from '../components/navigation/RootStack';
import { ConnectionStrip, CrashScreen, UiRoot } from '../components/ui';
import { useIconShortcuts } from '../hooks/useIconShortcuts';
import { queryClient } from '../services/api/queries';
import { reportCrash } from '../services/crashReports';
import { useConnection } from '../store/connection';
import { useSession } from '../store/session';

void SplashScreen.preventAutoHideAsync();

export function ErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactElement {
  useEffect(() => reportCrash(error), [error]);
  return <CrashScreen onRetry={retry} />;
}

/** Mounted once the font, the preferences and the session have loaded. */
function LoadedApp(): ReactElement {
  useIconShortcuts();
  useEffect(() => SplashScreen.hide(), []);
  return <RootStack />;
}

export default function RootLayout(): ReactElement {
  const restored = useSession((state) => state.restored);
  const connection = useConnection(({ state }) => state);
  return (
    <QueryClientProvider client={queryClient}>
      <UiRoot>
        <ConnectionStrip state={connection}>{restored && <LoadedApp />}</ConnectionStrip>
      </UiRoot>
    </QueryClientProvider>
  );
}
