import { daysFromToday, playMatches, stageTournament } from '@hanekumi/dev/sample/stageTournament';
import { entrantsOfMatch, winnerOfMatch } from '@hanekumi/shared';
import { operatorBrowser } from '@hanekumi/test/api/consoleBrowser';
import { enterAs } from '@hanekumi/test/api/enterTournament';
import { useTestServer } from '@hanekumi/test/api/testServer';
import { loadDraws } from '../../modules/tournaments/draws.service';
import { listEntries } from '../../modules/tournaments/entryList.service';
import { getMatchReference, getSidesKey } from '../../modules/tournaments/play.service';
import { scoreFieldName } from '../play/scoreFields';

const server = useTestServer();
let browser;
beforeAll(async () => (browser = await operatorBrowser(server)));

async function organise(staging, format?) {
  const staged = await stageTournament(server.db, staging);
  const { tournamentId, divisionId } = staged;
  const address = (page) => `/admin/tournaments/${tournamentId}/${page.replace('*', divisionId)}`;
  const post = async (page, fields?) => (await browser.post(address(page), fields)).text;
  const loadDivision = async () => (await loadDraws(server.db, tournamentId))[0];
  const loadMatches = async () => (await loadDivision()).draw.matches;
  if (format) await post('draws/*', format);
  return {
    ...staged,
    post,
    get: async (page) => (await browser.get(address(page))).text,
    async onMatch(number, fields) {
      const sidesKey = getSidesKey((await loadMatches())[number - 1]);
      return post(`draws/*/match?number=${number}`, { sidesKey, ...fields });
    },
    /** Returns the court form's fields for one score a match, from match 1. */
    async buildScoreFields(...scores) {
      const division = await loadDivision();
      const getName = (index) =>
        scoreFieldName(getMatchReference({ division, match: division.draw.matches[index] }));
      return Object.fromEntries(scores.map((games, index) => [getName(index), games]));
    },
    matches: loadMatches,
    entries: () => listEntries(server.db, tournamentId),
  };
}

const approvalIn = (preview) => /name="approval" value="([^"]+)"/.exec(preview)[1];

test('a tournament form names each mistake and keeps what was typed', async () => {
  const sound = {
    name: '<b>Cup</b>',
    date: daysFromToday(9),
    region: 'nara',
    kinds: 'mixed',
    courts: '８',
  };
  const refusal = async (fields) =>
    (await browser.post('/admin/tournaments/new', { ...sound, ...fields })).text;

  expect(await refusal({ entryUrl: 'javascript:alert(1)' })).toContain('starts with https://');
  expect(await refusal({ deadline: daysFromToday(9) })).toContain('a day before the tournament');
  const page = await refusal({ inAppEntry: 'on', feeYen: '3,000' });
  expect(page).toContain('Say how the fee is to be paid');
  expect(page).toContain('value="&lt;b&gt;Cup&lt;/b&gt;"');
});

test('pasted entries go in whole or not at all, and come out safe for a spreadsheet', async () => {
  const cup = await organise({ division: { capacity: 3 } });
  const paste = (lines) => cup.post('divisions/*/entries', { lines });

  expect(await paste('Ann, Bo\n\nCy')).toContain('Line 3: a name is missing');
  expect(await paste('Ann, Bo\nBo、Ann')).toContain('Line 2: this entrant is already');
  expect(await paste('a,b\nc,d\ne,f\ng,h')).toContain('not enough places');
  expect(await paste(',,')).toContain('a name is missing');
  expect(await cup.entries()).toEqual([]);

  expect(await paste('=1+1\tBo\tSmash, Inc.\t\r\n佐藤 愛子，伊藤 由美\r\n')).toContain(
    'Added 2 entries',
  );
  expect(await cup.get('entries.csv')).toContain(`Open doubles,'=1+1,Bo,"Smash, Inc.",Entered`);
});

