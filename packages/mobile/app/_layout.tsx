import { QueryClientProvider } from '@tanstack/react-query';
import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { RootStack } from '../components/navigation/RootStack';
import { ConnectionStrip, CrashScreen, UiRoot } from '../components/ui';
import { queryClient } from '../services/api/queries';
import { reportCrash } from '../services/crashReports';
import { useConnection } from '../store/connection';
import { useSession } from '../store/session';

export function ErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactElement {
  useEffect(() => reportCrash(error), [error]);
  return <CrashScreen onRetry={retry} />;
}

export default function RootLayout(): ReactElement {
  const restored = useSession((state) => state.restored);
  const connection = useConnection(({ state }) => state);
  return (
    <QueryClientProvider client={queryClient}>
      <UiRoot>
        <ConnectionStrip state={connection}>{restored && <RootStack />}</ConnectionStrip>
      </UiRoot>
    </QueryClientProvider>
  );
}
