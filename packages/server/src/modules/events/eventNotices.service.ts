import type { ClubEvent } from '@hanekumi/shared';
import { and, eq, ne } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { firstRow } from '../../db/queries';
import { groups, memberships } from '../groups/groups.tables';
import { notify } from '../notifications/notifications.service';

export type NoticedEvent = Pick<ClubEvent, 'id' | 'groupId' | 'title' | 'start' | 'end'>;

type GroupNews = 'event_created' | 'event_changed' | 'event_cancelled';

export async function notifyAboutEvent(
  tx: Database,
  kind: GroupNews | 'waitlist_promoted' | 'answer_reminder',
  { id: eventId, groupId, title, start }: NoticedEvent,
  people: { userId: string | null }[],
  count?: number,
): Promise<void> {
  const userIds = people.flatMap(({ userId }) => userId ?? []);
  if (!groupId || userIds.length === 0) return;
  const { groupName } = firstRow(
    await tx.select({ groupName: groups.name }).from(groups).where(eq(groups.id, groupId)),
  );
  await notify(tx, userIds, { kind, eventId, groupName, title, start, count });
}

/** One notice for a whole series. Tidying up events that are over tells nobody. */
export async function notifyGroup(
  tx: Database,
  kind: GroupNews,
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
