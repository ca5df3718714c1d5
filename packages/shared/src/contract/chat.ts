import { z } from 'zod';
import { endpoint } from '../api/endpoint';
import { idSchema, requiredTextSchema } from '../api/fields';
import { groupParamsSchema } from './groups';

export const MAX_MESSAGE_LENGTH = 1000;
export const CHAT_PAGE_SIZE = 50;

export const messageBodySchema = requiredTextSchema(MAX_MESSAGE_LENGTH);

const MAX_REVISION = 2 ** 31 - 1;
const revisionSchema = z.coerce.number<number>().int().min(0).max(MAX_REVISION);

const chatMessageSchema = z.object({
  id: z.string(),
  /** The chat's revision when the message was sent, which orders the chat. */
  position: z.int(),
  /** The chat's revision when the message last changed. */
  revision: z.int(),
  /** Null once the author has deleted their account. */
  author: z.object({ id: z.string(), displayName: z.string() }).nullable(),
  /** Null once the message is deleted. */
  body: z.string().nullable(),
  /** Always false for a reader who is not an admin. */
  reported: z.boolean(),
  sentAt: z.string(),
});
export type ChatMessage = z.infer<typeof chatMessageSchema>;

/** `cursor` is the revision to poll from next. */
const chatPageSchema = z.object({
  messages: z.array(chatMessageSchema),
  cursor: z.int(),
  hasMore: z.boolean(),
});
export type ChatPage = z.infer<typeof chatPageSchema>;

const messageParamsSchema = groupParamsSchema.extend({ messageId: idSchema });
export type ChatMessageKey = z.infer<typeof messageParamsSchema>;

export const chatEndpoints = {
  listMessages: endpoint({
    method: 'GET',
    path: '/groups/:groupId/messages',
    access: 'member',
    params: groupParamsSchema,
    query: z.strictObject({ before: revisionSchema.default(MAX_REVISION) }),
    response: chatPageSchema,
  }),
  pollChat: endpoint({
    method: 'GET',
    path: '/groups/:groupId/chat/changes',
    access: 'member',
    params: groupParamsSchema,
    query: z.strictObject({ after: revisionSchema }),
    response: chatPageSchema,
  }),
  sendMessage: endpoint({
    method: 'PUT',
    path: '/groups/:groupId/messages/:messageId',
    access: 'member',
    params: messageParamsSchema,
    body: z.strictObject({ body: messageBodySchema }),
    response: chatMessageSchema,
    limit: { calls: 120, seconds: 60 },
    queued: true,
  }),
  deleteMessage: endpoint({
    method: 'DELETE',
    path: '/groups/:groupId/messages/:messageId',
    access: 'member',
    params: messageParamsSchema,
  }),
  markChatRead: endpoint({
    method: 'PUT',
    path: '/groups/:groupId/chat/read',
    access: 'member',
    params: groupParamsSchema,
    body: z.strictObject({ position: z.int().min(0).max(MAX_REVISION) }),
  }),
  listUnreadChats: endpoint({
    method: 'GET',
    path: '/me/unread-chats',
    access: 'user',
    response: z.array(z.object({ groupId: idSchema, count: z.int() })),
  }),
  reportMessage: endpoint({
    method: 'PUT',
    path: '/groups/:groupId/reports/:messageId',
    access: 'member',
    params: messageParamsSchema,
    limit: { calls: 60, seconds: 3600 },
  }),
  listReportedMessages: endpoint({
    method: 'GET',
    path: '/groups/:groupId/reports',
    access: 'admin',
    params: groupParamsSchema,
    response: z.array(chatMessageSchema),
  }),
  dismissReport: endpoint({
    method: 'DELETE',
    path: '/groups/:groupId/reports/:messageId',
    access: 'admin',
    params: messageParamsSchema,
  }),
};
