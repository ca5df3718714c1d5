import { AppState } from 'react-native';
import { inBackground } from '../background';
import { onSyncMoment } from '../syncMoments';
import { scheduleBackgroundCollection } from './backgroundCollection';
import { collectFromFeed, registerWithFeed } from './feed';
import type { PushChannel } from './pushChannel';

const POLL_MS = 15_000;

/** Push without a vendor: the device asks our own server. */
export const feedPushChannel: PushChannel = {
  async register() {
    await registerWithFeed();
    await scheduleBackgroundCollection();
  },
  onMessage(listener) {
    const collect = (): void => {
      if (AppState.currentState !== 'background') inBackground(collectFromFeed(listener));
    };
    const timer = setInterval(collect, POLL_MS);
    const stopSyncing = onSyncMoment(collect);
    return () => {
      clearInterval(timer);
      stopSyncing();
    };
  },
};
