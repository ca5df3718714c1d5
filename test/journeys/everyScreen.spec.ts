import { startTestServer } from '../api/testServer';
import { WEB_DIR } from './support/buildWebApp';
import { openConsole } from './support/console';
import { expect, test } from './support/fixtures';
import { findPageProblems } from './support/pageProblems';
import { loadSamplePaths } from './support/samplePaths';

const NARROW_VIEWPORT = { width: 360, height: 800 };

test.describe.configure({ mode: 'default', timeout: 480_000 });

// A server of its own, because the sample's tournaments and venues would show in other journeys.
let server;
let sample;
test.beforeAll(async () => {
  server = await startTestServer({ settings: { WEB_DIR } });
  sample = await loadSamplePaths(server);
});
test.afterAll(() => server.stop());

async function collectProblems(page, paths) {
  const problems = [];
  for (const path of paths) {
    await page.goto(path, { waitUntil: 'networkidle' });
    // After a redirect, such as to sign-in, the checks would pass on another page.
    await expect.soft(page).toHaveURL(path, { timeout: 500 });
    problems.push(...(await findPageProblems(page)));
  }
  return problems;
}

test('every app screen is accessible and translated, and fits a narrow phone', async ({
  openApp,
}) => {
  const options = { baseURL: server.url, viewport: NARROW_VIEWPORT, language: 'ja', theme: 'dark' };
  const page = await openApp(sample.organiser, '/', options);

  expect(await collectProblems(page, sample.appPaths)).toEqual([]);
});

test('the console is accessible and translated, and fits a narrow phone', async ({ openApp }) => {
  const options = { baseURL: server.url, viewport: NARROW_VIEWPORT };
  const page = await openConsole({ server, openApp }, options);

  expect(await collectProblems(page, [...sample.consolePaths, '/privacy'])).toEqual([]);
});
