import * as QuickActions from 'expo-quick-actions';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { iconShortcuts } from '../constants/quickActions';
import { inBackground } from '../services/background';
import { deferProtectedLink } from './useDeferredLink';

// `QuickActions.initial` lasts as long as the JavaScript runtime, which outlives an Android
// activity. The library's own routing hook would open it again each time the app is mounted.
const handledActions = new WeakSet<QuickActions.Action>();

function openShortcut(action: QuickActions.Action): void {
  if (handledActions.has(action)) return;
  handledActions.add(action);
  const shortcut = iconShortcuts.find(({ id }) => id === action.id);
  if (!shortcut) return;
  const isDeferred = deferProtectedLink(shortcut.href);
  if (!isDeferred) router.navigate(shortcut.href);
}

/**
 * Registers the icon's shortcuts and opens the chosen one. It is a hook and not a service because
 * Android needs an activity for both, and services also start in headless tasks.
 */
export function useIconShortcuts(): void {
  const { t } = useTranslation('home');

  useEffect(() => {
    const items = iconShortcuts.map(({ id, symbol }) => ({
      id,
      title: t(`actions.${id}`),
      icon: Platform.OS === 'ios' ? `symbol:${symbol}` : `shortcut_${id}`,
    }));
    inBackground(QuickActions.setItems(items));
  }, [t]);

  useEffect(() => {
    if (QuickActions.initial) openShortcut(QuickActions.initial);
    const subscription = QuickActions.addListener(openShortcut);
    return () => subscription.remove();
  }, []);
}