test('the operator records a transfer, and sees a refund due once the player cancels', async () => {
  const [cup, user] = await Promise.all([organise({ feeYen: 3000 }), server.addUser()]);
  const entry = await enterAs(user, cup);
  await cup.post(`entries/${entry.params.entryId}/payment`, { paidBy: 'transfer' });
  expect(await user.api.listMyEntries()).toMatchObject([{ status: 'paid' }]);
  expect(await cup.post('delete')).toContain('Players have entered through the app');

  await user.api.cancelEntry(entry);
  expect(await cup.get('entries')).toContain('Cancelled, refund due');
  expect(await cup.post(`entries/${entry.params.entryId}/payment`)).not.toContain('refund due');
  expect(await user.api.listMyEntries()).toMatchObject([{ status: 'cancelled' }]);
});

test('seeds get the byes, and a draw can be rearranged or discarded only before play', async () => {
  const cup = await organise({ pairs: 3 });
  const [first, second, third] = (await cup.entries()).map(({ id }) => id);
  expect(await cup.post('draws/*', { type: 'knockout', [first]: 1, [third]: 1 })).toContain(
    'a different whole number',
  );
  expect(await cup.post('draws/*', { type: 'leagues', leagues: 2 })).toContain('Use fewer leagues');

  await cup.post('draws/*', { type: 'knockout', [third]: '１' });
  expect(entrantsOfMatch((await cup.matches())[1])).toEqual([third]);
  await cup.post('draws/*/change', { type: 'swap', entrantIds: [third, second] });
  expect(entrantsOfMatch((await cup.matches())[1])).toEqual([second]);

  await cup.onMatch(1, { type: 'score', ending: 'walkover1' });
  expect(await cup.post('draws/*/change', { type: 'swap', entrantIds: [third, second] })).toContain(
    'once a match has started',
  );
  expect(await cup.post('draws/*/discard')).toContain('Matches have results');
  expect(await cup.post(`entries/${first}/cancel`)).toContain('This entry is in the draw');
});

test('the desk refuses a busy court, a busy player and scores that the rule does not allow', async () => {
  const rule = { points: 15, cap: 21, bestOf: 1 };
  const cup = await organise({ pairs: 4, division: { rule } }, { type: 'leagues', leagues: 1 });
  const score = async (...typed) => cup.post('courts', await cup.buildScoreFields(...typed));

  await cup.onMatch(1, { type: 'call', court: 1 });
  expect(await cup.onMatch(2, { type: 'call', court: 1 })).toContain(
    'Another match is on that court',
  );
  expect(await cup.onMatch(3, { type: 'call', court: 2 })).toContain('is on another court');

  const refused = await score('15-9', '21-9');
  expect(refused).toContain('Nothing was saved. Match 2: A game cannot reach');
  expect(await score('１５ー９', '20-21')).toContain('Saved 2 scores');
  expect(await score('9-15')).toContain('already has a result');
  await cup.onMatch(3, { type: 'score', ending: 'retired1', games: '9-3' });
  expect((await cup.matches()).map((match) => match.score?.winner)).toEqual([0, 1, 1, ...Array(3)]);
});

test('a correction shows what it erases before it applies, and withdraws "published"', async () => {
  const cup = await organise({ pairs: 4 }, { type: 'knockout' });
  await playMatches(server.db, cup.tournamentId, 2);
  const correction = { type: 'score', ending: 'played', games: '9-21 9-21' };
  const early = approvalIn(await cup.onMatch(1, correction));
  expect(await cup.post('placings')).toContain('1 match is still to finish');
  await playMatches(server.db, cup.tournamentId);
  expect(await cup.post('placings')).toContain('The placings are published');
  const before = await cup.matches();

  const preview = await cup.onMatch(1, { ...correction, approval: early });
  expect(preview).toMatch(/Final · Match 3.*Its result is erased/);
  expect(await cup.matches()).toEqual(before);

  await cup.onMatch(1, { ...correction, approval: approvalIn(preview) });
  const [corrected, untouched, final] = await cup.matches();
  expect(untouched).toEqual(before[1]);
  expect([final.score, ...entrantsOfMatch(final)]).toEqual([
    null,
    winnerOfMatch(corrected),
    winnerOfMatch(untouched),
  ]);
  expect(await cup.get('placings')).not.toContain('The placings are published');
});

