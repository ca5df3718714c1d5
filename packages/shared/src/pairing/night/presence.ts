import { playersOfGames } from '../games';
import type { PairingNight, PairingParticipant, PairingTeam } from '../types';

export function presentInRound(night: PairingNight, round: number): PairingParticipant[] {
  const away = new Set(
    night.absences
      .filter(({ from, until }) => from <= round && round < (until ?? Infinity))
      .map((absence) => absence.participantId),
  );
  return night.participants.filter((player) => !away.has(player.id));
}

export function restingInRound(night: PairingNight, round: number): PairingParticipant[] {
  const playing = new Set(playersOfGames(night.result[round] ?? []));
  return presentInRound(night, round).filter((player) => !playing.has(player.id));
}

export function arrivingForRound({ absences }: PairingNight, round: number): Set<string> {
  return new Set(
    absences.flatMap(({ participantId, until }) => (until === round ? participantId : [])),
  );
}

export type RoundPlace =
  | { kind: 'court'; court: number; partner: string; opponents: PairingTeam }
  | { kind: 'resting' | 'away' };

export function placeInRound(night: PairingNight, round: number, id: string): RoundPlace {
  for (const [court, { teamA, teamB }] of (night.result[round] ?? []).entries()) {
    const [team, opponents] = teamA.includes(id) ? [teamA, teamB] : [teamB, teamA];
    if (team.includes(id))
      return { kind: 'court', court, partner: team[team[0] === id ? 1 : 0], opponents };
  }
  return {
    kind: presentInRound(night, round).some((player) => player.id === id) ? 'resting' : 'away',
  };
}
