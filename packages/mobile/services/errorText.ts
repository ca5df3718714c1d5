import { ApiError } from '@hanekumi/shared';
import { toast } from '../store/toasts';
import { NetworkError } from './api/backend';
import { i18n } from './i18n';
import { StorageError } from './storage/userStorage';

/** Any failure as a sentence that the user can act on. */
export function errorText(error: unknown): string {
  if (error instanceof ApiError) return i18n.t(`errors:${error.code}`);
  if (error instanceof StorageError) return i18n.t('system:failure.storageFull');
  if (!(error instanceof NetworkError)) return i18n.t('system:failure.unknown');
  return error.reason === 'offline' ? i18n.t('offline') : i18n.t(`system:failure.${error.reason}`);
}

export function toastError(error: unknown): void {
  toast.error(errorText(error));
}
