import type { EventPairings, PairingSummary, SavedPairing } from '@hanekumi/shared';
import { and, desc, eq, isNotNull, isNull, or, sql } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { firstRow, prepared } from '../../db/queries';
import { users } from '../accounts/accounts.tables';
import { events } from '../events/events.tables';
import { groups, memberships } from '../groups/groups.tables';
import { isMembership } from '../groups/roles.service';
import { pairingSessions, type SessionStatus } from './pairings.tables';

const LISTED = 100;

const viewer = sql.placeholder('userId');
const { id, eventId, groupId, ownerId, heldAt, savedAt, status } = pairingSessions;

const isSharedWithViewer = and(isNotNull(eventId), isMembership(groupId, viewer));
const isViewersOwn = and(isNull(eventId), eq(ownerId, viewer));
const canEdit = sql<boolean>`${eventId} is null or ${memberships.role} = 'admin'`;
const isActive = sql<boolean>`${eventId} is null or ${status} = 'active'`;

const sessionById = prepared('pairing_session_by_id', (db) =>
  db
    .select({
      id,
      session: pairingSessions.session,
      canEdit,
      isActive,
      savedAt,
      savedBy: users.displayName,
    })
    .from(pairingSessions)
    .leftJoin(memberships, isSharedWithViewer)
    .leftJoin(users, eq(users.id, pairingSessions.savedById))
    .where(
      and(eq(id, sql.placeholder('sessionId')), or(isNotNull(memberships.role), isViewersOwn)),
    ),
);

/** To anyone who may not see it, a session does not exist. */
export async function getPairingSession(
  db: Database,
  sessionId: string,
  userId: string,
): Promise<SavedPairing> {
  return firstRow(await sessionById(db).execute({ sessionId, userId }));
}

const latestSessions = prepared('latest_pairing_sessions', (db) => {
  const newest = sql.raw(`order by held_at desc limit ${LISTED}`);
  // Each group's latest come from its own stretch of an index, however long its history.
  const ids = sql`
    select id from (
      select shared.* from memberships m, lateral (
        select id, held_at from pairing_sessions
        where group_id = m.group_id and event_id is not null
          and (status = 'active' or m.role = 'admin') ${newest}
      ) shared where m.user_id = ${viewer}
      union all
      (select id, held_at from pairing_sessions
       where owner_id = ${viewer} and event_id is null ${newest})
    ) visible ${newest}`;
  const { title, players, courts } = pairingSessions;
  return db
    .select({
      id,
      groupId,
      groupName: groups.name,
      title,
      heldAt,
      players,
      courts,
      canEdit,
      isActive,
      savedAt,
    })
    .from(pairingSessions)
    .leftJoin(memberships, isSharedWithViewer)
    .leftJoin(groups, eq(groups.id, memberships.groupId))
    .where(sql`${id} = any(array(${ids}))`)
    .orderBy(desc(heldAt), desc(savedAt));
});

export function listPairingSessions(db: Database, userId: string): Promise<PairingSummary[]> {
  return latestSessions(db).execute({ userId });
}

const sessionsOfEvent = prepared('pairing_sessions_of_event', (db) =>
  db
    .select({ role: memberships.role, session: { id, status } })
    .from(events)
    .innerJoin(memberships, isMembership(events.groupId, viewer))
    .leftJoin(pairingSessions, eq(eventId, events.id))
    .where(eq(events.id, sql.placeholder('eventId')))
    .orderBy(desc(savedAt)),
);

export async function findEventPairings(
  db: Database,
  eventId: string,
  userId: string,
): Promise<EventPairings> {
  const rows = await sessionsOfEvent(db).execute({ eventId, userId });
  const { role } = firstRow(rows);
  const listIds = (expected: SessionStatus): string[] =>
    rows.flatMap(({ session }) => (session?.status === expected ? session.id : []));
  return {
    sessionId: listIds('active')[0] ?? null,
    pendingIds: role === 'admin' ? listIds('pending') : [],
  };
}
