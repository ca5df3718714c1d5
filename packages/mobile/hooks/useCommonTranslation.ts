import type { TFunction } from 'i18next';
import { i18n } from '../services/i18n';
import { useFormat } from './useFormat';

/**
 * The common namespace's `t`, for a component that a screen mounts dozens of times.
 * `useTranslation` copies the i18n instance on each mount.
 */
export function useCommonTranslation(): TFunction {
  return i18n.getFixedT(useFormat().language);
}
