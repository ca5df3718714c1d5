import { idSchema } from '@hanekumi/shared';
import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, inArray } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../../db/connection';
import type { Dependencies } from '../../dependencies';
import { addJob } from '../../jobs/job';
import { getAccount } from '../accounts/accounts.service';
import { noticeMail } from './noticeMail';
import { inboxColumns, notifications } from './notifications.tables';

const MINUTES_FOR_DEVICES = 5;

export const findUncollectedJob = {
  name: 'find-uncollected-notices',
  payload: z.object({ ids: z.array(idSchema) }),
};
export const mailNoticesJob = { name: 'mail-notices', payload: z.object({ userId: idSchema }) };

export function mailLaterIfUncollected(tx: Database, ids: string[]): Promise<void> {
  return addJob(
    tx,
    findUncollectedJob,
    { ids },
    { runAt: addMinutes(new Date(), MINUTES_FOR_DEVICES) },
  );
}

/** A job for each person, so that one bad address is retried without the others. */
export async function queueMails(db: Database, ids: string[]): Promise<void> {
  const people = await db
    .select({ userId: notifications.userId })
    .from(notifications)
    .where(and(inArray(notifications.id, ids), notifications.awaitsMail));
  for (const person of people)
    await addJob(db, mailNoticesJob, person, { key: `mail-notices:${person.userId}` });
}

/** Sends all of a person's waiting notices in one mail. If that fails, they go on waiting. */
export async function mailWaitingNotices(
  { db, mailer, settings }: Dependencies,
  userId: string,
): Promise<void> {
  await db.transaction(async (tx) => {
    const waiting = await tx
      .update(notifications)
      .set({ awaitsMail: false })
      .where(and(eq(notifications.userId, userId), notifications.awaitsMail))
      .returning(inboxColumns);
    if (waiting.length === 0) return;
    const { email, language } = await getAccount(tx, userId);
    const notices = waiting
      .toSorted((a, b) => a.createdAt.localeCompare(b.createdAt))
      .map(({ notice }) => notice);
    if (email) await mailer.send({ to: email, ...noticeMail(notices, language, settings.APP_URL) });
  });
}
