import { randomUUID } from 'node:crypto';
import { NetworkError } from '@hanekumi/mobile/services/api/backend';
import { ApiError, contract, REQUEST_PARTS } from '@hanekumi/shared';
import { features } from './features';

function createWorld() {
  const world = {
    users: [],
    sessions: new Map(),
    me: undefined,
    user: (userId) => world.users.find(({ id }) => id === userId),
    addUser(profile = {}) {
      const id = randomUUID();
      const blank = { gender: 'f', level: 3, birthYear: null, region: null, resultName: '' };
      const user = {
        id,
        email: `${id}@example.com`,
        displayName: 'Player',
        language: 'en',
        ...blank,
        ...profile,
      };
      world.users.push(user);
      return user;
    },
    openSession(account) {
      const token = randomUUID();
      world.sessions.set(token, account.id);
      return { token, account };
    },
  };
  world.me = world.addUser({ displayName: 'Aiko' });
  return world;
}

/** The API in memory. Like the server, it holds requests and responses to the contract. */
export function createFakeApi() {
  const world = createWorld();
  const fake = {
    world,
    handlers: Object.assign({}, ...features.map((feature) => feature(world))),
    /** Every call that arrived, as `{ name, request }`. */
    calls: [],
    delayMs: 0,
    offline: false,
    /** Endpoint name → the error code that it answers with. */
    refusals: {},

    async backend(name, request, token) {
      if (fake.delayMs) await new Promise((resolve) => setTimeout(resolve, fake.delayMs));
      if (fake.offline) throw new NetworkError('unreachable');
      fake.calls.push({ name, request });

      const endpoint = contract[name];
      const call = { token, userId: world.sessions.get(token) };
      if (endpoint.access !== 'public' && !call.userId) throw new ApiError('unauthorized');
      if (fake.refusals[name]) throw new ApiError(fake.refusals[name]);
      if (!fake.handlers[name]) throw new Error(`The fake API has no ${name}`);
      for (const part of REQUEST_PARTS) call[part] = endpoint[part]?.parse(request[part] ?? {});
      const response = await fake.handlers[name](call);
      return endpoint.response?.parse(response);
    },
  };
  return fake;
}
