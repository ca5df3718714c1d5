import { z } from 'zod';

export const playKindSchema = z.enum(['singles', 'doubles', 'mixed']);
export type PlayKind = z.infer<typeof playKindSchema>;

export const entryStatusSchema = z.enum(['submitted', 'paid', 'cancelled']);
export type EntryStatus = z.infer<typeof entryStatusSchema>;

export function playersOfEntry(entry: { playerName: string; partnerName: string }): string[] {
  return [entry.playerName, entry.partnerName].filter(Boolean);
}
