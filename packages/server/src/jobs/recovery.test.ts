import { useTestServer } from '@hanekumi/test/api/testServer';
import { addEvent } from '@hanekumi/test/api/addEvent';
import { unlockAbandonedJobs } from './recovery';

const server = useTestServer();

let member;
let stopStalledWorker;

/** Starts a worker that locks the job `taskName` and then hangs. Resolves to its stop function. */
function startStalledWorker(taskName) {
  return new Promise((resolve) => {
    const stall = () =>
      new Promise((finishTask) =>
        resolve(async () => {
          finishTask();
          await worker;
        }),
      );
    const worker = server.runJobs({ minutes: 10, concurrency: 1, taskList: { [taskName]: stall } });
  });
}

beforeEach(async () => {
  const owner = await server.addUser();
  member = await server.addUser();
  await addEvent(owner, await server.addGroup(owner, { members: [member] }));
  stopStalledWorker = await startStalledWorker('find-uncollected-notices');
});

afterEach(() => stopStalledWorker());

test('a mail is sent by another worker once the lock of its job has timed out', async () => {
  await unlockAbandonedJobs(server.db, 0);
  await server.runJobs();

  expect(server.mailsTo(member.email)).toHaveLength(1);
});

test('a job stays with its worker until its lock times out', async () => {
  await unlockAbandonedJobs(server.db, 3600);
  await server.runJobs();

  expect(server.mailsTo(member.email)).toEqual([]);
});
