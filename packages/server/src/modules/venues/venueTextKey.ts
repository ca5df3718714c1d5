import { foldForSearch, looseNameKey } from '@hanekumi/shared';

/** A name or address with spaces, width, case, kana and variant kanji evened out. */
export function venueTextKey(text: string): string {
  return foldForSearch(looseNameKey(text));
}
