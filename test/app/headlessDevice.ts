import { randomUUID } from 'node:crypto';

/** AsyncStorage in memory. It rejects a write that would take it past `capacity` characters. */
function createStorage() {
  const entries = new Map();
  const storage = {
    capacity: Infinity,
    getSize: () => [...entries.values()].reduce((size, value) => size + value.length, 0),
    getItem: async (key) => entries.get(key) ?? null,
    getAllKeys: async () => [...entries.keys()],
    multiGet: async (keys) => keys.map((key) => [key, entries.get(key) ?? null]),
    removeItem: async (key) => void entries.delete(key),
    async setItem(key, value) {
      const growth = value.length - (entries.get(key)?.length ?? 0);
      if (growth > 0 && storage.getSize() + growth > storage.capacity) {
        throw new Error('database or disk is full (code 13 SQLITE_FULL)');
      }
      entries.set(key, value);
    },
  };
  return storage;
}

/** A fresh copy of the app's session, outbox and API modules, without screens or feature startups. */
function loadAppModules(storage) {
  jest.resetModules();
  jest.doMock('@react-native-async-storage/async-storage', () => storage);
  jest.doMock('react-native', () => ({ AppState: { addEventListener() {} } }));
  jest.doMock('expo-constants', () => ({}));
  jest.doMock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'en' }] }));
  jest.doMock('@hanekumi/mobile/services/connection', () => ({ recheckConnection() {} }));
  jest.doMock('@hanekumi/mobile/services/session/featureStartups', () => ({ featureStartups: [] }));
  return {
    ApiError: require('@hanekumi/shared').ApiError,
    ...require('@hanekumi/mobile/services/api/backend'),
    ...require('@hanekumi/mobile/services/api/httpBackend'),
    ...require('@hanekumi/mobile/services/errorText'),
    ...require('@hanekumi/mobile/services/outbox/outbox'),
    ...require('@hanekumi/mobile/services/parts'),
    ...require('@hanekumi/mobile/services/session/sessionLifecycle'),
    ...require('@hanekumi/mobile/store/outbox'),
    ...require('@hanekumi/mobile/store/session'),
  };
}

/** Runs the app's real outbox on Node. `createBackend(app)` returns the `Backend` that it calls. */
export async function startHeadlessDevice(
  createBackend,
  session = { token: randomUUID(), account: { id: randomUUID() } },
) {
  const storage = createStorage();
  const app = loadAppModules(storage);
  const tokenStore = { read: async () => null, write: async () => {}, clear: async () => {} };
  app.handInParts({ backend: createBackend(app), tokenStore });
  const stop = app.restoreSession();
  await app.signIn(session);
  return { app, storage, stop, listQueuedWrites: () => app.useOutbox.getState().writes };
}
