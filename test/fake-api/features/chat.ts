import { randomUUID } from 'node:crypto';

export const chatFake = (world) => {
  world.messages = [];
  world.say = (groupId, author, body, id = randomUUID()) => {
    const position = world.messages.length + 1;
    const sentAt = new Date().toISOString();
    world.messages.unshift({
      id,
      groupId,
      author,
      body,
      position,
      revision: position,
      reported: false,
      sentAt,
    });
    return world.messages[0];
  };

  const page = ({ params, query: { after = 0 } }) => ({
    messages: world.messages.filter(
      ({ groupId, revision }) => groupId === params.groupId && revision > after,
    ),
    cursor: world.messages.length,
    hasMore: false,
  });

  return {
    listMessages: page,
    pollChat: page,
    sendMessage: ({ userId, params, body }) =>
      world.messages.find(({ id }) => id === params.messageId) ??
      world.say(params.groupId, world.user(userId), body.body, params.messageId),
    markChatRead: () => {},
    listUnreadChats: () => [],
    listReportedMessages: () => [],
  };
};
