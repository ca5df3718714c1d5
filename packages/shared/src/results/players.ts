import type { Language } from '../api/fields';
import { looseNameKey, prefectureName, type Prefecture } from '../japan';

/** The keys under which a user is looked for in results. */
export function resultNameKeys(profile: { displayName: string; resultName: string }): string[] {
  return [profile.displayName, profile.resultName].map(looseNameKey).filter(Boolean);
}

export function affiliationLabel(
  { prefecture, club }: { prefecture: Prefecture | null; club: string },
  language: Language,
): string {
  return [prefecture && prefectureName(prefecture, language), club].filter(Boolean).join(' · ');
}
