import { randomUUID } from 'node:crypto';
import { chatMessages } from '@hanekumi/server/src/modules/chat/chat.tables';
import { memberships } from '@hanekumi/server/src/modules/groups/groups.tables';
import { eq, sql } from 'drizzle-orm';
import type { SampleLoader } from '../sampleClub';

/** Speaker 0 is the organiser, and the members follow. */
const CONVERSATION: [minutesAgo: number, speaker: number, body: string][] = [
  [3010, 0, '今週もおつかれさまでした。次回の予定を入れたので、出欠の回答をお願いします。'],
  [2985, 3, '回答しました。シャトルが残り2本だったので、買い足しておきますね。'],
  [2978, 0, '助かります！冷えてきたので4番でお願いします。'],
  [1500, 8, '更衣室に青いタオルの忘れ物がありました。次回持っていきます。'],
  [1462, 1, 'それ、私のです。ありがとうございます！'],
  [95, 2, '区民大会のダブルス、まだペアを探している方はいますか？'],
  [41, 4, '出たいです。次の練習で相談させてください。'],
];

export const chatSample: SampleLoader = async ({
  dependencies: { db },
  group,
  organiser,
  members,
}) => {
  const people = [organiser, ...members];
  // Only what is said after someone joins counts as unread.
  await db
    .update(memberships)
    .set({ joinedAt: sql`now() - interval '1 year'` })
    .where(eq(memberships.groupId, group.id));
  for (const [minutesAgo, speaker, body] of CONVERSATION) {
    const params = { groupId: group.id, messageId: randomUUID() };
    await people[speaker]?.api.sendMessage({ params, body: { body } });
    await db
      .update(chatMessages)
      .set({ sentAt: sql`now() - make_interval(mins => ${minutesAgo})` })
      .where(eq(chatMessages.id, params.messageId));
  }
};

export const friendSample: SampleLoader = async ({ organiser, members }) => {
  const askers = members.slice(0, 5);
  const friendIds = askers.slice(0, -1).map(({ id }) => id);
  for (const { api } of askers) await api.requestFriend({ params: { personId: organiser.id } });
  for (const personId of friendIds) await organiser.api.acceptFriend({ params: { personId } });

  const team = await organiser.api.createGroup({
    body: { id: randomUUID(), name: '区民大会 団体戦チーム' },
  });
  await organiser.api.addFriendsToGroup({
    params: { groupId: team.id },
    body: { friendIds: friendIds.slice(1) },
  });
};
