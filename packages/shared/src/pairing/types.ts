import type { Gender } from '../api/fields';

export type PairingMode = 'any' | 'same-gender' | 'mixed';

export interface PairingPlayer {
  id: string;
  gender: Gender;
  level: number;
}

export type PairingTeam = [string, string];

export interface PairingGame {
  teamA: PairingTeam;
  teamB: PairingTeam;
}

/** Games by round, then by court. Rounds and courts count from 0. */
export type PairingSchedule = PairingGame[][];

export interface PairingSetup {
  participants: PairingPlayer[];
  courts: number;
  rounds: number;
  mode: PairingMode;
  fixedPairs?: PairingTeam[];
  rests?: { participantId: string; round: number }[];
  /** Lets two rests come in a row. Without it, a bench of exactly half never meets the other half. */
  mayRestTwice?: boolean;
}

/** What the rounds being made must know about the rest of their night. */
export interface PairingContext {
  /** Games that stay as they are. Meeting again costs as much as any other repeat. */
  games: PairingGame[];
  restCounts: ReadonlyMap<string, number>;
  /** Play the first round unless fair rests forbid it. */
  spared: ReadonlySet<string>;
  /** Play the first round whatever their count of rests. */
  arriving: ReadonlySet<string>;
}

export interface PairingOptions {
  seed: number;
  /** Teams of earlier practices. They only decide between equal costs. */
  recentTeams?: PairingTeam[];
  /** Awaited between slices of work, so that a screen can draw. A rejection ends the search. */
  onProgress?: (fraction: number) => void | Promise<void>;
}

export interface PairingParticipant extends PairingPlayer {
  name: string;
  guest: boolean;
  /** A member's own level, where an organiser has set another for pairing. */
  profileLevel?: number;
}

/** What an organiser chooses, at the start of a night or in the middle of it. */
export interface NightSetup extends Required<PairingSetup> {
  participants: PairingParticipant[];
}

/** Away from round `from`, and back for round `until`. A late arrival is away from round 0. */
export interface NightAbsence {
  participantId: string;
  from: number;
  until: number | null;
}

/** A practice night. `participants` includes those who came late or have left. */
export interface PairingNight extends NightSetup {
  absences: NightAbsence[];
  /** This many rounds, from the first, have been played and can no longer change. */
  playedRounds: number;
  result: PairingSchedule;
}
