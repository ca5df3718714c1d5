import path from 'node:path';
import { deviceParts } from '@hanekumi/mobile/services/deviceParts';
import { handInParts } from '@hanekumi/mobile/services/parts';
import { storeSession } from '@hanekumi/mobile/services/session/storedSession';
import { startServices } from '@hanekumi/mobile/services/startServices';
import { useOverlays } from '@hanekumi/mobile/store/overlays';
import { useToasts } from '@hanekumi/mobile/store/toasts';
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, renderRouter, screen } from 'expo-router/testing-library';
import { createFakeApi } from '../fake-api/fakeApi';
import { createRecorders } from './testParts';

const ROUTES = path.join(__dirname, '../../packages/mobile/app');

let stopServices;
afterEach(() => act(async () => stopServices?.()));

function memoryTokenStore() {
  let token = null;
  return {
    read: async () => token,
    write: async (value) => void (token = value),
    clear: async () => void (token = null),
  };
}

/** Lets `ms` pass on the fake clock that screen tests run on. */
export const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

/** The whole app at `url` on an empty device, signed in as `fake.world.me`, against the fake API. */
export async function renderApp(url, { signedIn = true, arrange = undefined } = {}) {
  jest.useFakeTimers();
  const fake = createFakeApi();
  const recorders = createRecorders();
  const parts = {
    ...deviceParts,
    ...recorders,
    backend: fake.backend,
    tokenStore: memoryTokenStore(),
  };
  // Timers empty these stores, and the previous test's timers were discarded.
  useOverlays.setState(useOverlays.getInitialState());
  useToasts.setState(useToasts.getInitialState());
  await AsyncStorage.clear();
  NetInfo.setConnected(true);
  handInParts(parts);
  await arrange?.(fake, recorders);
  if (signedIn) await storeSession(fake.world.openSession(fake.world.me));

  async function launch(initialUrl) {
    stopServices = startServices(parts);
    renderRouter(ROUTES, { initialUrl });
    await wait(0);
  }
  await launch(url);

  return {
    fake,
    recorders,
    /** Airplane mode. `fake.offline` alone is a server that does not answer. */
    async setOffline(offline) {
      fake.offline = offline;
      await act(async () => NetInfo.setConnected(!offline));
    },
    /** Closes the app, and opens it again with what it had stored. */
    async restart(nextUrl = url) {
      screen.unmount();
      stopServices();
      await launch(nextUrl);
    },
  };
}
