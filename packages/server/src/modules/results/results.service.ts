import type { Placement, PlayKind } from '@hanekumi/shared';
import { and, count, desc, eq, exists, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { readPage, type Paged } from '../../db/paging';
import { firstRow } from '../../db/queries';
import { insertBatches } from '../imports/insertBatches';
import { tournaments } from '../tournaments/tournaments.tables';
import { identifyResults, type ResultRow } from './identifyResults';
import { results } from './results.tables';

export interface NewResult {
  division: string;
  kind: PlayKind | null;
  placement: Placement;
  club: string;
  players: { name: string; userId?: string | null }[];
}

interface TournamentHeading {
  id: string;
  name: string;
  date: string;
}

export type TournamentResults = TournamentHeading & Paged<typeof results.$inferSelect>;
export type ResultsPage = Paged<TournamentHeading & { results: number; seniorResults: number }>;

const heading = { id: tournaments.id, name: tournaments.name, date: tournaments.date };

/** A known result takes the new placing and spelling, and stays in the ranking if it was there. */
export async function saveResults(
  tx: Database,
  rows: ResultRow[],
  extraUpdates: Partial<Record<keyof ResultRow, SQL>> = {},
): Promise<void> {
  const set = {
    ...extraUpdates,
    placement: sql`excluded.placement`,
    players: sql`excluded.players`,
    season: sql`coalesce(excluded.season, ${results.season})`,
    ageBracket: sql`coalesce(excluded.age_bracket, ${results.ageBracket})`,
    discipline: sql`coalesce(excluded.discipline, ${results.discipline})`,
  };
  for (const batch of insertBatches(rows)) {
    await tx.insert(results).values(batch).onConflictDoUpdate({ target: results.id, set });
  }
}

/** A result that is published again keeps its players' answers and stays in the senior ranking. */
export function replacePublishedResults(
  db: Database,
  tournamentId: string,
  published: NewResult[],
): Promise<void> {
  const rows = identifyResults(
    published.map(({ club, players, ...result }) => ({
      ...result,
      tournamentId,
      source: 'published',
      userId: players[0]?.userId,
      players: players.map(({ name }) => ({ name, club, prefecture: null })),
    })),
  );
  const isWithdrawn = sql`${results.id} <> all(${sql.param(rows.map(({ id }) => id))})`;
  return db.transaction(async (tx) => {
    await tx
      .delete(results)
      .where(
        and(eq(results.tournamentId, tournamentId), eq(results.source, 'published'), isWithdrawn),
      );
    await saveResults(tx, rows, {
      source: sql`excluded.source`,
      division: sql`excluded.division`,
      kind: sql`excluded.kind`,
      userId: sql`excluded.user_id`,
    });
  });
}

/** Deletes one imported result of a tournament or, without `resultId`, all of them. */
export async function deleteImportedResults(
  db: Database,
  tournamentId: string,
  resultId?: string,
): Promise<void> {
  const isChosen = resultId ? eq(results.id, resultId) : undefined;
  await db
    .delete(results)
    .where(and(eq(results.tournamentId, tournamentId), eq(results.source, 'imported'), isChosen));
}

export function listTournamentsWithResults(db: Database, page: number): Promise<ResultsPage> {
  const isOwn = eq(results.tournamentId, tournaments.id);
  const counts = db
    .select({ all: count().as('all'), senior: count(results.season).as('senior') })
    .from(results)
    .where(isOwn)
    .as('counts');
  const query = db
    .select({ ...heading, results: counts.all, seniorResults: counts.senior })
    .from(tournaments)
    .crossJoinLateral(counts)
    .where(exists(db.select().from(results).where(isOwn)))
    .orderBy(desc(tournaments.date), desc(tournaments.id));
  return readPage(query, page);
}

export async function getTournamentResults(
  db: Database,
  tournamentId: string,
  page: number,
): Promise<TournamentResults> {
  const found = await db.select(heading).from(tournaments).where(eq(tournaments.id, tournamentId));
  const placingType = sql`${results.placement} ->> 'type'`;
  const query = db
    .select()
    .from(results)
    .where(eq(results.tournamentId, tournamentId))
    .orderBy(
      results.division,
      eq(placingType, 'played'),
      eq(placingType, 'league'),
      sql`${results.placement} -> 'rank'`,
    );
  return { ...firstRow(found), ...(await readPage(query, page)) };
}
