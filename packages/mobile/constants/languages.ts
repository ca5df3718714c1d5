import type { Language } from '@hanekumi/shared';

/** Each in its own script, so that someone who cannot read the current one finds theirs. */
export const LANGUAGE_NAMES: Record<Language, string> = { ja: '日本語', en: 'English' };
