import { stageTournament } from '@hanekumi/dev/sample/stageTournament';
import { addResults } from '@hanekumi/test/api/addResults';
import { useTestServer } from '@hanekumi/test/api/testServer';
import { seniorResultFile } from './resultFile';
import { deleteImportedResults, replacePublishedResults } from './results.service';

const server = useTestServer();
beforeEach(() => server.query('delete from results'));

const importResult = (names, { placing = '優勝', club = '' } = {}) =>
  addResults(server, [`City Open,2026-05-10,Doubles,${placing},${names},${club}`]);

async function answerFirstMatch({ api }, confirmed) {
  const [result] = await api.listMyResults();
  await api.answerResultMatch({ params: { resultId: result.id }, body: { confirmed } });
  return result;
}

const renameUser = ({ api, gender, level }, displayName) =>
  api.saveProfile({ body: { displayName, gender, level } });

test.each([
  ['山田太郎', '山田　太郎'],
  ['ヤマダ タロウ', 'ﾔﾏﾀﾞ ﾀﾛｳ'],
  ['Ken Sato', 'ＫＥＮ　ＳＡＴＯ'],
  ['高橋 健', '髙橋 健'],
  ['山﨑 健', '山崎 健'],
  ['渡邉 健', '渡邊 健'],
])('%s gets an unconfirmed match for %s', async (displayName, importedName) => {
  const { api } = await server.addUser({ displayName });
  await importResult(importedName);
  expect(await api.listMyResults()).toMatchObject([
    { tournamentName: 'City Open', confirmed: null },
  ]);
});

test('part of a name is not a match', async () => {
  const { api } = await server.addUser({ displayName: '山田 太' });
  await importResult('山田 太郎');
  expect(await api.listMyResults()).toEqual([]);
});

test('resultName matches when displayName is a nickname', async () => {
  const { api } = await server.addUser({ displayName: 'やまちゃん', resultName: '山田 太郎' });
  await importResult('山田 太郎');
  expect(await api.listMyResults()).toHaveLength(1);
});

test('each player of a pair answers separately', async () => {
  const first = await server.addUser({ displayName: '山田 太郎' });
  const second = await server.addUser({ displayName: '鈴木 一郎' });
  await importResult('山田 太郎・鈴木 一郎');
  await answerFirstMatch(first, true);
  expect([
    ...(await first.api.listMyResults()),
    ...(await second.api.listMyResults()),
  ]).toMatchObject([
    { partners: ['鈴木 一郎'], confirmed: true },
    { partners: ['山田 太郎'], confirmed: null },
  ]);
});

test('a user who signs up after the import gets the match', async () => {
  await importResult('山田 太郎');
  const { api } = await server.addUser({ displayName: '山田 太郎' });
  expect(await api.listMyResults()).toHaveLength(1);
});

test('a user who is renamed after the import gets the match', async () => {
  const user = await server.addUser({ displayName: 'やまちゃん' });
  await importResult('山田 太郎');
  await renameUser(user, '山田 太郎');
  expect(await user.api.listMyResults()).toHaveLength(1);
});

test('a confirmed result is kept after a rename', async () => {
  const user = await server.addUser({ displayName: '山田 花子' });
  await importResult('加藤 由美・山田 花子');
  await answerFirstMatch(user, true);
  await renameUser(user, '鈴木 花子');
  expect(await user.api.listMyResults()).toMatchObject([
    { matchedName: '山田 花子', partners: ['加藤 由美'], confirmed: true },
  ]);
});

test('a rejection is kept when the results are deleted and imported again', async () => {
  const user = await server.addUser({ displayName: '山田 太郎' });
  await importResult('山田 太郎');
  const { tournamentId } = await answerFirstMatch(user, false);
  await deleteImportedResults(server.db, tournamentId);
  await importResult('山田 太郎');
  expect(await user.api.listMyResults()).toMatchObject([{ confirmed: false }]);
});

test('a corrected file updates the placing and keeps the confirmation', async () => {
  const user = await server.addUser({ displayName: '山田 太郎' });
  await importResult('山田 太郎・高橋 健');
  await answerFirstMatch(user, true);
  await importResult('髙橋健・山田太郎', { placing: '準優勝' });
  expect(await user.api.listMyResults()).toMatchObject([
    { placement: { type: 'place', rank: 2 }, confirmed: true },
  ]);
});

test('namesakes in one division are separate matches', async () => {
  const { api } = await server.addUser({ displayName: '山田 太郎' });
  await addResults(server, [
    'City Open,2026-05-10,Singles,1,山田 太郎,Aoba',
    'City Open,2026-05-10,Singles,2,山田 太郎,Wakaba',
  ]);
  const clubs = (await api.listMyResults()).map(({ club }) => club);
  expect(clubs.sort()).toEqual(['Aoba', 'Wakaba']);
});

test('a user cannot confirm a result under another name', async () => {
  const owner = await server.addUser({ displayName: '山田 太郎' });
  const { api } = await server.addUser({ displayName: '鈴木 一郎' });
  await importResult('山田 太郎');
  const [{ id }] = await owner.api.listMyResults();
  await expect(
    api.answerResultMatch({ params: { resultId: id }, body: { confirmed: true } }),
  ).rejects.toMatchObject({ code: 'not_found' });
});

test('publishing placings again keeps them in the senior ranking', async () => {
  const { api } = await server.addUser();
  const { tournamentId } = await stageTournament(server.db, {
    name: 'Masters',
    date: '2026-05-10',
  });
  const placement = { type: 'place', rank: 1 };
  const placings = [
    { division: '45MS', kind: 'singles', placement, club: '', players: [{ name: 'Ken Sato' }] },
  ];
  await replacePublishedResults(server.db, tournamentId, placings);
  await addResults(server, ['Masters,2026-05-10,45MS,1,Ken Sato,'], seniorResultFile);
  await replacePublishedResults(server.db, tournamentId, placings);

  const query = { season: 2026, ageBracket: 45, discipline: 'ms' };
  expect(await api.listSeniorRanks({ query })).toMatchObject([{ playerName: 'Ken Sato' }]);
});
