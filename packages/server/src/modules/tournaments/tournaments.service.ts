import {
  nameKey,
  TOURNAMENT_PAGE_SIZE,
  type Tournament,
  type TournamentSearch,
  type TournamentSummary,
} from '@hanekumi/shared';
import { and, eq, getTableColumns, lte, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { aggregateJsonArray, buildJsonObject } from '../../db/json';
import { firstRow, hideSelectivity, prepared } from '../../db/queries';
import type { Dependencies } from '../../dependencies';
import { dayInJapan } from '../../utils/japanTime';
import { venues } from '../venues/venues.tables';
import { tournamentPhase } from './phase';
import { divisionColumns, isActiveEntry } from './tournamentQueries';
import { divisions, entries, tournaments } from './tournaments.tables';

const BEFORE_EVERY_ID = '00000000-0000-0000-0000-000000000000';

type Found = Omit<TournamentSummary, 'phase'> & Pick<Tournament, 'inAppEntry' | 'entryUrl'>;

function searchStatement(
  statementName: string,
  scope?: SQL,
): (db: Database) => {
  execute(values: Record<string, unknown>): Promise<{ tournament: Found }[]>;
} {
  const { id, name, region, kinds, date, deadline, feeYen, live, inAppEntry, entryUrl } =
    tournaments;
  const columns = { id, name, region, kinds, date, deadline, feeYen, live, inAppEntry, entryUrl };
  return prepared(statementName, (db) =>
    db
      .select({ tournament: buildJsonObject({ ...columns, venueName: venues.name }) })
      .from(tournaments)
      .leftJoin(venues, eq(venues.id, tournaments.venueId))
      .where(
        and(
          scope,
          sql`(${date}, ${id}) > (${sql.placeholder('from')}, ${sql.placeholder('after')})`,
          lte(date, sql.placeholder('to')),
          hideSelectivity(sql`${kinds} @> ${sql.placeholder('kinds')}`),
          sql`strpos(${tournaments.nameKey}, ${sql.placeholder('name')}) > 0`,
        ),
      )
      .orderBy(date, id)
      .limit(TOURNAMENT_PAGE_SIZE),
  );
}

// Two statements, so that each is planned on its own index.
const searchEverywhere = searchStatement('search_tournaments');
const searchRegion = searchStatement(
  'search_region_tournaments',
  eq(tournaments.region, sql.placeholder('region')),
);

export async function searchTournaments(
  db: Database,
  { from, to = 'infinity', after = BEFORE_EVERY_ID, region, kind, name = '' }: TournamentSearch,
): Promise<TournamentSummary[]> {
  const search = region ? searchRegion : searchEverywhere;
  const kinds = kind ? [kind] : [];
  const found = await search(db).execute({ from, to, after, region, kinds, name: nameKey(name) });
  const today = dayInJapan();
  return found.map(({ tournament }) => ({
    phase: tournamentPhase(tournament, today),
    ...tournament,
  }));
}

const tournamentForUser = prepared('tournament_for_user', (db) => {
  const myEntry = db
    .select({ entry: buildJsonObject(getTableColumns(entries)) })
    .from(entries)
    .where(
      and(
        eq(entries.divisionId, divisions.id),
        eq(entries.userId, sql.placeholder('userId')),
        isActiveEntry,
      ),
    );
  const { id, name, kind, rule, capacity, entered, drawn } = divisionColumns;
  const division = { id, name, kind, rule, capacity, entered, drawn, myEntry: sql`${myEntry}` };
  const divisionList = db
    .select({ list: aggregateJsonArray(division, divisions.createdAt) })
    .from(divisions)
    .where(eq(divisions.tournamentId, tournaments.id));
  const venue = db
    .select({ venue: buildJsonObject(getTableColumns(venues)) })
    .from(venues)
    .where(eq(venues.id, tournaments.venueId));
  return db
    .select({
      tournament: buildJsonObject({
        ...getTableColumns(tournaments),
        venue: sql<Tournament['venue']>`${venue}`,
        divisions: sql<Tournament['divisions']>`${divisionList}`,
      }),
    })
    .from(tournaments)
    .where(eq(tournaments.id, sql.placeholder('tournamentId')));
});

export async function getTournament(
  { db, paymentGateway }: Dependencies,
  userId: string,
  tournamentId: string,
): Promise<Tournament> {
  const rows = await tournamentForUser(db).execute({ userId, tournamentId });
  const { tournament } = firstRow(rows);
  return {
    venueName: tournament.venue?.name ?? null,
    phase: tournamentPhase(tournament, dayInJapan()),
    payableInApp: paymentGateway !== null,
    ...tournament,
  };
}
