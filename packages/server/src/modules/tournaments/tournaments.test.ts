import { daysFromToday, playMatches, stageTournament } from '@hanekumi/dev/sample/stageTournament';
import { DEFAULT_SCORING_RULE, TOURNAMENT_PAGE_SIZE } from '@hanekumi/shared';
import { enterAs, entryRequest } from '@hanekumi/test/api/enterTournament';
import { useTestServer } from '@hanekumi/test/api/testServer';
import { discardDraw, makeDraw } from './draws.service';
import { addEntries, listEntries } from './entryList.service';
import { addDivision, createTournament, updateTournament } from './organising.service';
import { payEntry } from './payments.service';
import { entriesPrivacy } from './tournaments.privacy';

const paymentGateway = { pay: jest.fn() };
const server = useTestServer({ adapters: { paymentGateway } });

const stage = (staging?) => stageTournament(server.db, staging);
const refusal = (call) =>
  call.then(
    () => 'accepted',
    ({ code }) => code,
  );
const statuses = async (user) => (await user.api.listMyEntries()).map(({ status }) => status);

test('a search narrows by prefecture, event type, days and name, and pages without gaps', async () => {
  const { api } = await server.addUser();
  const add = (name, date, region, kinds) =>
    createTournament(server.db, { name, date, region, kinds });
  await add('Naha Ｃｕｐ', '2041-03-01', 'okinawa', ['singles', 'mixed']);
  await add('Naha 100%', '2041-04-01', 'okinawa', ['doubles']);
  for (let index = 0; index < TOURNAMENT_PAGE_SIZE; index++)
    await add('Nara', '2041-04-01', 'nara', []);
  const search = (query) => api.searchTournaments({ query: { from: '2041-01-01', ...query } });
  const names = async (query) => (await search(query)).map(({ name }) => name);

  expect(await names({ region: 'okinawa' })).toEqual(['Naha Ｃｕｐ', 'Naha 100%']);
  expect(await names({ kind: 'mixed' })).toEqual(['Naha Ｃｕｐ']);
  expect(await names({ to: '2041-03-31' })).toEqual(['Naha Ｃｕｐ']);
  expect(await names({ name: 'cup' })).toEqual(['Naha Ｃｕｐ']);
  expect(await names({ name: '%' })).toEqual(['Naha 100%']);
  const first = await search({});
  const second = await search({ from: first.at(-1).date, after: first.at(-1).id });
  expect(new Set([...first, ...second].map(({ id }) => id)).size).toBe(TOURNAMENT_PAGE_SIZE + 2);
});

describe('an entry', () => {
  test.each([
    ["on the deadline's day", { deadline: daysFromToday(0) }, 'accepted'],
    ['after the deadline', { deadline: daysFromToday(-1) }, 'entries_closed'],
    ['on the day of play', { date: daysFromToday(0) }, 'entries_closed'],
    [
      "that belongs on the organiser's page",
      { inAppEntry: false, entryUrl: 'https://example.com' },
      'entries_closed',
    ],
  ])('%s', async (_, staging, answer) => {
    expect(await refusal(enterAs(await server.addUser(), await stage(staging)))).toBe(answer);
  });

  test('is made once, whoever of the pair sends it and however often', async () => {
    const [aiko, yumi, staged] = await Promise.all([server.addUser(), server.addUser(), stage()]);
    const request = entryRequest(staged, { playerName: '佐藤 愛子', partnerName: '伊藤 由美' });
    await Promise.all([aiko.api.enterTournament(request), aiko.api.enterTournament(request)]);

    expect(await refusal(enterAs(aiko, staged))).toBe('already_entered');
    expect(
      await refusal(enterAs(yumi, staged, { playerName: '伊藤由美', partnerName: '佐藤愛子' })),
    ).toBe('already_entered');
    expect(await refusal(enterAs(yumi, staged, { partnerName: '' }))).toBe('partner_required');
    expect(await refusal(yumi.api.enterTournament(request))).toBe('forbidden');
    expect(await statuses(aiko)).toEqual(['submitted']);
  });

  test('never overfills a division, and frees its place when cancelled before the draw', async () => {
    const staged = await stage({ division: { capacity: 3 }, pairs: 2 });
    const users = await Promise.all([1, 2, 3, 4].map(() => server.addUser()));
    const answers = await Promise.all(users.map((user) => refusal(enterAs(user, staged))));
    expect([...answers].sort()).toEqual(['accepted', ...Array(3).fill('division_full')]);

    const user = users[answers.indexOf('accepted')];
    await user.api.cancelEntry({ params: { entryId: (await user.api.listMyEntries())[0].id } });
    const again = await enterAs(user, staged);
    await makeDraw(server.db, staged.divisionId, { type: 'knockout' });
    expect(await refusal(user.api.cancelEntry(again))).toBe('entry_final');
    expect(await statuses(user)).toEqual(['submitted', 'cancelled']);
  });

  test('goes with its account, unless it is in a draw', async () => {
    const [user, open, drawn] = await Promise.all([server.addUser(), stage(), stage({ pairs: 1 })]);
    await enterAs(user, open);
    await enterAs(user, drawn);
    await makeDraw(server.db, drawn.divisionId, { type: 'knockout' });
    await server.db.transaction((tx) => entriesPrivacy.beforeDeletion(tx, user.id));

    expect(await listEntries(server.db, open.tournamentId)).toHaveLength(0);
    expect(await listEntries(server.db, drawn.tournamentId)).toHaveLength(2);
  });
});

