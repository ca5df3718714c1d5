import { addResults } from '@hanekumi/test/api/addResults';
import { addVenue } from '@hanekumi/test/api/addVenue';
import { operatorBrowser } from '@hanekumi/test/api/consoleBrowser';
import { useTestServer } from '@hanekumi/test/api/testServer';
import { seniorResultFile } from '../results/resultFile';

const server = useTestServer();

const POINTS_FORM = { top1: '１，０００', top2: 800, top4: 600, top8: 400, top16: 200, top32: 100 };

let api;
let operator;
beforeAll(async () => {
  ({ api } = await server.addUser());
  operator = await operatorBrowser(server);
});
beforeEach(() => server.query('delete from results; delete from senior_points'));

const addSeniorResults = (lines) => addResults(server, lines, seniorResultFile);

async function listRanks() {
  const query = { season: 2026, ageBracket: 45, discipline: 'ms' };
  const ranks = await api.listSeniorRanks({ query });
  return ranks.map(({ rank, playerName, points }) => [rank, playerName, points]);
}

test('a ranking counts only its own season, bracket and discipline', async () => {
  await addSeniorResults([
    'Autumn,2026-11-21,45MS,1,Sato',
    'Spring,2027-03-31,45MS,2,Sato',
    'Next season,2027-04-01,45MS,1,Sato',
    'Autumn,2026-11-21,50MS,1,Sato',
    'Autumn,2026-11-21,45MD,1,Sato / Ito',
  ]);
  expect(await listRanks()).toEqual([[1, 'Sato', 720 + 612]]);
});

test('ordinary results earn no points', async () => {
  await addResults(server, ['City Open,2026-11-21,45MS,1,Sato']);
  expect(await listRanks()).toEqual([]);
});

test('a second import adds no points', async () => {
  await addSeniorResults(['Autumn,2026-11-21,45MS,1,Sato']);
  await addSeniorResults(['Autumn,2026-11-21,45MS,1,Sato']);
  expect(await listRanks()).toEqual([[1, 'Sato', 720]]);
});

test('a second import that spells the division differently adds no player', async () => {
  await addSeniorResults(['Autumn,2026-11-21,45MS,1,Sato']);
  await addSeniorResults(['Autumn,2026-11-21,45歳以上男子シングルス,1,Sato']);
  expect(await listRanks()).toEqual([[1, 'Sato', 720]]);
});

test('an edited points table applies to existing results', async () => {
  await addSeniorResults(['Autumn,2026-11-21,45MS,1,Sato']);
  await operator.post('/admin/ranking/points', POINTS_FORM);
  expect(await listRanks()).toEqual([[1, 'Sato', 1000]]);
});

test('a points table that gives a lower placing more is rejected', async () => {
  const { text } = await operator.post('/admin/ranking/points', { ...POINTS_FORM, top8: 601 });
  expect(text).toContain('cannot be more than a better placing');
  const { points: table } = await api.getSeniorOverview();
  expect(table.map(({ points }) => points)).toEqual([720, 612, 504, 396, 288, 180]);
});

test('the overview has the finals that the operator saved last', async () => {
  const venue = await addVenue(server);
  const finals = { name: 'Finals', date: '2027-03-06', guidelines: 'Top 8 only' };
  await operator.post('/admin/ranking', { name: 'Draft', date: '2027-03-01' });
  await operator.post('/admin/ranking', { ...finals, venueId: venue.id });
  expect(await api.getSeniorOverview()).toMatchObject({
    finals: { ...finals, venue: { name: venue.name } },
  });
});

test('the overview has no finals after they are deleted', async () => {
  await operator.post('/admin/ranking', { name: 'Finals', date: '2027-03-06' });
  await operator.post('/admin/ranking/delete');
  expect((await api.getSeniorOverview()).finals).toBeNull();
});
