import type { LiveUpdate } from '@hanekumi/shared';
import { and, eq, isNotNull, sql } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { firstRow, prepared } from '../../db/queries';
import { loadDraws } from './draws.service';
import { divisions, tournaments } from './tournaments.tables';

const liveRevision = prepared('live_revision', (db) =>
  db
    .select({ revision: tournaments.revision, live: tournaments.live })
    .from(tournaments)
    .where(eq(tournaments.id, sql.placeholder('tournamentId'))),
);

const drawnDivisionIds = prepared('drawn_division_ids', (db) =>
  db
    .select({ id: divisions.id })
    .from(divisions)
    .where(
      and(
        eq(divisions.tournamentId, sql.placeholder('tournamentId')),
        isNotNull(divisions.leagues),
      ),
    )
    .orderBy(divisions.createdAt),
);

/** The revision is read first, so a change that lands meanwhile is sent twice and never missed. */
export async function pollLiveDraws(
  db: Database,
  tournamentId: string,
  since?: number,
): Promise<LiveUpdate> {
  const { revision, live } = firstRow(await liveRevision(db).execute({ tournamentId }));
  if (since === revision) return { revision, news: null };
  if (!live) return { revision, news: { divisionIds: [], changed: [] } };

  const drawn = await drawnDivisionIds(db).execute({ tournamentId });
  // An app can be ahead of a database that was restored from a backup.
  const changed = await loadDraws(db, tournamentId, since && since < revision ? since : 0);
  return { revision, news: { divisionIds: drawn.map(({ id }) => id), changed } };
}
