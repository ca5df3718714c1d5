import { nameKey } from '@hanekumi/shared';
import { and, desc, eq, isNotNull, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { readPage, type Paged } from '../../db/paging';
import { firstRow } from '../../db/queries';
import { hasMatchResults } from './draws.service';
import {
  announceChange,
  divisionColumns,
  isActiveEntry,
  withDivision,
  withTournament,
  type DivisionRow,
  type TournamentRow,
} from './tournamentQueries';
import { divisions, entries, tournaments } from './tournaments.tables';

export type TournamentInput = Omit<
  typeof tournaments.$inferInsert,
  'id' | 'nameKey' | 'revision' | 'publishedAt'
>;
export type DivisionInput = Pick<DivisionRow, 'name' | 'kind' | 'capacity' | 'rule'>;
export type OrganisedTournament = TournamentRow & { divisions: DivisionRow[] };

export function listTournaments(
  db: Database,
  search: string,
  page: number,
): Promise<Paged<TournamentRow>> {
  const query = db
    .select()
    .from(tournaments)
    .where(sql`strpos(${tournaments.nameKey}, ${nameKey(search)}) > 0`)
    .orderBy(desc(tournaments.date), desc(tournaments.id));
  return readPage(query, page);
}

export async function getOrganisedTournament(
  db: Database,
  tournamentId: string,
): Promise<OrganisedTournament> {
  return {
    ...firstRow(await db.select().from(tournaments).where(eq(tournaments.id, tournamentId))),
    divisions: await db
      .select(divisionColumns)
      .from(divisions)
      .where(eq(divisions.tournamentId, tournamentId))
      .orderBy(divisions.createdAt),
  };
}

/** A search by event type must find every division, whatever the operator ticked. */
async function coverDivisionKinds(tx: Database, tournamentId: string): Promise<void> {
  const tournament = await getOrganisedTournament(tx, tournamentId);
  const kinds = [
    ...new Set([...tournament.kinds, ...tournament.divisions.map(({ kind }) => kind)]),
  ];
  await tx.update(tournaments).set({ kinds }).where(eq(tournaments.id, tournamentId));
}

async function hasAppEntries(tx: Database, inDivisions: SQL): Promise<boolean> {
  const found = await tx
    .select({ id: entries.id })
    .from(entries)
    .innerJoin(divisions, eq(divisions.id, entries.divisionId))
    .where(and(inDivisions, isActiveEntry, isNotNull(entries.userId)))
    .limit(1);
  return found.length > 0;
}

export async function createTournament(db: Database, input: TournamentInput): Promise<string> {
  const values = { ...input, nameKey: nameKey(input.name) };
  return firstRow(await db.insert(tournaments).values(values).returning()).id;
}

export function updateTournament(
  db: Database,
  tournamentId: string,
  input: TournamentInput,
): Promise<void> {
  return withTournament(db, tournamentId, async (tx, tournament) => {
    // `live` may have changed, and an app that was shown no draws needs every one of them.
    const revision = tournament.revision + 1;
    await tx
      .update(tournaments)
      .set({ ...input, nameKey: nameKey(input.name), revision })
      .where(eq(tournaments.id, tournamentId));
    await tx.update(divisions).set({ revision }).where(eq(divisions.tournamentId, tournamentId));
    await coverDivisionKinds(tx, tournamentId);
  });
}

export function deleteTournament(
  db: Database,
  tournamentId: string,
): Promise<'hasAppEntries' | null> {
  return withTournament(db, tournamentId, async (tx) => {
    if (await hasAppEntries(tx, eq(divisions.tournamentId, tournamentId))) return 'hasAppEntries';
    await tx.delete(tournaments).where(eq(tournaments.id, tournamentId));
    return null;
  });
}

export function addDivision(
  db: Database,
  tournamentId: string,
  input: DivisionInput,
): Promise<string> {
  return withTournament(db, tournamentId, async (tx) => {
    const { id } = firstRow(
      await tx
        .insert(divisions)
        .values({ ...input, tournamentId })
        .returning(),
    );
    await coverDivisionKinds(tx, tournamentId);
    return id;
  });
}

export function updateDivision(
  db: Database,
  divisionId: string,
  input: DivisionInput,
): Promise<'kindInUse' | null> {
  return withDivision(db, divisionId, async (tx, division, tournament) => {
    const changesSideSize = (division.kind === 'singles') !== (input.kind === 'singles');
    if (changesSideSize && division.entered > 0) return 'kindInUse';
    await tx.update(divisions).set(input).where(eq(divisions.id, divisionId));
    await coverDivisionKinds(tx, tournament.id);
    await announceChange(tx, tournament, [divisionId]);
    return null;
  });
}

export function deleteDivision(
  db: Database,
  divisionId: string,
): Promise<'hasResults' | 'hasAppEntries' | null> {
  return withDivision(db, divisionId, async (tx, _division, tournament) => {
    if (await hasMatchResults(tx, divisionId)) return 'hasResults';
    if (await hasAppEntries(tx, eq(divisions.id, divisionId))) return 'hasAppEntries';
    await tx.delete(divisions).where(eq(divisions.id, divisionId));
    await announceChange(tx, tournament, [divisionId]);
    return null;
  });
}
