import type { InboxItem } from '@hanekumi/shared';
import { toastNotice } from './describeNotice';

// In a browser an alert is a toast: it needs no permission, leaves by itself and has its own link.

export const alertsAllowed = (): Promise<boolean> => Promise.resolve(true);
export const askForAlerts = (): Promise<void> => Promise.resolve();
export const dismissAlert = (): Promise<void> => Promise.resolve();
export const dismissAlerts = (): Promise<void> => Promise.resolve();
export const onAlertTapped = (): (() => void) => () => undefined;

export function showAlert({ notice, read }: InboxItem): Promise<void> {
  if (!read) toastNotice(notice);
  return Promise.resolve();
}
