import { Platform } from 'react-native';
import { api } from '../api/api';
import type { PushListener } from './pushChannel';

let collecting: Promise<void> | undefined;

export function registerWithFeed(): Promise<void> {
  return api.registerForPush({ body: { platform: Platform.OS as 'ios' | 'android' | 'web' } });
}

async function collect(listener: PushListener): Promise<void> {
  const messages = await api.listPushMessages();
  if (messages.length === 0) return;
  for (const message of messages) await listener(message);
  await api.confirmPushMessages({ body: { ids: messages.map(({ id }) => id) } });
}

/** Hands over what the server holds for this device. Calls that overlap share one round. */
export function collectFromFeed(listener: PushListener): Promise<void> {
  collecting ??= collect(listener).finally(() => (collecting = undefined));
  return collecting;
}
