import { z } from 'zod';
import type { Language } from '../api/fields';
import type { PlayKind } from '../tournament/entries';

export const ageBrackets = [30, 35, 40, 45, 50, 55, 60, 65, 70, 75, 80, 85] as const;
export type AgeBracket = (typeof ageBrackets)[number];

export const disciplines = ['ms', 'ws', 'md', 'wd', 'xd'] as const;
const disciplineSchema = z.enum(disciplines);
export type Discipline = z.infer<typeof disciplineSchema>;

export const rankingChoiceSchema = z.strictObject({
  season: z.coerce.number<number>().int().min(1900).max(2200),
  ageBracket: z.coerce.number<number>().pipe(z.literal(ageBrackets)),
  discipline: disciplineSchema,
});
export type RankingChoice = z.infer<typeof rankingChoiceSchema>;

/** A season runs from April to March and bears the year in which it starts. */
export function seasonOf(day: string): number {
  return Number(day.slice(0, 4)) - (day.slice(5, 7) < '04' ? 1 : 0);
}

/** Reads the bracket from 45歳以上男子ダブルス, 45MD or 45+. */
export function readAgeBracket(division: string): AgeBracket | undefined {
  const numbers =
    division
      .normalize('NFKC')
      .replace(/第\d+回/, '')
      .match(/\d+/g) ?? [];
  return ageBrackets.find((bracket) => numbers.some((written) => Number(written) === bracket));
}

/** Digits become spaces, so that the MD of 45MD is a word. */
const wordsOf = (division: string): string =>
  division.normalize('NFKC').toLowerCase().replace(/[\d_]/g, ' ');

export function readDivisionKind(division: string): PlayKind | undefined {
  const words = wordsOf(division);
  if (/団体|\bteams?\b/.test(words)) return undefined;
  if (/混合|混複|ミックス|\b(mix|mixed|xd)\b/.test(words)) return 'mixed';
  if (/ダブルス|複|\b(doubles?|[mwl]d)\b/.test(words)) return 'doubles';
  return /シングル|単|\b(singles?|[mwl]s)\b/.test(words) ? 'singles' : undefined;
}

export function readDiscipline(division: string): Discipline | undefined {
  const kind = readDivisionKind(division);
  if (!kind) return undefined;
  if (kind === 'mixed') return 'xd';

  const words = wordsOf(division);
  const isWomen = /女|レディース|\b(womens?|ladies|female|[wl][sd])\b/.test(words);
  const isMen = /男|\b(mens?|male|m[sd])\b/.test(words);
  if (isWomen === isMen) return undefined;
  return `${isWomen ? 'w' : 'm'}${kind === 'singles' ? 's' : 'd'}`;
}

const disciplineNames: Record<Discipline, Record<Language, string>> = {
  ms: { en: 'Men’s singles', ja: '男子シングルス' },
  ws: { en: 'Women’s singles', ja: '女子シングルス' },
  md: { en: 'Men’s doubles', ja: '男子ダブルス' },
  wd: { en: 'Women’s doubles', ja: '女子ダブルス' },
  xd: { en: 'Mixed doubles', ja: '混合ダブルス' },
};

export function disciplineName(discipline: Discipline, language: Language): string {
  return disciplineNames[discipline][language];
}

export function ageBracketName(bracket: AgeBracket, language: Language): string {
  return { en: `${bracket}+`, ja: `${bracket}歳以上` }[language];
}
