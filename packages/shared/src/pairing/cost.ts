import { countPairs, opponentsOfGames, pairKey, teamsOfGames } from './games';
import type { PairingGame, PairingSchedule, PairingSetup, PairingTeam } from './types';

/** What each earlier game as partners, or as opponents, adds to the cost of another. */
export const REPEAT_WEIGHTS = { partner: 10, opponent: 3 };
export const BREACH_COST = 50;

/** The teams of some games, fixed pairs aside. */
export function freeTeams({ fixedPairs = [] }: PairingSetup, games: PairingGame[]): PairingTeam[] {
  const fixed = new Set(fixedPairs.map(pairKey));
  return teamsOfGames(games).filter((team) => !fixed.has(pairKey(team)));
}

/** In mixed mode, teams of one gender; in same-gender mode, courts with both. */
export function countBreaches({ mode, participants }: PairingSetup, games: PairingGame[]): number {
  if (mode === 'any') return 0;
  const genderOf = new Map(participants.map(({ id, gender }) => [id, gender]));
  if (mode === 'mixed') {
    return teamsOfGames(games).filter(
      ([a, b]) => genderOf.get(a) === genderOf.get(b) && genderOf.get(a) !== 'unspecified',
    ).length;
  }
  return games.filter(({ teamA, teamB }) => {
    const genders = [...teamA, ...teamB].map((id) => genderOf.get(id));
    return genders.includes('m') && genders.includes('f');
  }).length;
}

export function totalLevelGap({ participants }: PairingSetup, games: PairingGame[]): number {
  const levelOf = new Map(participants.map(({ id, level }) => [id, level]));
  const strength = ([a, b]: PairingTeam): number => levelOf.get(a)! + levelOf.get(b)!;
  return games.reduce(
    (sum, { teamA, teamB }) => sum + Math.abs(strength(teamA) - strength(teamB)),
    0,
  );
}

/** What the engine makes as small as it can: repeats, level gaps and breaches of the mode. */
export function pairingCost(setup: PairingSetup, schedule: PairingSchedule): number {
  const games = schedule.flat();
  const earlierMeetings = (pairs: PairingTeam[]): number =>
    countPairs(pairs).reduce((sum, { times }) => sum + (times * (times - 1)) / 2, 0);
  return (
    REPEAT_WEIGHTS.partner * earlierMeetings(freeTeams(setup, games)) +
    REPEAT_WEIGHTS.opponent * earlierMeetings(opponentsOfGames(games)) +
    totalLevelGap(setup, games) +
    BREACH_COST * countBreaches(setup, games)
  );
}
