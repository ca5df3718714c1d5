import type { ClubEvent } from '@hanekumi/shared';
import { useTranslation } from 'react-i18next';

/** "9 attending", or "9 of 12 attending" where there is a capacity. */
export function useHeadcountText({ attendingCount: attending, capacity }: ClubEvent): string {
  const { t } = useTranslation('attendance');
  return capacity === null
    ? t('headcount', { attending })
    : t('headcountOf', { attending, capacity });
}
