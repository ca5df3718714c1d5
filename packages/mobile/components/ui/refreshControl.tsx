import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, RefreshControl, type ViewProps } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { inBackground } from '../../services/background';
import { recheckConnection } from '../../services/connection';
import { runSyncListeners } from '../../services/syncMoments';
import { useIsOffline } from '../../store/connection';
import { toast } from '../../store/toasts';

/** On Android the scroll view wraps itself in this, through the `children` and `style` props. */
function SyncRefreshControl(props: ViewProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOffline = useIsOffline();
  const [isSyncing, setIsSyncing] = useState(false);

  function startSync(): void {
    if (isOffline) {
      toast.info(t('offline'));
      recheckConnection();
      return;
    }
    setIsSyncing(true);
    inBackground(runSyncListeners().finally(() => setIsSyncing(false)));
  }

  return (
    <RefreshControl
      {...props}
      // A query that loses the connection pauses, and does not settle until it is back.
      refreshing={isSyncing && !isOffline}
      onRefresh={startSync}
      tintColor={colors.brand}
      colors={[colors.brand]}
      progressBackgroundColor={colors.card}
    />
  );
}

/** Pull-to-refresh for a scroll view. react-native-web has no such gesture. */
export const refreshControl = Platform.OS === 'web' ? undefined : <SyncRefreshControl />;
