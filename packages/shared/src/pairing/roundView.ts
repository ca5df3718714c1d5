import { restingInRound } from './night/presence';
import type { PairingNight, PairingParticipant, PairingTeam } from './types';

export type DoublesKind = 'men' | 'women' | 'mixed';

export interface CourtView {
  /** 1-based. */
  courtNumber: number;
  teams: [PairingParticipant[], PairingParticipant[]];
  /** Null when the genders fit none of the kinds. */
  kind: DoublesKind | null;
}

/** A round with its player ids resolved, for display. */
export interface RoundView {
  /** 1-based. */
  roundNumber: number;
  courts: CourtView[];
  resting: PairingParticipant[];
}

function getDoublesKind(teams: CourtView['teams']): DoublesKind | null {
  const teamGenders = teams.map((team) =>
    team
      .map(({ gender }) => gender)
      .sort()
      .join(''),
  );
  if (teamGenders.every((genders) => genders === 'mm')) return 'men';
  if (teamGenders.every((genders) => genders === 'ff')) return 'women';
  return teamGenders.every((genders) => genders === 'fm') ? 'mixed' : null;
}

export function getRoundView(night: PairingNight, roundIndex: number): RoundView {
  const playersById = new Map(night.participants.map((player) => [player.id, player]));
  const resolveTeam = (team: PairingTeam): PairingParticipant[] =>
    team.map((id) => playersById.get(id)!);
  const courts = (night.result[roundIndex] ?? []).map(({ teamA, teamB }, courtIndex) => {
    const teams: CourtView['teams'] = [resolveTeam(teamA), resolveTeam(teamB)];
    return { courtNumber: courtIndex + 1, teams, kind: getDoublesKind(teams) };
  });
  return { roundNumber: roundIndex + 1, courts, resting: restingInRound(night, roundIndex) };
}

/** The first round that is not played, or the last round when all are. */
export function getCurrentRoundIndex({ playedRounds, rounds }: PairingNight): number {
  return Math.min(playedRounds, rounds - 1);
}

export function getPlayerName(
  { participants }: Pick<PairingNight, 'participants'>,
  id: string,
): string {
  return participants.find((player) => player.id === id)?.name ?? '';
}
