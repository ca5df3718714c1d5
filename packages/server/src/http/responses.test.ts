import { rawCall } from '@hanekumi/test/api/rawCall';
import { aMatch, saveRecords } from '@hanekumi/test/api/recordBuilders';
import { useTestServer } from '@hanekumi/test/api/testServer';
import { contract } from '@hanekumi/shared';

const server = useTestServer();

async function listLongRecords(recordCount) {
  const user = await server.addUser();
  const records = Array.from({ length: recordCount }, () => aMatch({ notes: '羽'.repeat(1000) }));
  await saveRecords(user, ...records);
  return rawCall(server, contract.listRecordChanges, {}, user.token);
}

test('an API response may be neither cached nor sniffed', async () => {
  const { headers } = await listLongRecords(0);

  expect(headers).toMatchObject({
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
  });
});

test('a response under 16 KiB is not compressed', async () => {
  expect((await listLongRecords(1)).headers).not.toHaveProperty('content-encoding');
});

test('a response over 16 KiB is compressed', async () => {
  const { headers, body } = await listLongRecords(6);

  expect(headers['content-encoding']).toBe('gzip');
  expect(body.changes).toHaveLength(6);
});
