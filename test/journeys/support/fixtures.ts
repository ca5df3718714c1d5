import { test as base, expect } from '@playwright/test';
import { startTestServer } from '../../api/testServer';
import { WEB_DIR } from './buildWebApp';

export { expect };

// The browser's own note on a request that was refused or cut off, which journeys cause on purpose.
const FAILED_REQUEST = /^Failed to load resource/;

function storedSession({ token, api: _, ...account }) {
  return [
    { name: 'session-token', value: token },
    { name: 'v1/account', value: JSON.stringify(account) },
  ];
}

function watchForProblems(context, problems) {
  context.on('weberror', (error) => problems.push(error.error().stack));
  context.on('console', (message) => {
    const serious = ['error', 'warning'].includes(message.type());
    if (serious && !FAILED_REQUEST.test(message.text())) problems.push(message.text());
  });
  context.on('request', (request) => {
    const { protocol, hostname } = new URL(request.url());
    if (protocol.startsWith('http') && hostname !== '127.0.0.1') problems.push(request.url());
  });
}

export const test = base.extend({
  server: [
    async ({ browserName: _ }, use) => {
      const server = await startTestServer({ settings: { WEB_DIR } });
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  /** Opens the app on a phone of its own, signed in as `user` if there is one. */
  openApp: async ({ browser, server }, use) => {
    const contexts = [];
    const problems = [];
    await use(async (user, path = '/', { language = 'en', theme = 'light', ...options } = {}) => {
      const { baseURL = server.url } = options;
      const context = await browser.newContext({
        baseURL,
        locale: language === 'ja' ? 'ja-JP' : 'en-US',
        colorScheme: theme,
        storageState: {
          cookies: [],
          origins: [{ origin: baseURL, localStorage: user ? storedSession(user) : [] }],
        },
        ...options,
      });
      contexts.push(context);
      watchForProblems(context, problems);
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(problems).toEqual([]);
  },
});
