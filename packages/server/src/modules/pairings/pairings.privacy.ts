import { and, arrayContains, eq, isNull, or } from 'drizzle-orm';
import { users } from '../accounts/accounts.tables';
import { hasMembership } from '../groups/roles.service';
import type { PersonalData } from '../privacy/personalData';
import { anonymizeParticipants } from './anonymizeParticipants';
import { pairingSessions } from './pairings.tables';

const { id, session, ownerId, eventId, groupId, memberIds, heldAt } = pairingSessions;

/** Others keep the games that someone played with them, without that person's name. */
export const pairingPrivacy: PersonalData = {
  name: 'pairings',
  tables: [pairingSessions],
  // A former group's sessions are omitted, because they would reveal later edits by others.
  export: (db, userId) =>
    db
      .select({ id, session })
      .from(pairingSessions)
      .where(and(eq(ownerId, userId), or(isNull(eventId), hasMembership(groupId, userId))))
      .orderBy(heldAt),
  beforeDeletion: async (tx, userId) => {
    // Waits for saves that are adding this user to a session, and blocks later ones.
    await tx.select({ id: users.id }).from(users).where(eq(users.id, userId)).for('update');
    await tx.delete(pairingSessions).where(and(isNull(eventId), eq(ownerId, userId)));
    const playedIn = await tx
      .select({ id, session })
      .from(pairingSessions)
      .where(arrayContains(memberIds, [userId]))
      .for('update');
    for (const row of playedIn) {
      await tx
        .update(pairingSessions)
        .set({ session: anonymizeParticipants(row.session, [userId]) })
        .where(eq(id, row.id));
    }
  },
};
