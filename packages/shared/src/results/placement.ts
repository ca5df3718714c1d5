import { z } from 'zod';
import type { Language } from '../api/fields';
import { nameKey } from '../japan';

/**
 * `place` is an exact finish, `top` is "best 8" and the like, `league` is a rank inside a
 * qualifying league, and `played` (rank 0) is taking part.
 */
export const placementSchema = z.object({
  type: z.enum(['place', 'top', 'league', 'played']),
  rank: z.int().min(0),
});
export type Placement = z.infer<typeof placementSchema>;

export function isWithinTop({ type, rank }: Placement, top: number): boolean {
  return (type === 'place' || type === 'top') && rank <= top;
}

function ordinal(rank: number): string {
  const isTeen = Math.floor(rank / 10) % 10 === 1;
  return `${rank}${(!isTeen && ['th', 'st', 'nd', 'rd'][rank % 10]) || 'th'}`;
}

export function placementLabel({ type, rank }: Placement, language: Language): string {
  if (type === 'place' && rank === 1) return { ja: '優勝', en: 'Winner' }[language];
  if (type === 'place' && rank === 2) return { ja: '準優勝', en: 'Runner-up' }[language];
  return {
    place: { ja: `${rank}位`, en: `${ordinal(rank)} place` },
    top: { ja: `ベスト${rank}`, en: `Top ${rank}` },
    league: { ja: `予選${rank}位`, en: `League ${ordinal(rank)}` },
    played: { ja: '出場', en: 'Played' },
  }[type][language];
}

const RANK = '([1-9]\\d{0,2})';
const NTH = `第?${RANK}(?:\\.0|位|st|nd|rd|th)?(?:place|タイ)?`;

/** A spelling without a rank of its own captures one. */
const spellings: [pattern: string, type: Placement['type'], rank?: number][] = [
  ['優勝|winners?|champions?|first|gold', 'place', 1],
  ['準優勝|runners?up|finalists?|second|silver', 'place', 2],
  ['third|bronze', 'place', 3],
  ['準決勝(?:敗退|進出)?|semifinal(?:ist)?s?|sf', 'top', 4],
  ['準々決勝(?:敗退|進出)?|quarterfinal(?:ist)?s?|qf', 'top', 8],
  ['出場|参加|予選敗退|\\d回戦(?:敗退)?|played|participant', 'played', 0],
  [`(?:ベスト|best|top|last|roundof|r)${RANK}`, 'top'],
  [`${RANK}強`, 'top'],
  [`\\d+位?[~〜/-]${RANK}位?`, 'top'],
  [`(?:予選|予選リーグ|リーグ|league|group)${NTH}`, 'league'],
  [NTH, 'place'],
];
const readers = spellings.map(([pattern, type, rank]) => ({
  pattern: new RegExp(`^(?:${pattern})$`),
  type,
  rank,
}));

const KANJI_DIGITS = '〇一二三四五六七八九';

/** Reads a placing as result sheets write it: 優勝, 準優勝, 第三位, ベスト８, 2nd, Top 16. */
export function readPlacement(written: string): Placement | undefined {
  const text = nameKey(written)
    .replace(/[一二三四五六七八九]/g, (digit) => String(KANJI_DIGITS.indexOf(digit)))
    .replace(/([a-z])-/g, '$1');
  for (const { pattern, type, rank } of readers) {
    const match = pattern.exec(text);
    if (match) return { type, rank: rank ?? Number(match[1]) };
  }
  return undefined;
}
