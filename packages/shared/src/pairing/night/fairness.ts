import { countBreaches, freeTeams, totalLevelGap } from '../cost';
import { countPairs, pairKey, playersOfGames, teamsOfGames } from '../games';
import type { PairingGame, PairingNight, PairingParticipant, PairingTeam } from '../types';
import { fixedMateOf, setupOfNight } from './nightSetup';
import { presentInRound, type RoundPlace } from './presence';

export interface PlayerTally {
  player: PairingParticipant;
  /** One for each round. */
  places: RoundPlace['kind'][];
  games: number;
  rests: number;
}

/** Something that was asked for and is not so, with the rounds in which it is not. */
export interface UnmetWish {
  kind: 'mixed' | 'sameGender' | 'pairSplit' | 'restIgnored' | 'pairRests' | 'noGame';
  rounds: number[];
}

export interface NightFairness {
  tallies: PlayerTally[];
  /** Most repeated first. Fixed pairs are left out. */
  repeatedPairs: { pair: PairingTeam; times: number }[];
  meanLevelGap: number;
}

export function nightFairness(night: PairingNight): NightFairness {
  const games = night.result.flat();
  return {
    tallies: tallyPlayers(night),
    repeatedPairs: countPairs(freeTeams(night, games))
      .filter(({ times }) => times > 1)
      .sort((a, b) => b.times - a.times),
    meanLevelGap: games.length === 0 ? 0 : totalLevelGap(night, games) / games.length,
  };
}

function tallyPlayers(night: PairingNight): PlayerTally[] {
  const rounds = night.result.map((games, round) => ({
    playing: new Set(playersOfGames(games)),
    present: new Set(presentInRound(night, round)),
  }));
  return night.participants.map((player) => {
    const places = rounds.map(({ playing, present }) => {
      if (playing.has(player.id)) return 'court';
      return present.has(player) ? 'resting' : 'away';
    });
    const count = (kind: RoundPlace['kind']): number =>
      places.filter((place) => place === kind).length;
    return { player, places, games: count('court'), rests: count('resting') };
  });
}

/** Played rounds are past helping, so only the coming ones are looked at. */
export function unmetWishes(night: PairingNight): UnmetWish[] {
  const where = (test: (games: PairingGame[], round: number) => boolean): number[] =>
    night.result.flatMap((games, round) =>
      round >= night.playedRounds && test(games, round) ? round : [],
    );
  const pairRestsUneven = doPairsUnbalanceRests(night);
  const wishes: UnmetWish[] = [
    { kind: 'noGame', rounds: where((games) => games.length === 0) },
    {
      kind: night.mode === 'mixed' ? 'mixed' : 'sameGender',
      rounds: where((games) => countBreaches(night, games) > 0),
    },
    { kind: 'pairSplit', rounds: where((games, round) => splitsFixedPair(night, games, round)) },
    { kind: 'restIgnored', rounds: where((games, round) => ignoresRest(night, games, round)) },
    { kind: 'pairRests', rounds: where(() => pairRestsUneven) },
  ];
  return wishes.filter((wish) => wish.rounds.length > 0);
}

function splitsFixedPair(night: PairingNight, games: PairingGame[], round: number): boolean {
  if (night.fixedPairs.length === 0) return false;
  const present = new Set(presentInRound(night, round).map((player) => player.id));
  const playing = new Set(playersOfGames(games));
  const teams = new Set(teamsOfGames(games).map(pairKey));
  return night.fixedPairs.some(
    (pair) =>
      pair.every((id) => present.has(id)) &&
      pair.some((id) => playing.has(id)) &&
      !teams.has(pairKey(pair)),
  );
}

function ignoresRest({ rests }: PairingNight, games: PairingGame[], round: number): boolean {
  const asked = new Set(rests.flatMap((rest) => (rest.round === round ? rest.participantId : [])));
  return asked.size > 0 && playersOfGames(games).some((id) => asked.has(id));
}

/** A pair rests together or not at all, so a bench of one, for instance, never takes it. */
function doPairsUnbalanceRests(night: PairingNight): boolean {
  if (night.fixedPairs.length === 0) return false;
  const paired = new Set(setupOfNight(night).fixedPairs.flat());
  const excusedIds = new Set(
    night.rests.flatMap(({ participantId }) => [participantId, fixedMateOf(night, participantId)]),
  );
  const tallies = tallyPlayers(night).filter(({ player }) => !excusedIds.has(player.id));
  return tallies.some(
    (tally) => paired.has(tally.player.id) && tallies.some((other) => areRestsUneven(tally, other)),
  );
}

/**
 * Compares the rounds in which both players are present. Fair rests differ by at most 1 over a
 * whole session, and by at most 2 over a part of it.
 */
function areRestsUneven(first: PlayerTally, second: PlayerTally): boolean {
  const countRests = (tally: PlayerTally, other: PlayerTally): number =>
    tally.places.filter((kind, round) => kind === 'resting' && other.places[round] !== 'away')
      .length;
  const maxDifference = first.places.includes('away') || second.places.includes('away') ? 2 : 1;
  return Math.abs(countRests(first, second) - countRests(second, first)) > maxDifference;
}
