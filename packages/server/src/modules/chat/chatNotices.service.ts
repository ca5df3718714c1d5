import { idSchema } from '@hanekumi/shared';
import { addSeconds } from 'date-fns/addSeconds';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../../db/connection';
import { addJob } from '../../jobs/job';
import { groups } from '../groups/groups.tables';
import { notify } from '../notifications/notifications.service';
import { chats } from './chat.tables';
import { getChatCollapseKey, listMemberIdsWithUnreadMessages } from './unread.service';

/** Longer than the app's poll interval, so that an open chat has marked the message as read. */
const NOTIFICATION_DELAY_SECONDS = 10;

export const notifyUnreadChatJob = {
  name: 'notify-unread-chat',
  payload: z.object({ groupId: idSchema }),
};

/** Messages sent before the job runs share it. */
export function scheduleChatNotification(tx: Database, groupId: string): Promise<void> {
  return addJob(
    tx,
    notifyUnreadChatJob,
    { groupId },
    {
      runAt: addSeconds(new Date(), NOTIFICATION_DELAY_SECONDS),
      key: `${notifyUnreadChatJob.name}:${groupId}`,
      keyMode: 'preserve_run_at',
    },
  );
}

/** Notifies the members who have not read a message sent after `notifiedRevision`. */
export function notifyUnreadChat(db: Database, groupId: string): Promise<void> {
  return db.transaction(async (tx) => {
    const [chat] = await tx
      .select({
        groupName: groups.name,
        revision: chats.revision,
        notifiedRevision: chats.notifiedRevision,
      })
      .from(chats)
      .innerJoin(groups, eq(groups.id, chats.groupId))
      .where(eq(chats.groupId, groupId));
    if (!chat) return;

    const { groupName, revision, notifiedRevision } = chat;
    await notify(
      tx,
      await listMemberIdsWithUnreadMessages(tx, groupId, notifiedRevision),
      { kind: 'chat_message', groupId, groupName },
      { collapseKey: getChatCollapseKey(groupId) },
    );
    // Last, because senders wait for this row's lock.
    await tx.update(chats).set({ notifiedRevision: revision }).where(eq(chats.groupId, groupId));
  });
}