describe('a fee', () => {
  async function unpaidEntry(feeYen = 3000) {
    paymentGateway.pay.mockReset();
    const user = await server.addUser();
    return { user, entry: await enterAs(user, await stage({ feeYen })) };
  }

  test.each([
    ['paid', 'paid'],
    ['cancelled', 'submitted'],
    ['failed', 'submitted'],
  ])('that the gateway reports %s leaves the entry %s', async (outcome, status) => {
    const { user, entry } = await unpaidEntry();
    paymentGateway.pay.mockResolvedValue(outcome);
    expect(await user.api.payEntry(entry)).toEqual({ outcome });
    expect(paymentGateway.pay.mock.calls).toEqual([[entry.params.entryId]]);
    expect(await statuses(user)).toEqual([status]);
  });

  test('can be paid after the gateway broke down, and two taps charge it once', async () => {
    const { user, entry } = await unpaidEntry();
    const logged = jest.spyOn(server.dependencies.logger, 'error').mockImplementationOnce(() => {});
    paymentGateway.pay.mockRejectedValueOnce(new Error('Down')).mockResolvedValue('paid');
    expect(await user.api.payEntry(entry)).toEqual({ outcome: 'failed' });
    expect(logged).toHaveBeenCalled();

    await Promise.all([user.api.payEntry(entry), user.api.payEntry(entry)]);
    expect(paymentGateway.pay).toHaveBeenCalledTimes(2);
    expect(await statuses(user)).toEqual(['paid']);
  });

  test('is never charged for a free or cancelled entry', async () => {
    const [free, cancelled] = [await unpaidEntry(0), await unpaidEntry()];
    await cancelled.user.api.cancelEntry(cancelled.entry);
    for (const { user, entry } of [free, cancelled]) {
      expect(await refusal(user.api.payEntry(entry))).toBe('nothing_to_pay');
    }
    expect(paymentGateway.pay).not.toHaveBeenCalled();
  });

  test('cannot be declared paid by the app, or paid without a gateway', async () => {
    const { user, entry } = await unpaidEntry();
    const withoutGateway = { ...server.dependencies, paymentGateway: null };
    expect(await refusal(enterAs(user, await stage(), { status: 'paid' }))).toBe('invalid_input');
    expect(await refusal(payEntry(withoutGateway, user.id, entry.params.entryId))).toBe(
      'payment_unavailable',
    );
    expect(await statuses(user)).toEqual(['submitted']);
  });
});

test('a poll carries only the divisions that changed, and nothing until the draws are shown', async () => {
  const { api } = await server.addUser();
  const { tournamentId, divisionId, details } = await stage({ pairs: 4, live: false });
  const singlesId = await addDivision(server.db, tournamentId, {
    name: 'Singles',
    kind: 'singles',
    capacity: null,
    rule: DEFAULT_SCORING_RULE,
  });
  await addEntries(
    server.db,
    singlesId,
    ['Ann', 'Bo'].map((playerName) => ({ playerName, partnerName: '', club: '' })),
  );
  for (const id of [divisionId, singlesId]) await makeDraw(server.db, id, { type: 'knockout' });
  let since;
  async function poll() {
    const { revision, news } = await api.pollLiveDraws({
      params: { tournamentId },
      query: { since },
    });
    since = revision;
    return news && [news.divisionIds.length, ...news.changed.map(({ name }) => name)];
  }

  expect(await poll()).toEqual([0]);
  await updateTournament(server.db, tournamentId, { ...details, live: true });
  expect(await poll()).toEqual([2, 'Open doubles', 'Singles']);

  const queries = jest.spyOn(server.db.$client, 'query');
  expect(await poll()).toBeNull();
  expect(queries.mock.calls.slice(1).map(([{ name }]) => name)).toEqual(['live_revision']);
  queries.mockRestore();

  await playMatches(server.db, tournamentId, 1);
  expect(await poll()).toEqual([2, 'Open doubles']);
  await discardDraw(server.db, singlesId);
  expect(await poll()).toEqual([1]);
});
