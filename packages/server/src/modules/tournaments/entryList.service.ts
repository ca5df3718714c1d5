import { getRemainingCapacity, type EntryNames } from '@hanekumi/shared';
import { eq, getTableColumns } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { firstRow } from '../../db/queries';
import { activeEntries, entrantKey } from './entries.service';
import { announceChange, withDivision, type EntryRow } from './tournamentQueries';
import { divisions, entries } from './tournaments.tables';

export type EntryListRefusal =
  { problem: 'alreadyDrawn' | 'overCapacity' } | { problem: 'repeatedEntry'; index: number };

export function listEntries(db: Database, tournamentId: string): Promise<EntryRow[]> {
  return db
    .select(getTableColumns(entries))
    .from(entries)
    .innerJoin(divisions, eq(divisions.id, entries.divisionId))
    .where(eq(divisions.tournamentId, tournamentId))
    .orderBy(divisions.createdAt, entries.sequence);
}

export async function getEntry(db: Database, entryId: string): Promise<EntryRow> {
  return firstRow(await db.select().from(entries).where(eq(entries.id, entryId)));
}

/** All or nothing. The operator may add entries after the deadline, but not past the capacity. */
export function addEntries(
  db: Database,
  divisionId: string,
  added: EntryNames[],
): Promise<EntryListRefusal | null> {
  return withDivision(db, divisionId, async (tx, division) => {
    if (division.drawn) return { problem: 'alreadyDrawn' };
    if (added.length > getRemainingCapacity(division)) return { problem: 'overCapacity' };

    const known = new Set((await activeEntries(tx, divisionId)).map(entrantKey));
    for (const [index, key] of added.map(entrantKey).entries()) {
      if (known.has(key)) return { problem: 'repeatedEntry', index };
      known.add(key);
    }
    await tx.insert(entries).values(added.map((names) => ({ ...names, divisionId })));
    return null;
  });
}

/** Allowed after the draw too, for a misspelt name or a substitute. */
export function renameEntry(db: Database, entry: EntryRow, names: EntryNames): Promise<void> {
  return withDivision(db, entry.divisionId, async (tx, division, tournament) => {
    await tx.update(entries).set(names).where(eq(entries.id, entry.id));
    await announceChange(tx, tournament, [division.id]);
  });
}

export function withdrawEntry(db: Database, entry: EntryRow): Promise<'alreadyDrawn' | null> {
  return withDivision(db, entry.divisionId, async (tx, division) => {
    if (division.drawn) return 'alreadyDrawn';
    await tx.update(entries).set({ status: 'cancelled' }).where(eq(entries.id, entry.id));
    return null;
  });
}
