import type { ChangedField, ClubEvent } from '@hanekumi/shared';
import { and, eq, gt, ne, sql } from 'drizzle-orm';
import { now } from '../../db/columns';
import type { Database } from '../../db/connection';
import { firstRow, prepared } from '../../db/queries';
import { groups, memberships } from '../groups/groups.tables';
import { notify } from '../notifications/notifications.service';
import { events } from './events.tables';

export type NoticedEvent = Pick<ClubEvent, 'id' | 'groupId' | 'title' | 'start' | 'end'> & {
  changedFields?: ChangedField[];
  promotedNames?: string[];
};

type GroupNoticeKind = 'event_created' | 'event_changed' | 'event_cancelled';

const selectGroupName = prepared('select_group_name', (db) =>
  db
    .select({ groupName: groups.name })
    .from(groups)
    .where(eq(groups.id, sql.placeholder('groupId'))),
);

export async function notifyAboutEvent(
  tx: Database,
  kind: GroupNoticeKind | 'waitlist_promoted' | 'roster_promoted' | 'answer_reminder',
  { id: eventId, groupId, title, start, changedFields, promotedNames }: NoticedEvent,
  people: { userId: string | null }[],
  count?: number,
): Promise<void> {
  const userIds = people.flatMap(({ userId }) => userId ?? []);
  if (!groupId || userIds.length === 0) return;
  const { groupName } = firstRow(await selectGroupName(tx).execute({ groupId }));
  const notice = { kind, eventId, groupName, title, start, count, changedFields, promotedNames };
  await notify(tx, userIds, notice);
}

/** Sends every member but `authorId` one notice for the events of `series` that have not ended. */
export async function notifyGroup(
  tx: Database,
  kind: GroupNoticeKind,
  series: NoticedEvent[],
  authorId: string,
): Promise<void> {
  const [first, ...later] = series
    .filter(({ end }) => Date.parse(end) > Date.now())
    .sort((a, b) => a.start.localeCompare(b.start));
  if (!first?.groupId) return;
  const others = await tx
    .select({ userId: memberships.userId })
    .from(memberships)
    .where(and(eq(memberships.groupId, first.groupId), ne(memberships.userId, authorId)));
  await notifyAboutEvent(tx, kind, first, others, later.length > 0 ? later.length + 1 : undefined);
}

/** Announces the upcoming events of `groupId` as cancelled. Call it before deleting the group. */
export async function notifyGroupDeletion(
  tx: Database,
  groupId: string,
  ownerId: string,
): Promise<void> {
  const upcoming = await tx
    .select()
    .from(events)
    .where(and(eq(events.groupId, groupId), gt(events.end, now), eq(events.cancelled, false)));
  await notifyGroup(tx, 'event_cancelled', upcoming, ownerId);
}
