import { and, eq, isNotNull } from 'drizzle-orm';
import { memberships } from '../groups/groups.tables';
import { isMembership } from '../groups/roles.service';
import type { PersonalData } from '../privacy/personalData';
import { chatMessages, chatReads } from './chat.tables';

const { groupId, body, sentAt } = chatMessages;

export const chatPrivacy: PersonalData = {
  name: 'chat',
  tables: [chatMessages, chatReads],
  export: async (db, userId) => ({
    messages: await db
      .select({ groupId, body, sentAt })
      .from(chatMessages)
      .where(and(eq(chatMessages.userId, userId), isNotNull(body)))
      .orderBy(sentAt),
    readPositions: await db
      .select({ groupId: chatReads.groupId, position: chatReads.position })
      .from(memberships)
      .innerJoin(chatReads, isMembership(chatReads.groupId, chatReads.userId))
      .where(eq(memberships.userId, userId)),
  }),
};
