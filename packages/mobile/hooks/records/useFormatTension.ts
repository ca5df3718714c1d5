import { tensionFromKg } from '@hanekumi/shared';
import { useTranslation } from 'react-i18next';
import { usePreferences } from '../../store/preferences';

/** Formats a stored tension in the user's preferred unit. */
export function useFormatTension(): (tensionKg: number) => string {
  const { t } = useTranslation('rackets');
  const unit = usePreferences(({ tensionUnit }) => tensionUnit);
  return (tensionKg) => t(`tensionIn.${unit}`, { value: tensionFromKg(tensionKg, unit) });
}
