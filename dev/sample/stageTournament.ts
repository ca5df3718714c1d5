import type { Database } from '@hanekumi/server/src/db/connection';
import { loadDraws } from '@hanekumi/server/src/modules/tournaments/draws.service';
import { addEntries } from '@hanekumi/server/src/modules/tournaments/entryList.service';
import {
  addDivision,
  createTournament,
  type DivisionInput,
  type TournamentInput,
} from '@hanekumi/server/src/modules/tournaments/organising.service';
import {
  getMatchReference,
  recordScores,
} from '@hanekumi/server/src/modules/tournaments/play.service';
import { dayInJapan } from '@hanekumi/server/src/utils/japanTime';
import { DEFAULT_SCORING_RULE, localDay, waitingMatches, type EntryNames } from '@hanekumi/shared';
import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';

const FAMILY_NAMES =
  '木村 林 清水 森 池田 橋本 阿部 石川 前田 藤田 岡田 後藤 長谷川 村上 近藤 坂本 遠藤'.split(' ');
const GIVEN_NAMES = '薫 純 歩 光 葵 翼 忍 望 遥 要 千尋'.split(' ');
const CLUBS = [
  '青葉クラブ',
  '城北シャトルズ',
  '多摩川BC',
  'ひばり会',
  '若草クラブ',
  '湊バド会',
  '羽球同好会',
];

export function daysFromToday(days: number): string {
  return localDay(addDays(parseISO(dayInJapan()), days));
}

/** Up to 93 pairs in which no name repeats. */
export function inventedPairs(count: number): EntryNames[] {
  const pick = (from: string[], index: number): string => from[index % from.length] ?? '';
  const name = (index: number): string =>
    `${pick(FAMILY_NAMES, index)} ${pick(GIVEN_NAMES, index)}`;
  return Array.from({ length: count }, (_, pair) => ({
    playerName: name(2 * pair),
    partnerName: name(2 * pair + 1),
    club: pick(CLUBS, pair),
  }));
}

interface Staging extends Partial<TournamentInput> {
  division?: Partial<DivisionInput>;
  pairs?: number;
}

/** A tournament that takes entries, with one doubles division. */
export async function stageTournament(
  db: Database,
  { division, pairs = 0, ...details }: Staging = {},
): Promise<{ tournamentId: string; divisionId: string; details: TournamentInput }> {
  const input: TournamentInput = {
    name: 'City Open',
    date: daysFromToday(30),
    region: 'tokyo',
    kinds: [],
    inAppEntry: true,
    live: true,
    ...details,
  };
  const tournamentId = await createTournament(db, input);
  const divisionId = await addDivision(db, tournamentId, {
    name: 'Open doubles',
    kind: 'doubles',
    capacity: null,
    rule: DEFAULT_SCORING_RULE,
    ...division,
  });
  if (pairs > 0) await addEntries(db, divisionId, inventedPairs(pairs));
  return { tournamentId, divisionId, details: input };
}

function inventedScore(number: number): string {
  const [first, second] = [10 + (number % 9), 8 + (number % 11)];
  if (number % 5 === 3) return `${first}-21 ${second}-21`;
  return number % 4 === 0 ? `21-${first} ${second}-21 23-21` : `21-${first} 21-${second}`;
}

/** Gives results to the next `count` matches, or to all that remain. */
export async function playMatches(
  db: Database,
  tournamentId: string,
  count = Infinity,
): Promise<void> {
  const scores = waitingMatches(await loadDraws(db, tournamentId))
    .slice(0, count)
    .map((waiting) => ({
      ...getMatchReference(waiting),
      games: inventedScore(waiting.match.number),
    }));
  if (scores.length === 0) return;
  const problems = await recordScores(db, tournamentId, scores, { callNext: false });
  if (problems) throw new Error(`Scores were refused: ${problems.join()}`);
  await playMatches(db, tournamentId, count - scores.length);
}
