import { ApiError, ROSTER_LIMIT, type Person } from '@hanekumi/shared';
import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { prepared } from '../../db/queries';
import { users } from '../accounts/accounts.tables';
import { releasePlaces } from '../attendance/waitingList.service';
import { requireAdmin, requireMember } from '../groups/roles.service';
import { rosterPeople } from './roster.tables';

interface RosterAddress {
  groupId: string;
  personId: string;
}

const rosterOfGroup = prepared('roster_of_group', (db) =>
  db
    .select()
    .from(rosterPeople)
    .where(eq(rosterPeople.groupId, sql.placeholder('groupId')))
    .orderBy(rosterPeople.displayName),
);

export async function listRoster(db: Database, groupId: string, userId: string): Promise<Person[]> {
  await requireMember(db, groupId, userId);
  return rosterOfGroup(db).execute({ groupId });
}

export async function isOnRoster(
  db: Database,
  groupId: string,
  personId: string,
): Promise<boolean> {
  const isThem = and(eq(rosterPeople.groupId, groupId), eq(rosterPeople.id, personId));
  return (await db.$count(rosterPeople, isThem)) > 0;
}

export async function saveRosterPerson(
  db: Database,
  { groupId, personId }: RosterAddress,
  adminId: string,
  person: Omit<Person, 'id'>,
): Promise<void> {
  await requireAdmin(db, groupId, adminId);
  // Answers and pairings name accounts and roster people by one id, so the two must not overlap.
  if ((await db.$count(users, eq(users.id, personId))) > 0) throw new ApiError('forbidden');
  const inGroup = eq(rosterPeople.groupId, groupId);
  await db.transaction(async (tx) => {
    const { rowCount } = await tx
      .insert(rosterPeople)
      .values({ id: personId, groupId, ...person })
      .onConflictDoUpdate({ target: rosterPeople.id, set: person, setWhere: inGroup });
    if (rowCount === 0) throw new ApiError('forbidden');
    if ((await tx.$count(rosterPeople, inGroup)) > ROSTER_LIMIT) throw new ApiError('roster_full');
  });
}

export async function deleteRosterPerson(
  db: Database,
  { groupId, personId }: RosterAddress,
  adminId: string,
): Promise<void> {
  await requireAdmin(db, groupId, adminId);
  if (!(await isOnRoster(db, groupId, personId))) return;
  await db.transaction(async (tx) => {
    await releasePlaces(tx, groupId, personId);
    await tx.delete(rosterPeople).where(eq(rosterPeople.id, personId));
  });
}
