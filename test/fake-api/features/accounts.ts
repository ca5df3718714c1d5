import { ApiError } from '@hanekumi/shared';

export const accountsFake = (world) => ({
  getHealth: () => ({ status: 'ok' }),
  getConfig: () => ({ mapTiles: null }),
  listSignInProviders: () => [],
  reportCrash: () => {},
  requestSignInCode: () => {
    world.mailedCode = String(100000 + Math.floor(Math.random() * 900000));
  },
  createSession: ({ body }) => {
    if (body.code !== world.mailedCode) throw new ApiError('code_wrong');
    const known = world.users.find(({ email }) => email === body.email);
    return world.openSession(known ?? world.addUser({ email: body.email, displayName: '' }));
  },
  deleteSession: ({ token }) => void world.sessions.delete(token),
  getAccount: ({ userId }) => world.user(userId),
  saveProfile: ({ userId, body }) => Object.assign(world.user(userId), body),
  saveLanguage: ({ userId, body }) => void Object.assign(world.user(userId), body),
});
