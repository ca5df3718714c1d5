import { execFile } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { consoleBrowser, operatorBrowser } from '@hanekumi/test/api/consoleBrowser';
import { useTestServer } from '@hanekumi/test/api/testServer';

const server = useTestServer();

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'hanekumi-admin-'));
afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

function runCli(args, env = {}) {
  const nodeArgs = ['--import', 'tsx', path.join(__dirname, 'admin.ts'), ...args];
  return promisify(execFile)(process.execPath, nodeArgs, { env });
}

const runCliWithDatabase = (args) =>
  runCli(args, { ...process.env, DATABASE_URL: server.dependencies.settings.DATABASE_URL });

async function writeVenueFile(row) {
  const filePath = path.join(temporaryDirectory, 'venues.csv');
  await writeFile(filePath, `名称,緯度,経度\n${row}\n`);
  return filePath;
}

test('grant-operator lets a new address sign in to the console', async () => {
  await runCliWithDatabase(['grant-operator', 'Desk@Example.com']);
  const { text } = await consoleBrowser(server).signIn('desk@example.com');
  expect(text).toContain('Sign out');
});

test('revoke-operator ends an open console session', async () => {
  const operator = await operatorBrowser(server);
  await runCliWithDatabase(['revoke-operator', operator.email]);
  expect((await operator.get('/admin/venues')).redirects).toEqual([`${server.url}/admin/sign-in`]);
});

test('import-venues --dry-run prints a JSON array with no settings', async () => {
  const filePath = await writeVenueFile('中央体育館,35.68,139.76');
  const { stdout } = await runCli(['import-venues', filePath, '--dry-run']);
  expect(JSON.parse(stdout)).toMatchObject([{ name: '中央体育館', lat: 35.68, lng: 139.76 }]);
});

test('import-venues saves the rows with --kind', async () => {
  const filePath = await writeVenueFile('シャトル堂,35.68,139.76');
  await runCliWithDatabase(['import-venues', filePath, '--kind', 'shop']);
  const venues = await server.query('select name, kind from venues');
  expect(venues).toEqual([{ name: 'シャトル堂', kind: 'shop' }]);
});

test('import-venues exits with 1 and the number of an invalid row', async () => {
  const filePath = await writeVenueFile('中央体育館,,139.76');
  await expect(runCli(['import-venues', filePath, '--dry-run'])).rejects.toMatchObject({
    code: 1,
    stdout: '',
    stderr: expect.stringContaining('Row 2: The column latitude'),
  });
});
