import { and, arrayContains, eq, isNull } from 'drizzle-orm';
import type { PersonalData } from '../privacy/personalData';
import { pairingSessions } from './pairings.tables';

const NAMELESS = { name: '—', gender: 'unspecified' } as const;

const { id, session, ownerId, eventId, memberIds, heldAt } = pairingSessions;

/** Others keep the games that someone played with them, without that person's name. */
export const pairingPrivacy: PersonalData = {
  name: 'pairings',
  tables: [pairingSessions],
  export: (db, userId) =>
    db.select({ id, session }).from(pairingSessions).where(eq(ownerId, userId)).orderBy(heldAt),
  beforeDeletion: async (tx, userId) => {
    await tx.delete(pairingSessions).where(and(isNull(eventId), eq(ownerId, userId)));
    const playedIn = await tx
      .select({ id, session })
      .from(pairingSessions)
      .where(arrayContains(memberIds, [userId]))
      .for('update');
    for (const row of playedIn) {
      const participants = row.session.participants.map((player) =>
        player.id === userId ? { ...player, ...NAMELESS } : player,
      );
      await tx
        .update(pairingSessions)
        .set({ session: { ...row.session, participants } })
        .where(eq(id, row.id));
    }
  },
};