test('a league level on everything goes to whoever wins the lot', async () => {
  const cup = await organise(
    { pairs: 4 },
    { type: 'leaguesThenKnockout', leagues: 2, qualifiers: 1 },
  );
  await cup.onMatch(1, { type: 'score', ending: 'cancelled' });
  const getFinalists = async () => entrantsOfMatch((await cup.matches())[2]);
  expect(await cup.get('courts')).toContain('League A ended in a tie');
  expect(await getFinalists()).toEqual([]);

  const entrantId = entrantsOfMatch((await cup.matches())[0])[1];
  await cup.post('draws/*/change', { type: 'winLot', league: 'A', entrantId });
  expect(await getFinalists()).toEqual([entrantId]);

  const undo = { type: 'clearLot', league: 'A' };
  const approval = approvalIn(await cup.post('draws/*/change', undo));
  await cup.post('draws/*/change', { ...undo, approval });
  expect(await getFinalists()).toEqual([]);
});

test('a score typed before another operator changed the sides is refused', async () => {
  const cup = await organise({ pairs: 4 }, { type: 'knockout' });
  const [first, second] = await cup.matches();
  const staleCourtForm = await cup.buildScoreFields('21-9 21-9');
  const staleMatchForm = { type: 'score', ending: 'walkover0', sidesKey: getSidesKey(first) };
  const entrantIds = [first, second].map(({ sides }) => sides[0].entrantId);
  await cup.post('draws/*/change', { type: 'swap', entrantIds });

  expect(await cup.post('courts', staleCourtForm)).toContain('now has other players');
  expect(await cup.onMatch(1, staleMatchForm)).toContain('now has other players');
});

test('a second operator’s score for the last match is refused only if it differs', async () => {
  const cup = await organise({ pairs: 2 }, { type: 'knockout' });
  const postScore = async (games) => cup.post('courts', await cup.buildScoreFields(games));
  await postScore('21-9 21-9');

  expect(await postScore('21-9 21-9')).toContain('Match 1: won by');
  expect(await postScore('9-21 9-21')).toContain('already has a result');
});

test('a division with a result cannot be deleted', async () => {
  const cup = await organise({ pairs: 2 }, { type: 'knockout' });
  await playMatches(server.db, cup.tournamentId);

  expect(await cup.post('divisions/*/delete')).toContain('Matches in this division have results');
});

test('a third-place match gives a fourth place', async () => {
  const cup = await organise({ pairs: 4 }, { type: 'knockout', hasThirdPlaceMatch: 'on' });
  await playMatches(server.db, cup.tournamentId);

  expect(await cup.post('placings')).toMatch(/are published.*Winner.*Runner-up.*3rd.*4th place/);
});

test('only the court that received a new match is marked to be called', async () => {
  const cup = await organise({ pairs: 8, courts: 2 }, { type: 'knockout' });
  await cup.post('courts', { afterwards: 'call' });
  const page = await cup.post('courts', {
    afterwards: 'call',
    ...(await cup.buildScoreFields('', '21-10 21-12')),
  });

  const markedCourts = Array.from(page.matchAll(/(Court \d)<\/h2><span[^>]*>Call now/g));
  expect(markedCourts.map(([, court]) => court)).toEqual(['Court 2']);
});

test('the entry list is searched by name, ignoring spaces and variant kanji', async () => {
  const cup = await organise({});
  await cup.post('divisions/*/entries', { lines: '佐藤 愛子,髙橋 美咲\n鈴木 健,田中 大輔' });
  const page = await cup.get(`entries?q=${encodeURIComponent('高橋美咲')}`);

  expect(page).toContain('佐藤 愛子');
  expect(page).not.toContain('鈴木 健');
});
