import { setTimeout } from 'node:timers/promises';
import { newVideo, quotaUsed } from '@hanekumi/test/api/addVideo';
import { startDatabaseOutage } from '@hanekumi/test/api/databaseOutage';
import { lockTable } from '@hanekumi/test/api/lockTable';
import { rawCall } from '@hanekumi/test/api/rawCall';
import { aCost, saveRequest } from '@hanekumi/test/api/recordBuilders';
import { useTestServer } from '@hanekumi/test/api/testServer';
import { waitForBlockedQuery } from '@hanekumi/test/api/waitForBlockedQuery';
import { contract } from '@hanekumi/shared';
import winston from 'winston';

const server = useTestServer({ adapters: { logger: winston.createLogger({ silent: true }) } });

let user;
beforeEach(async () => (user = await server.addUser()));
afterEach(() => jest.restoreAllMocks());

describe('during a database outage', () => {
  let endOutage;
  afterEach(() => endOutage());

  test('the health check responds with 503', async () => {
    endOutage = await startDatabaseOutage(server);
    await expect(user.api.getHealth()).rejects.toMatchObject({ status: 503 });
  });

  test('a write responds with 503, and not with a refusal of its token', async () => {
    endOutage = await startDatabaseOutage(server);
    await expect(user.api.saveRecord(saveRequest(aCost()))).rejects.toMatchObject({ status: 503 });
  });

  test('a rate-limited public endpoint responds with 503', async () => {
    endOutage = await startDatabaseOutage(server);
    const response = server.apiAs().requestSignInCode({ body: { email: user.email } });
    await expect(response).rejects.toMatchObject({ status: 503 });
  });

  test('a write that was inside its transaction responds with 503', async () => {
    const unlockTable = await lockTable(server, 'costs');
    const outcome = user.api.saveRecord(saveRequest(aCost())).catch((error) => error);
    await waitForBlockedQuery(server);

    endOutage = await startDatabaseOutage(server);

    expect(await outcome).toMatchObject({ status: 503 });
    unlockTable();
  });
});

test('a write that failed during a database outage succeeds after it', async () => {
  const request = saveRequest(aCost());
  const endOutage = await startDatabaseOutage(server);
  await expect(user.api.saveRecord(request)).rejects.toThrow();
  await endOutage();

  await expect(user.api.saveRecord(request)).resolves.toMatchObject({ record: request.body });
});

test('a write that its client abandoned while it waited is not applied', async () => {
  const unlockTable = await lockTable(server, 'sessions');
  const call = rawCall(server, contract.saveLanguage, { body: { language: 'ja' } }, user.token);
  call.end(() => {});
  await waitForBlockedQuery(server);

  call.abort();
  await user.api.getHealth();
  unlockTable();
  await setTimeout(200);

  expect(await user.api.getAccount()).toMatchObject({ language: 'en' });
});

describe('with a full media directory', () => {
  const createVideoJob = () => user.api.createVideoJob({ body: newVideo({ sizeBytes: 1000 }) });

  test('a video larger than the free space is refused before its upload', async () => {
    jest.spyOn(server.dependencies.mediaStore, 'getFreeBytes').mockResolvedValue(999);

    await expect(createVideoJob()).rejects.toMatchObject({ code: 'storage_full' });
    expect(await quotaUsed(user)).toBe(0);
  });

  test('ENOSPC while opening an upload is reported as full storage', async () => {
    const error = Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
    jest.spyOn(server.dependencies.mediaStore, 'openUpload').mockRejectedValue(error);

    await expect(createVideoJob()).rejects.toMatchObject({ code: 'storage_full' });
    expect(await quotaUsed(user)).toBe(0);
  });
});
