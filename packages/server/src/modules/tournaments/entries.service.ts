import {
  acceptsAppEntries,
  ApiError,
  canCancelEntry,
  getRemainingCapacity,
  nameKey,
  playersOfEntry,
  type EntryNames,
  type MyEntry,
  type TournamentEntry,
} from '@hanekumi/shared';
import { and, desc, eq, sql } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { firstRow, prepared } from '../../db/queries';
import { dayInJapan } from '../../utils/japanTime';
import { tournamentPhase } from './phase';
import { isActiveEntry, withDivision, type EntryRow } from './tournamentQueries';
import { divisions, entries, tournaments } from './tournaments.tables';

const MY_ENTRIES_LIMIT = 100;

const entriesOfUser = prepared('entries_of_user', (db) => {
  const { id, name, date, feeYen } = tournaments;
  return db
    .select({
      id: entries.id,
      playerName: entries.playerName,
      partnerName: entries.partnerName,
      club: entries.club,
      status: entries.status,
      kind: divisions.kind,
      divisionName: divisions.name,
      tournament: { id, name, date, feeYen },
    })
    .from(entries)
    .innerJoin(divisions, eq(divisions.id, entries.divisionId))
    .innerJoin(tournaments, eq(tournaments.id, divisions.tournamentId))
    .where(eq(entries.userId, sql.placeholder('userId')))
    .orderBy(desc(date), desc(entries.sequence))
    .limit(MY_ENTRIES_LIMIT);
});

export function listMyEntries(db: Database, userId: string): Promise<MyEntry[]> {
  return entriesOfUser(db).execute({ userId });
}

export function activeEntries(db: Database, divisionId: string): Promise<EntryRow[]> {
  return db
    .select()
    .from(entries)
    .where(and(eq(entries.divisionId, divisionId), isActiveEntry))
    .orderBy(entries.sequence);
}

/** A pair is the same whichever partner enters it. Two singles players may share a name. */
export function entrantKey(entry: EntryNames): string {
  const players = playersOfEntry(entry).map(nameKey).sort();
  return [...players, entry.partnerName ? '' : nameKey(entry.club)].join(' ');
}

export function enterTournament(
  db: Database,
  userId: string,
  entryId: string,
  { divisionId, ...typed }: EntryNames & { divisionId: string },
): Promise<TournamentEntry> {
  return withDivision(db, divisionId, async (tx, division, tournament) => {
    const [repeated] = await tx.select().from(entries).where(eq(entries.id, entryId));
    if (repeated?.userId === userId) return repeated;
    if (repeated) throw new ApiError('forbidden');

    const phase = tournamentPhase(tournament, dayInJapan());
    if (!acceptsAppEntries({ ...tournament, phase }, division)) {
      throw new ApiError('entries_closed');
    }

    const names = division.kind === 'singles' ? { ...typed, partnerName: '' } : typed;
    if (division.kind !== 'singles' && !names.partnerName) throw new ApiError('partner_required');
    const isSame = (other: EntryRow): boolean =>
      other.userId === userId || entrantKey(other) === entrantKey(names);
    if ((await activeEntries(tx, divisionId)).some(isSame)) throw new ApiError('already_entered');
    if (getRemainingCapacity(division) === 0) throw new ApiError('division_full');

    const entry = { ...names, id: entryId, divisionId, userId };
    return firstRow(await tx.insert(entries).values(entry).returning());
  });
}

export async function cancelOwnEntry(db: Database, userId: string, entryId: string): Promise<void> {
  const isOwnEntry = and(eq(entries.id, entryId), eq(entries.userId, userId));
  const { divisionId, status } = firstRow(await db.select().from(entries).where(isOwnEntry));
  if (status === 'cancelled') return;

  await withDivision(db, divisionId, async (tx, division, tournament) => {
    const phase = tournamentPhase(tournament, dayInJapan());
    if (!canCancelEntry(phase, division)) throw new ApiError('entry_final');
    await tx.update(entries).set({ status: 'cancelled' }).where(isOwnEntry);
  });
}
