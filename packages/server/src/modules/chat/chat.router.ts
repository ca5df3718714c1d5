import type { chatEndpoints } from '@hanekumi/shared';
import type { Router } from '../../http/router';
import { deleteMessage, dismissReport, reportMessage, sendMessage } from './messages.service';
import { listMessages, listReportedMessages, pollChat } from './reading.service';
import { listUnreadChats, markChatRead } from './unread.service';

export const chatRouter: Router<typeof chatEndpoints> = {
  listMessages: ({ db }, { userId, params, query }) =>
    listMessages(db, userId, params.groupId, query.before),
  pollChat: ({ db }, { userId, params, query }) =>
    pollChat(db, userId, params.groupId, query.after),
  sendMessage: ({ db }, { userId, params, body }) => sendMessage(db, userId, params, body.body),
  deleteMessage: ({ db }, { userId, params }) => deleteMessage(db, userId, params),
  markChatRead: ({ db }, { userId, params, body }) =>
    markChatRead(db, userId, params.groupId, body.position),
  listUnreadChats: ({ db }, { userId }) => listUnreadChats(db, userId),
  reportMessage: ({ db }, { userId, params }) => reportMessage(db, userId, params),
  listReportedMessages: ({ db }, { userId, params }) =>
    listReportedMessages(db, userId, params.groupId),
  dismissReport: ({ db }, { userId, params }) => dismissReport(db, userId, params),
};
