import { and, eq, isNull } from 'drizzle-orm';
import type { PersonalData } from '../privacy/personalData';
import { events } from './events.tables';

/** A group keeps the events that someone made for it; their personal ones go with them. */
export const eventPrivacy: PersonalData = {
  name: 'events',
  tables: [events],
  export: (db, userId) =>
    db.select().from(events).where(eq(events.ownerId, userId)).orderBy(events.start),
  beforeDeletion: async (tx, userId) => {
    await tx.delete(events).where(and(isNull(events.groupId), eq(events.ownerId, userId)));
  },
};
