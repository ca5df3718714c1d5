import { useTranslation } from 'react-i18next';
import { formats, type Formats } from '../services/formats';

export function useFormat(): Formats {
  const { i18n } = useTranslation();
  return i18n.language === 'ja' ? formats.ja : formats.en;
}
