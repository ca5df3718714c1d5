import type { Language } from '@hanekumi/shared';

/** Selects the browser's screen-reader voice and line-breaking rules. */
export function setDocumentLanguage(language: Language): void {
  document.documentElement.lang = language;
}
