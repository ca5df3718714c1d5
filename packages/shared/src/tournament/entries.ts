import { z } from 'zod';
import { MAX_DRAW_ENTRANTS } from './draw';

/** `open` takes entries, in the app or on the organiser's page. Judged by the day in Japan. */
export const tournamentPhaseSchema = z.enum(['open', 'upcoming', 'today', 'past']);
export type TournamentPhase = z.infer<typeof tournamentPhaseSchema>;

export const playKindSchema = z.enum(['singles', 'doubles', 'mixed']);
export type PlayKind = z.infer<typeof playKindSchema>;

export const entryStatusSchema = z.enum(['submitted', 'paid', 'cancelled']);
export type EntryStatus = z.infer<typeof entryStatusSchema>;

export function playersOfEntry(entry: { playerName: string; partnerName: string }): string[] {
  return [entry.playerName, entry.partnerName].filter(Boolean);
}

export type EntryStanding = 'entered' | 'unpaid' | 'paid' | 'cancelled';

/** A `submitted` entry is complete when there is no fee, and otherwise waits for its payment. */
export function entryStanding(status: EntryStatus, feeYen: number | null): EntryStanding {
  if (status !== 'submitted') return status;
  return feeYen ? 'unpaid' : 'entered';
}

export function getRemainingCapacity(division: {
  capacity: number | null;
  entered: number;
}): number {
  return Math.max(0, (division.capacity ?? MAX_DRAW_ENTRANTS) - division.entered);
}

/** Ignores capacity: see `getRemainingCapacity`. */
export function acceptsAppEntries(
  tournament: { inAppEntry: boolean; phase: TournamentPhase },
  division: { drawn: boolean },
): boolean {
  return tournament.inAppEntry && tournament.phase === 'open' && !division.drawn;
}

/** A player can cancel after the deadline, but not after the draw or on the tournament's day. */
export function canCancelEntry(phase: TournamentPhase, division: { drawn: boolean }): boolean {
  return (phase === 'open' || phase === 'upcoming') && !division.drawn;
}
