import { spawn } from 'node:child_process';
import { on, once } from 'node:events';
import { createInterface } from 'node:readline';
import { startDatabaseOutage } from '@hanekumi/test/api/databaseOutage';
import { lockTable } from '@hanekumi/test/api/lockTable';
import { useTestServer } from '@hanekumi/test/api/testServer';
import { waitForBlockedQuery } from '@hanekumi/test/api/waitForBlockedQuery';
import { API_PREFIX } from '@hanekumi/shared';

const server = useTestServer();

let child;
afterEach(() => child.kill('SIGKILL'));

/** Runs a production entry point on the test database. Returns a function that reads its log. */
function startEntryPoint(fileName) {
  const { DATABASE_URL, PUBLIC_URL, SIGNING_SECRET, SMTP_URL, MAIL_FROM, MEDIA_DIR } =
    server.dependencies.settings;
  child = spawn(process.execPath, ['--import', 'tsx', require.resolve(fileName)], {
    env: { DATABASE_URL, PUBLIC_URL, SIGNING_SECRET, SMTP_URL, MAIL_FROM, MEDIA_DIR, PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const lines = on(createInterface(child.stdout), 'line', { close: ['close'] });

  return async function waitForLogEntry(messagePattern) {
    const { done, value } = await lines.next();
    if (done) throw new Error(`${fileName} exited without logging ${messagePattern}`);
    const logEntry = JSON.parse(value[0]);
    return messagePattern.test(logEntry.message) ? logEntry : waitForLogEntry(messagePattern);
  };
}

test('on SIGTERM the server answers the request in flight, then exits with 0', async () => {
  const { token } = await server.addUser();
  const waitForLogEntry = startEntryPoint('./main.ts');
  const { address } = await waitForLogEntry(/Listening/);
  const unlockTable = await lockTable(server, 'sessions');
  const response = fetch(`http://127.0.0.1:${address.port}${API_PREFIX}/me`, {
    headers: { Authorization: `Bearer ${token}` },
  });
  await waitForBlockedQuery(server);

  const exit = once(child, 'exit');
  child.kill('SIGTERM');
  await waitForLogEntry(/Shutting down/);
  unlockTable();

  expect((await response).status).toBe(200);
  expect(await exit).toEqual([0, null]);
});

test('the worker runs new jobs after losing the database in the middle of one', async () => {
  const addJob = () => server.query("select graphile_worker.add_job('delete-expired-limits')");
  const unlockTable = await lockTable(server, 'rate_limits');
  await addJob();
  const waitForLogEntry = startEntryPoint('./worker.ts');
  await waitForBlockedQuery(server);

  const endOutage = await startDatabaseOutage(server);
  unlockTable();
  await waitForLogEntry(/outcome of a job was not saved/).finally(endOutage);
  await addJob();

  await expect(waitForLogEntry(/Completed task .*delete-expired-limits/)).resolves.toBeDefined();
});
