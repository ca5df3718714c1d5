import type { PairingGame, PairingNight, PairingTeam } from './types';

export const teamsOfGames = (games: PairingGame[]): PairingTeam[] =>
  games.flatMap((game) => [game.teamA, game.teamB]);

/** A night with no round marked as played counts in full, since marking rounds is optional. */
export function listPlayedTeams({ result, playedRounds }: PairingNight): PairingTeam[] {
  return teamsOfGames((playedRounds > 0 ? result.slice(0, playedRounds) : result).flat());
}

export const playersOfGames = (games: PairingGame[]): string[] => teamsOfGames(games).flat();

export const opponentsOfGames = (games: PairingGame[]): PairingTeam[] =>
  games.flatMap(({ teamA, teamB }) => teamA.flatMap((a) => teamB.map((b): PairingTeam => [a, b])));

/** The same for both orders of a pair. */
export const pairKey = ([a, b]: PairingTeam): string => JSON.stringify(a < b ? [a, b] : [b, a]);

export function countPairs(pairs: PairingTeam[]): { pair: PairingTeam; times: number }[] {
  const counts = new Map<string, { pair: PairingTeam; times: number }>();
  for (const pair of pairs) {
    const key = pairKey(pair);
    counts.set(key, { pair, times: (counts.get(key)?.times ?? 0) + 1 });
  }
  return [...counts.values()];
}

/** Puts each of two players where the other was. One who is in no game takes the other out. */
export function exchangePlayers(games: PairingGame[], a: string, b: string): PairingGame[] {
  const other = (id: string): string => (id === a ? b : id === b ? a : id);
  return games.map(({ teamA, teamB }) => ({
    teamA: [other(teamA[0]), other(teamA[1])],
    teamB: [other(teamB[0]), other(teamB[1])],
  }));
}

/** Whether the same teams meet, on whichever courts and sides. */
export function haveSameGames(first: PairingGame[], second: PairingGame[]): boolean {
  const gameKey = (game: PairingGame): string =>
    pairKey([pairKey(game.teamA), pairKey(game.teamB)]);
  const keys = new Set(first.map(gameKey));
  return first.length === second.length && second.every((game) => keys.has(gameKey(game)));
}
