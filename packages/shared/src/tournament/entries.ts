import { z } from 'zod';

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
