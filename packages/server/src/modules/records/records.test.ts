import { MAX_RECORDS_PER_USER } from '@hanekumi/shared';
import {
  aCost,
  aMatch,
  aRacket,
  aRestring,
  deleteRequest,
  saveRecords,
  saveRequest,
} from '@hanekumi/test/api/recordBuilders';
import { useTestServer } from '@hanekumi/test/api/testServer';
import { saveRecord } from './records.service';

const server = useTestServer();

const pull = async ({ api }, after = 0) =>
  (await api.listRecordChanges({ query: { after } })).changes;
const held = async (user) => (await pull(user)).flatMap(({ record }) => record ?? []);

test('each type reads back as saved, once, however often it is sent', async () => {
  const user = await server.addUser();
  const racket = aRacket();
  const records = [racket, aRestring({ racketId: racket.id, costYen: 0 }), aMatch(), aCost()];
  await saveRecords(user, ...records, ...records);
  expect(await held(user)).toEqual(records);
});

test('a pull brings only what changed after its cursor, deletions included', async () => {
  const user = await server.addUser();
  const [kept, edited, deleted] = [aCost(), aCost(), aCost()];
  await saveRecords(user, kept, edited, deleted);
  const cursor = (await pull(user)).at(-1).version;

  await saveRecords(user, { ...edited, amountYen: 5 });
  await user.api.deleteRecord(deleteRequest(deleted));
  expect(await pull(user, cursor)).toMatchObject([
    { id: edited.id, record: { amountYen: 5 } },
    { id: deleted.id, record: null },
  ]);
});

test('a deletion outlasts a late edit, and an undo outlasts a repeated deletion', async () => {
  const user = await server.addUser();
  const match = aMatch();
  await saveRecords(user, match);
  await user.api.deleteRecord(deleteRequest(match));

  const lateEdit = await user.api.saveRecord(saveRequest({ ...match, notes: 'From the tablet' }));
  expect(lateEdit.record).toBeNull();
  expect(await server.query('select * from matches where user_id = $1', [user.id])).toEqual([]);

  await saveRecords(user, { ...match, generation: 1 });
  await user.api.deleteRecord(deleteRequest(match));
  expect(await held(user)).toEqual([{ ...match, generation: 1 }]);
});

test("a restring's cost is created, changed and removed with it", async () => {
  const user = await server.addUser();
  const restring = aRestring({ racketId: aRacket().id, date: '2026-03-01', costYen: 2400 });
  const costs = () =>
    server.query(
      `select category, amount_yen, c.date::text, r.id as restring from costs c
       left join restrings r on r.cost_id = c.id where c.user_id = $1`,
      [user.id],
    );

  await saveRecords(user, restring, { ...restring, date: '2026-04-01', costYen: 2600 });
  expect(await costs()).toEqual([
    { category: 'string', amount_yen: 2600, date: '2026-04-01', restring: restring.id },
  ]);
  await expect(saveRecords(user, aCost({ id: restring.id }))).rejects.toMatchObject({
    fields: { type: 'This record is a restring' },
  });

  await saveRecords(user, { ...restring, costYen: null });
  expect(await costs()).toEqual([]);

  await saveRecords(user, restring);
  await user.api.deleteRecord(deleteRequest(restring));
  expect(await costs()).toEqual([]);
});

test("using another person's id neither shows nor changes their record", async () => {
  const [owner, other] = [await server.addUser(), await server.addUser()];
  const cost = aCost({ generation: 3 });
  await saveRecords(owner, cost);

  expect((await other.api.deleteRecord(deleteRequest(aCost({ id: cost.id })))).record).toBeNull();
  await saveRecords(other, { ...cost, amountYen: 1 });
  expect(await held(owner)).toEqual([cost]);
});

test('a later write waits for an earlier one to commit, so no cursor can pass it', async () => {
  const user = await server.addUser();
  const [slow, quick] = [aCost(), aCost()];
  const waiting = () =>
    server.query(
      "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
    );

  let quickWrite;
  await server.db.transaction(async (tx) => {
    await saveRecord(tx, user.id, slow.id, slow);
    quickWrite = saveRecords(user, quick);
    do expect(await pull(user)).toEqual([]);
    while ((await waiting()).length === 0);
  });
  await quickWrite;
  expect(await held(user)).toEqual([slow, quick]);
});

test('a full account is paged, and can edit and delete but not add', async () => {
  const user = await server.addUser();
  const cost = aCost();
  await saveRecords(user, cost);
  await server.query(
    `with counted as (update record_clocks set writes = $2 where user_id = $1)
     insert into record_states (user_id, id, type, generation, version)
     select $1, gen_random_uuid(), 'cost', 0, n from generate_series(2, $2) n`,
    [user.id, MAX_RECORDS_PER_USER],
  );

  const page = await user.api.listRecordChanges({ query: { after: 0 } });
  expect([page.changes.length, page.hasMore]).toEqual([1000, true]);
  await expect(saveRecords(user, aCost())).rejects.toMatchObject({ code: 'too_many_records' });
  await saveRecords(user, { ...cost, amountYen: 1 });
  await user.api.deleteRecord(deleteRequest(cost));
  await saveRecords(user, aCost());
});
