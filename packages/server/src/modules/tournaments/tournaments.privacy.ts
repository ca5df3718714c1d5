import { and, eq, isNull } from 'drizzle-orm';
import type { PersonalData } from '../privacy/personalData';
import { withDivision } from './tournamentQueries';
import { divisions, entries, tournaments } from './tournaments.tables';

export const entriesPrivacy: PersonalData = {
  name: 'tournamentEntries',
  tables: [entries],
  export: (db, userId) =>
    db
      .select({
        tournament: tournaments.name,
        date: tournaments.date,
        division: divisions.name,
        playerName: entries.playerName,
        partnerName: entries.partnerName,
        club: entries.club,
        status: entries.status,
        enteredAt: entries.createdAt,
      })
      .from(entries)
      .innerJoin(divisions, eq(divisions.id, entries.divisionId))
      .innerJoin(tournaments, eq(tournaments.id, divisions.tournamentId))
      .where(eq(entries.userId, userId))
      .orderBy(entries.sequence),

  /** An entry that is paid for or in a draw is the organiser's record: it only loses its account. */
  async beforeDeletion(tx, userId) {
    const unpaid = await tx
      .select()
      .from(entries)
      .where(and(eq(entries.userId, userId), isNull(entries.paidBy)));
    for (const entry of unpaid) {
      await withDivision(tx, entry.divisionId, async (locked, { drawn }) => {
        if (drawn && entry.status !== 'cancelled') return;
        await locked.delete(entries).where(eq(entries.id, entry.id));
      });
    }
  },
};
