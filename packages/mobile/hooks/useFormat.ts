import { useSyncExternalStore } from 'react';
import { formats, type Formats } from '../services/formats';
import { i18n } from '../services/i18n';

function subscribeToLanguage(onChange: () => void): () => void {
  i18n.on('languageChanged', onChange);
  return () => i18n.off('languageChanged', onChange);
}

const getFormats = (): Formats => (i18n.language === 'ja' ? formats.ja : formats.en);

/** List rows call this, so it avoids `useTranslation`, which copies the i18n instance on mount. */
export function useFormat(): Formats {
  return useSyncExternalStore(subscribeToLanguage, getFormats);
}
