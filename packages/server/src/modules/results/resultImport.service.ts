import type { PlayKind } from '@hanekumi/shared';
import { sql } from 'drizzle-orm';
import { acquireAdvisoryLock } from '../../db/advisoryLock';
import type { Database } from '../../db/connection';
import { findOrCreatePastTournament } from '../tournaments/pastTournaments.service';
import { tournaments } from '../tournaments/tournaments.tables';
import { identifyResults, type ResultRow } from './identifyResults';
import { fileRowKey, tournamentKey, type ImportedResult } from './resultFile';
import { saveResults } from './results.service';
import { results } from './results.tables';

/** A pair often stands twice in a file, once under each player. */
const withoutRepeats = (imported: ImportedResult[]): ImportedResult[] => [
  ...new Map(imported.map((result) => [fileRowKey(result), result])).values(),
];

/** The rows of the results whose tournament has an id. */
function toRows(imported: ImportedResult[], tournamentIds: Map<string, string>): ResultRow[] {
  return identifyResults(
    imported.flatMap(({ tournament, senior, ...result }) => {
      const tournamentId = tournamentIds.get(tournamentKey(tournament));
      return tournamentId ? [{ ...result, ...senior, tournamentId, source: 'imported' }] : [];
    }),
  );
}

export async function countNewResults(db: Database, imported: ImportedResult[]): Promise<number> {
  const dates = [...new Set(imported.map(({ tournament }) => tournament.date))];
  const known = await db
    .select({ id: tournaments.id, name: tournaments.name, date: tournaments.date })
    .from(tournaments)
    .where(sql`${tournaments.date} = any(${sql.param(dates)})`);
  const tournamentIds = new Map(known.map((each) => [tournamentKey(each), each.id]));

  const distinct = withoutRepeats(imported);
  const ids = toRows(distinct, tournamentIds).map(({ id }) => id);
  return distinct.length - (await db.$count(results, sql`${results.id} = any(${sql.param(ids)})`));
}

export function importResults(db: Database, imported: ImportedResult[]): Promise<void> {
  const named = new Map<string, ImportedResult['tournament'] & { kinds: PlayKind[] }>();
  for (const { tournament, kind } of imported) {
    const key = tournamentKey(tournament);
    const past = named.get(key) ?? { ...tournament, kinds: [] };
    if (kind && !past.kinds.includes(kind)) past.kinds.push(kind);
    named.set(key, past);
  }

  return db.transaction(async (tx) => {
    // Two imports at once would each create the tournament that neither finds.
    await acquireAdvisoryLock(tx, 'import-results');
    const tournamentIds = new Map<string, string>();
    for (const [key, past] of named) {
      tournamentIds.set(key, await findOrCreatePastTournament(tx, past));
    }
    await saveResults(tx, toRows(withoutRepeats(imported), tournamentIds));
  });
}
