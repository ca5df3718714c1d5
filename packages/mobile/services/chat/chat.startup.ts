import { onWriteSent } from '../outbox/outbox';
import type { Startup } from '../session/startup';
import { addToThread } from './thread';

export const chatStartup: Startup = () =>
  onWriteSent('sendMessage', (message, { params }) =>
    addToThread(params.groupId, { messages: [message] }),
  );
