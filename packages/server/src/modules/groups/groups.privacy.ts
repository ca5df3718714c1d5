import { eq } from 'drizzle-orm';
import type { PersonalData } from '../privacy/personalData';
import { groups, memberships, removals } from './groups.tables';
import { leaveEveryGroup } from './succession.service';

export const groupPrivacy: PersonalData = {
  name: 'groups',
  tables: [groups, memberships, removals],
  export: async (db, userId) => ({
    memberships: await db
      .select({
        groupId: groups.id,
        name: groups.name,
        role: memberships.role,
        isOwner: eq(groups.ownerId, userId),
        joinedAt: memberships.joinedAt,
      })
      .from(memberships)
      .innerJoin(groups, eq(groups.id, memberships.groupId))
      .where(eq(memberships.userId, userId)),
    removals: await db.select().from(removals).where(eq(removals.userId, userId)),
  }),
  beforeDeletion: leaveEveryGroup,
};
