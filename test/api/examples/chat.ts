import { randomUUID } from 'node:crypto';

const ofGroup = ({ group }) => ({ params: { groupId: group.id } });

const newMessage = ({ group }) => ({
  params: { groupId: group.id, messageId: randomUUID() },
  body: { body: 'See you at seven' },
});

async function ofMessage(world) {
  const request = newMessage(world);
  await world.member.api.sendMessage(request);
  return { params: request.params };
}

export const chatExamples = {
  listMessages: (world) => ({ ...ofGroup(world), query: { before: 10 } }),
  pollChat: (world) => ({ ...ofGroup(world), query: { after: 0 } }),
  sendMessage: newMessage,
  deleteMessage: ofMessage,
  markChatRead: (world) => ({ ...ofGroup(world), body: { position: 0 } }),
  listUnreadChats: () => ({}),
  reportMessage: ofMessage,
  listReportedMessages: ofGroup,
  dismissReport: ofMessage,
};
