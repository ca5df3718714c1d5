import { allFinished, drawPlacings } from '@hanekumi/shared';
import { eq } from 'drizzle-orm';
import { now } from '../../db/columns';
import type { Database } from '../../db/connection';
import { replacePublishedResults } from '../results/results.service';
import { loadDraws, type DrawnDivision } from './draws.service';
import { listEntries } from './entryList.service';
import { withTournament } from './tournamentQueries';
import { tournaments } from './tournaments.tables';

/** A division that was never drawn, for want of entries, holds nothing up. */
export function isPlayedOut(divisions: DrawnDivision[]): boolean {
  return divisions.length > 0 && divisions.every(({ draw }) => allFinished(draw.matches));
}

export function publishPlacings(db: Database, tournamentId: string): Promise<'notFinished' | null> {
  return withTournament(db, tournamentId, async (tx) => {
    const divisions = await loadDraws(tx, tournamentId);
    if (!isPlayedOut(divisions)) return 'notFinished';

    const entries = await listEntries(tx, tournamentId);
    const enteredBy = new Map(entries.map(({ id, userId }) => [id, userId]));
    const results = divisions.flatMap(({ name: division, kind, draw, entrants }) =>
      drawPlacings(draw).map(({ entrantId, placement }) => {
        const { players = [], club = '' } = entrants[entrantId] ?? {};
        // The first name is that of whoever made the entry.
        const people = players.map((name, index) => ({
          name,
          userId: index === 0 ? enteredBy.get(entrantId) : null,
        }));
        return { division, kind, placement, club, players: people };
      }),
    );
    await replacePublishedResults(tx, tournamentId, results);
    await tx.update(tournaments).set({ publishedAt: now }).where(eq(tournaments.id, tournamentId));
    return null;
  });
}
