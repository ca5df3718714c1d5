import { and, eq, getTableColumns, inArray, isNotNull, sql } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { firstRow } from '../../db/queries';
import { divisions, entries, tournaments } from './tournaments.tables';

export type TournamentRow = typeof tournaments.$inferSelect;
export type DivisionRow = typeof divisions.$inferSelect & { entered: number; drawn: boolean };
export type EntryRow = typeof entries.$inferSelect;

/** Written out, so that PostgreSQL can match it to the partial index in a prepared query. */
export const isActiveEntry = sql`${entries.status} <> 'cancelled'`;

/** Selects a `DivisionRow`. */
export const divisionColumns = {
  ...getTableColumns(divisions),
  drawn: isNotNull(divisions.leagues).mapWith(Boolean),
  entered: sql`(
    select count(*) from ${entries} where ${and(eq(entries.divisionId, divisions.id), isActiveEntry)}
  )`.mapWith(Number),
};

/** Changes to one tournament take turns, so that a check still holds when its write lands. */
export function withTournament<Result>(
  db: Database,
  tournamentId: string,
  change: (tx: Database, tournament: TournamentRow) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async (tx) => {
    const locked = await tx
      .select()
      .from(tournaments)
      .where(eq(tournaments.id, tournamentId))
      .for('no key update');
    return change(tx, firstRow(locked));
  });
}

async function getDivision(db: Database, divisionId: string): Promise<DivisionRow> {
  return firstRow(
    await db.select(divisionColumns).from(divisions).where(eq(divisions.id, divisionId)),
  );
}

export async function withDivision<Result>(
  db: Database,
  divisionId: string,
  change: (tx: Database, division: DivisionRow, tournament: TournamentRow) => Promise<Result>,
): Promise<Result> {
  const { tournamentId } = await getDivision(db, divisionId);
  return withTournament(db, tournamentId, async (tx, tournament) =>
    change(tx, await getDivision(tx, divisionId), tournament),
  );
}

/** Makes the next poll fetch these divisions again. The tournament must be locked. */
export async function announceChange(
  tx: Database,
  tournament: TournamentRow,
  divisionIds: string[],
): Promise<void> {
  const revision = tournament.revision + 1;
  await tx
    .update(tournaments)
    .set({ revision, publishedAt: null })
    .where(eq(tournaments.id, tournament.id));
  await tx.update(divisions).set({ revision }).where(inArray(divisions.id, divisionIds));
}
