import { entryStanding, type EntryStanding } from '@hanekumi/shared';
import type { EntryRow, TournamentRow } from '../../modules/tournaments/tournamentQueries';

export function deskStanding(
  entry: EntryRow,
  { feeYen }: TournamentRow,
): EntryStanding | 'refundDue' {
  return entry.status === 'cancelled' && entry.paidBy
    ? 'refundDue'
    : entryStanding(entry.status, feeYen);
}
