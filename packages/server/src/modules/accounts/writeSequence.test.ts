import { addEvent } from '@hanekumi/test/api/addEvent';
import { examples } from '@hanekumi/test/api/examples';
import { lockTable } from '@hanekumi/test/api/lockTable';
import { aCost, saveRequest } from '@hanekumi/test/api/recordBuilders';
import { useTestServer } from '@hanekumi/test/api/testServer';
import { rightfulCaller, twoClubs } from '@hanekumi/test/api/twoClubs';
import { waitForBlockedQuery } from '@hanekumi/test/api/waitForBlockedQuery';
import { contract } from '@hanekumi/shared';
import { openSession } from './sessions.service';

const server = useTestServer();

const cost = aCost();
const saveMemo = ({ api }, memo, writeSequence) =>
  api.saveRecord({ ...saveRequest({ ...cost, memo }), writeSequence });
const getMemo = async ({ api }) =>
  (await api.listRecordChanges({ query: {} })).changes[0].record.memo;

const queuedEndpoints = Object.entries(contract).filter(([, { queued }]) => queued);

test.each(queuedEndpoints)('%s refuses a number that was already used', async (name, endpoint) => {
  const world = await twoClubs(server);
  const { api } = rightfulCaller(world, endpoint);
  const request = { ...(await examples[name](world)), writeSequence: 0 };
  await api[name](request);

  await expect(api[name](request)).rejects.toMatchObject({
    code: 'out_of_sequence',
    details: { expectedSequence: 1 },
  });
});

test('a delayed request does not overwrite a later edit', async () => {
  const user = await server.addUser();
  await saveMemo(user, 'first', 0);
  await saveMemo(user, 'second', 1);

  await expect(saveMemo(user, 'first', 0)).rejects.toThrow();
  expect(await getMemo(user)).toBe('second');
});

test("a delayed answer does not overwrite an admin's later correction", async () => {
  const { admin, member, group } = await twoClubs(server);
  const params = { eventId: (await addEvent(admin, group)).id };
  const request = { params, body: { answer: 'yes' }, writeSequence: 0 };
  await member.api.answerEvent(request);
  await admin.api.answerEventFor({
    params: { ...params, personId: member.id },
    body: { answer: 'no' },
  });

  await expect(member.api.answerEvent(request)).rejects.toThrow();
  expect((await member.api.getEvent({ params })).answers).toMatchObject([{ answer: 'no' }]);
});

test('a write waits for an earlier one that has stalled on the server', async () => {
  const user = await server.addUser();
  const unlockTable = await lockTable(server, 'costs');
  const stalledWrite = saveMemo(user, 'stalled', 0);
  await waitForBlockedQuery(server);

  const body = { displayName: 'Aiko', gender: 'f', level: 3 };
  const laterWrite = user.api.saveProfile({ body, writeSequence: 0 }).catch((error) => error);
  await waitForBlockedQuery(server, 2);
  unlockTable();
  await stalledWrite;

  expect(await laterWrite).toMatchObject({ details: { expectedSequence: 1 } });
});

test('a refused write does not use up its number', async () => {
  const user = await server.addUser();
  const request = { params: { eventId: cost.id }, body: { answer: 'yes' }, writeSequence: 0 };
  await expect(user.api.answerEvent(request)).rejects.toMatchObject({ code: 'not_found' });

  await saveMemo(user, 'saved', 0);
  expect(await getMemo(user)).toBe('saved');
});

test('each device of an account has its own sequence', async () => {
  const phone = await server.addUser();
  const tablet = { api: server.apiAs((await openSession(server.db, phone)).token) };
  await saveMemo(phone, 'from the phone', 0);

  await saveMemo(tablet, 'from the tablet', 0);
  expect(await getMemo(phone)).toBe('from the tablet');
});

test.each(['', '-1', '1.5', '2147483648'])('the number "%s" is refused by name', async (value) => {
  await expect(saveMemo(await server.addUser(), 'memo', value)).rejects.toMatchObject({
    fields: { 'Write-Sequence': expect.any(String) },
  });
});
