import type { Language } from '@hanekumi/shared';
import { getLocales } from 'expo-localization';
import i18n from 'i18next';
import { initReactI18next } from 'react-i18next';
import { AppState } from 'react-native';
import { en } from '../locales/en';
import { ja } from '../locales/ja';
import { usePreferences } from '../store/preferences';
import { setDocumentLanguage } from './documentLanguage';

export function currentLanguage(): Language {
  const { language } = usePreferences.getState();
  if (language !== 'system') return language;
  return getLocales()[0].languageCode === 'ja' ? 'ja' : 'en';
}

export { i18n };

i18n.on('languageChanged', setDocumentLanguage);

// Hermes has no Intl.PluralRules. i18next then takes `_one` for 1 and `_other` for the rest in
// every language, so Japanese fills in both forms and no polyfill is needed.
void i18n.use(initReactI18next).init({
  resources: { en, ja },
  lng: currentLanguage(),
  defaultNS: 'common',
  initAsync: false,
  interpolation: { escapeValue: false },
});

function applyCurrentLanguage(): void {
  if (i18n.language !== currentLanguage()) void i18n.changeLanguage(currentLanguage());
}

usePreferences.subscribe(applyCurrentLanguage);
// Android keeps the app running while the system's language changes.
AppState.addEventListener('change', applyCurrentLanguage);
