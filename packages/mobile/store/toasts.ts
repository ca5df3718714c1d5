import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

interface ToastAction {
  label: string;
  onPress: () => unknown;
}

export interface Toast {
  kind: 'info' | 'success' | 'error';
  message: string;
  action?: ToastAction;
}

const MOST_AT_ONCE = 3;
const GLANCE_MS = 3000;
/** Long enough to read a failure, or to reach a button. */
const LINGER_MS = 8000;

export const useToasts = create<{ toasts: Toast[] }>(() => ({ toasts: [] }));

export function dismissToast(shown: Toast): void {
  useToasts.setState(({ toasts }) => ({ toasts: toasts.filter((other) => other !== shown) }));
}

export function dismissAllToasts(): void {
  useToasts.setState({ toasts: [] });
}

const show =
  (kind: Toast['kind']) =>
  (message: string, action?: ToastAction): void => {
    const shown = { kind, message, action };
    useToasts.setState(({ toasts }) => ({
      toasts: [...toasts.filter((other) => other.message !== message), shown].slice(-MOST_AT_ONCE),
    }));
    AccessibilityInfo.announceForAccessibility(message);
    setTimeout(() => dismissToast(shown), action || kind === 'error' ? LINGER_MS : GLANCE_MS);
  };

export const toast = { info: show('info'), success: show('success'), error: show('error') };
