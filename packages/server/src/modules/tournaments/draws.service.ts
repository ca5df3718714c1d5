import {
  createDraw,
  drawFormatProblem,
  playersOfEntry,
  type Draw,
  type DrawFormat,
  type DrawFormatProblem,
  type EntryNames,
  type LiveDivision,
  type LiveMatch,
} from '@hanekumi/shared';
import { and, eq, gt, isNotNull, sql } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { prepared } from '../../db/queries';
import { announceChange, isActiveEntry, withDivision, type DivisionRow } from './tournamentQueries';
import { divisions, entries, liveMatches } from './tournaments.tables';

export type DrawnDivision = LiveDivision & Pick<DivisionRow, 'tournamentId' | 'kind' | 'rule'>;

/** One statement, so that matches and entrants come from the same moment. */
const drawnDivisions = prepared('drawn_divisions', (db) =>
  db
    .select({
      id: divisions.id,
      tournamentId: divisions.tournamentId,
      name: divisions.name,
      kind: divisions.kind,
      rule: divisions.rule,
      leagues: divisions.leagues,
      matches: sql<LiveMatch[]>`(
        select json_agg(match order by number) from (
          select number, round, league, sides, status, court, score
          from ${liveMatches} where ${eq(liveMatches.divisionId, divisions.id)}
        ) match
      )`,
      entered: sql<(EntryNames & { id: string })[]>`(
        select json_agg(entry order by sequence) from (
          select id, sequence, player_name as "playerName", partner_name as "partnerName", club
          from ${entries} where ${and(eq(entries.divisionId, divisions.id), isActiveEntry)}
        ) entry
      )`,
    })
    .from(divisions)
    .where(
      and(
        eq(divisions.tournamentId, sql.placeholder('tournamentId')),
        isNotNull(divisions.leagues),
        gt(divisions.revision, sql.placeholder('since')),
      ),
    )
    .orderBy(divisions.createdAt),
);

/** A tournament's drawn divisions in order, or only those that changed after a revision. */
export async function loadDraws(
  db: Database,
  tournamentId: string,
  since = 0,
): Promise<DrawnDivision[]> {
  const rows = await drawnDivisions(db).execute({ tournamentId, since });
  return rows.map(({ leagues, matches, entered, ...division }) => ({
    ...division,
    draw: { leagues: leagues ?? [], matches },
    entrants: Object.fromEntries(
      entered.map((entry) => [entry.id, { players: playersOfEntry(entry), club: entry.club }]),
    ),
  }));
}

/** Writes a draw, leaving out the matches that are the very objects of `stored`. */
export async function storeDraw(
  tx: Database,
  divisionId: string,
  draw: Draw,
  stored?: Draw,
): Promise<void> {
  if (draw.leagues !== stored?.leagues) {
    await tx.update(divisions).set({ leagues: draw.leagues }).where(eq(divisions.id, divisionId));
  }
  const changed = draw.matches.filter((match, index) => match !== stored?.matches[index]);
  if (changed.length === 0) return;
  await tx
    .insert(liveMatches)
    .values(changed.map((match) => ({ ...match, divisionId })))
    .onConflictDoUpdate({
      target: [liveMatches.divisionId, liveMatches.number],
      set: {
        sides: sql`excluded.sides`,
        status: sql`excluded.status`,
        court: sql`excluded.court`,
        score: sql`excluded.score`,
      },
    });
}

/** `seedIds` are entries, best first. The rest are drawn by lot. */
export function makeDraw(
  db: Database,
  divisionId: string,
  format: DrawFormat,
  seedIds: string[] = [],
): Promise<DrawFormatProblem | 'alreadyDrawn' | null> {
  return withDivision(db, divisionId, async (tx, division, tournament) => {
    const problem = division.drawn ? 'alreadyDrawn' : drawFormatProblem(format, division.entered);
    if (problem) return problem;

    const isEntered = and(eq(entries.divisionId, divisionId), isActiveEntry);
    const seed = sql`array_position(${sql.param(seedIds)}::uuid[], ${entries.id})`;
    await tx.update(entries).set({ seed }).where(isEntered);
    const ranked = await tx
      .select()
      .from(entries)
      .where(isEntered)
      .orderBy(entries.seed, sql`random()`);
    const seeds = ranked.filter((entry) => entry.seed !== null);

    await storeDraw(tx, divisionId, createDraw(format, seeds, ranked.slice(seeds.length)));
    await announceChange(tx, tournament, [divisionId]);
    return null;
  });
}

export async function hasMatchResults(db: Database, divisionId: string): Promise<boolean> {
  const isResult = and(eq(liveMatches.divisionId, divisionId), isNotNull(liveMatches.score));
  return (await db.$count(liveMatches, isResult)) > 0;
}

/** Refused once a match has a result, so that one click cannot lose a day's play. */
export function discardDraw(db: Database, divisionId: string): Promise<'hasResults' | null> {
  return withDivision(db, divisionId, async (tx, _division, tournament) => {
    if (await hasMatchResults(tx, divisionId)) return 'hasResults';
    await tx.delete(liveMatches).where(eq(liveMatches.divisionId, divisionId));
    await tx.update(divisions).set({ leagues: null }).where(eq(divisions.id, divisionId));
    await announceChange(tx, tournament, [divisionId]);
    return null;
  });
}
