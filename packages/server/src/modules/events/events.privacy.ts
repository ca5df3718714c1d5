import { and, eq, isNull, or } from 'drizzle-orm';
import { hasMembership } from '../groups/roles.service';
import type { PersonalData } from '../privacy/personalData';
import { events } from './events.tables';

const { groupId, ownerId } = events;

/** A group keeps the events that someone made for it; their personal ones go with them. */
export const eventPrivacy: PersonalData = {
  name: 'events',
  tables: [events],
  // A former group's events are omitted, because they would reveal later edits by others.
  export: (db, userId) =>
    db
      .select()
      .from(events)
      .where(and(eq(ownerId, userId), or(isNull(groupId), hasMembership(groupId, userId))))
      .orderBy(events.start),
  beforeDeletion: async (tx, userId) => {
    await tx.delete(events).where(and(isNull(groupId), eq(ownerId, userId)));
  },
};
