import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../store/connection';
import { toast } from '../store/toasts';
import { useDeferredIsFocused } from './useDeferredIsFocused';

/** Whether the app is offline, which it also tells the user of a screen that needs the network. */
export function useOfflineToast(): boolean {
  const { t } = useTranslation();
  const offline = useIsOffline();
  const focused = useDeferredIsFocused();
  useEffect(() => {
    if (offline && focused) toast.info(t('offline'));
  }, [offline, focused, t]);
  return offline;
}
