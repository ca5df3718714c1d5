import { createHash } from 'node:crypto';
import { looseNameKey, nameKey, readAgeBracket, readDiscipline } from '@hanekumi/shared';
import type { ResultPlayer, results } from './results.tables';

export type ResultRow = typeof results.$inferInsert;
type UnidentifiedResult = Omit<ResultRow, 'id' | 'playerKeys'>;

/** A version 8 UUID, the kind that is left to an application's own scheme. */
function uuidFor(text: string): string {
  const hex = createHash('sha256').update(text).digest('hex');
  return hex.replace(/(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

export function affiliationOf([player]: ResultPlayer[]): string {
  return `${player?.prefecture} ${nameKey(player?.club ?? '')}`;
}

/** 45MS and 45歳以上男子シングルス have the same key. */
function getDivisionKey(division: string): string {
  const ageBracket = readAgeBracket(division);
  const discipline = readDiscipline(division);
  return ageBracket && discipline ? `${ageBracket}${discipline}` : nameKey(division);
}

/** The same for a pair in either order, and for any spelling of their names. */
export function entrantKey({ division, players }: Pick<ResultRow, 'division' | 'players'>): string {
  const playerKeys = players.map(({ name }) => looseNameKey(name)).sort();
  return [getDivisionKey(division), ...playerKeys].join(' ');
}

/** Namesakes in one division are numbered by their club, so the order of rows does not matter. */
export function identifyResults(unidentified: UnidentifiedResult[]): ResultRow[] {
  const timesSeen = new Map<string, number>();
  return unidentified
    .map((result) => ({ result, order: `${affiliationOf(result.players)} ${result.userId}` }))
    .sort((a, b) => Number(a.order > b.order) - Number(a.order < b.order))
    .map(({ result }) => {
      const key = `${result.tournamentId} ${entrantKey(result)}`;
      const namesake = timesSeen.get(key) ?? 0;
      timesSeen.set(key, namesake + 1);
      const playerKeys = result.players.map(({ name }) => looseNameKey(name));
      return { ...result, id: uuidFor(`${key} ${namesake}`), playerKeys };
    });
}
