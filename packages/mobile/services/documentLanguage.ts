import type { Language } from '@hanekumi/shared';

/** Does nothing on a phone, which has no document. */
export function setDocumentLanguage(_language: Language): void {}
