import {
  DEFAULT_POINTS_TABLE,
  rankSeniors,
  type PointsTable,
  type RankingChoice,
  type SeniorFinals,
  type SeniorOverview,
  type SeniorRank,
} from '@hanekumi/shared';
import { and, eq, max, min, sql } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { firstRow, prepared } from '../../db/queries';
import { results } from '../results/results.tables';
import { venues } from '../venues/venues.tables';
import { seniorFinals, seniorPoints } from './ranking.tables';

const editedPoints = prepared('senior_points', (db) =>
  db.select().from(seniorPoints).orderBy(seniorPoints.top),
);

const seasonRange = prepared('senior_season_range', (db) =>
  db.select({ first: min(results.season), last: max(results.season) }).from(results),
);

const lastSeasonsRankings = prepared('senior_latest_rankings', (db) => {
  const { season, ageBracket, discipline } = results;
  return db
    .selectDistinct({ season, ageBracket, discipline })
    .from(results)
    .where(eq(season, db.select({ last: max(season) }).from(results)));
});

const currentFinals = prepared('senior_finals', (db) => {
  const { name, date, guidelines, url, venueId } = seniorFinals;
  const { id, kind, lat, lng } = venues;
  return db
    .select({ name, date, guidelines, url, venue: { id, kind, name: venues.name, lat, lng } })
    .from(seniorFinals)
    .leftJoin(venues, eq(id, venueId));
});

const rankedResults = prepared('senior_results', (db) => {
  const { id, tournamentId, placement, players, season, ageBracket, discipline } = results;
  return db
    .select({ tournamentId, placement, players })
    .from(results)
    .where(
      and(
        eq(season, sql.placeholder('season')),
        eq(ageBracket, sql.placeholder('ageBracket')),
        eq(discipline, sql.placeholder('discipline')),
      ),
    )
    .orderBy(id);
});

async function getPointsTable(db: Database): Promise<PointsTable> {
  const edited = await editedPoints(db).execute();
  return edited.length > 0 ? edited : DEFAULT_POINTS_TABLE;
}

async function listSeasons(db: Database): Promise<number[]> {
  const { first, last } = firstRow(await seasonRange(db).execute());
  return first && last ? Array.from({ length: last - first + 1 }, (_, back) => last - back) : [];
}

export async function getSeniorOverview(db: Database): Promise<SeniorOverview> {
  const [seasons, latest, points, [finals = null]] = await Promise.all([
    listSeasons(db),
    lastSeasonsRankings(db).execute(),
    getPointsTable(db),
    currentFinals(db).execute(),
  ]);
  return { seasons, latestRankings: latest as RankingChoice[], points, finals };
}

/** Computed on reading, so a change to the points or the results shows at once. */
export async function listSeniorRanks(db: Database, choice: RankingChoice): Promise<SeniorRank[]> {
  const [rows, points] = await Promise.all([rankedResults(db).execute(choice), getPointsTable(db)]);
  const perPlayer = rows.flatMap(({ tournamentId, placement, players }) =>
    players.map(({ name, club, prefecture }) => ({
      tournamentId,
      placement,
      playerName: name,
      club,
      prefecture,
    })),
  );
  return rankSeniors(perPlayer, points);
}

export async function savePointsTable(db: Database, table: PointsTable): Promise<void> {
  await db
    .insert(seniorPoints)
    .values(table)
    .onConflictDoUpdate({ target: seniorPoints.top, set: { points: sql`excluded.points` } });
}

export async function saveFinals(
  db: Database,
  finals: Omit<SeniorFinals, 'venue'> & { venueId: string | null },
): Promise<void> {
  await db
    .insert(seniorFinals)
    .values(finals)
    .onConflictDoUpdate({ target: seniorFinals.isCurrent, set: finals });
}

export async function deleteFinals(db: Database): Promise<void> {
  await db.delete(seniorFinals);
}
