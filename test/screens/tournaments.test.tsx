import { TOURNAMENT_PAGE_SIZE } from '@hanekumi/shared';
import { fireEvent, screen, within } from 'expo-router/testing-library';
import { Linking } from 'react-native';
import { renderApp, wait } from '../app/renderApp';

const TOURNAMENT_ID = '7b0f5f0e-6a57-4c0b-9d53-2f1f4a0c9e11';
const DETAIL_URL = `/tournaments/${TOURNAMENT_ID}`;
const POLL_INTERVAL_MS = 5000;

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await wait(300);
}

async function renderTournament(url, details = {}, arrange = (_world, _tournament) => {}) {
  let tournament;
  const app = await renderApp(url, {
    arrange({ world }) {
      tournament = world.addTournament({ id: TOURNAMENT_ID, ...details });
      arrange(world, tournament);
    },
  });
  return { ...app, world: app.fake.world, tournament };
}

function addOwnEntry(world, tournament) {
  world.addEntry(tournament, { userId: world.me.id, playerName: 'Aiko' });
}

function renderLiveDraw(format, opponentCount) {
  return renderTournament(`${DETAIL_URL}/live`, {}, (world, tournament) => {
    addOwnEntry(world, tournament);
    for (let seed = 2; seed <= opponentCount + 1; seed++) {
      world.addEntry(tournament, { playerName: `Seed ${seed}` });
    }
    world.makeDraw(tournament, format);
  });
}

const listCalls = ({ fake }, endpointName) =>
  fake.calls.filter(({ name }) => name === endpointName);

test('the next page of a search starts after the last tournament loaded', async () => {
  let tournaments;
  const app = await renderApp('/tournaments', {
    arrange({ world }) {
      tournaments = Array.from({ length: TOURNAMENT_PAGE_SIZE + 1 }, () => world.addTournament());
    },
  });
  await pressButton('Show more');

  const { id, date } = tournaments[TOURNAMENT_PAGE_SIZE - 1];
  const { request } = listCalls(app, 'searchTournaments').at(-1);
  expect(request.query).toMatchObject({ after: id, from: date });
  expect(screen.queryByText('Show more')).toBeNull();
});

test('an external entry opens the organiser’s page and records nothing', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const entryUrl = 'https://example.com/entry';
  const { world } = await renderTournament(DETAIL_URL, { inAppEntry: false, entryUrl });
  await pressButton('Apply on the organiser’s page');

  expect(openURL).toHaveBeenCalledWith(entryUrl);
  expect(world.entries).toEqual([]);
});

test.each([
  ['Entries closed', { phase: 'upcoming' }],
  ['Full', { division: { capacity: 1 } }],
])('"%s" replaces the Apply button', async (expectedLabel, details) => {
  await renderTournament(DETAIL_URL, details, (world, tournament) => world.addEntry(tournament));
  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
  expect(screen.queryByText('Apply')).toBeNull();
});

test('a refused entry shows the reason and keeps the typed names', async () => {
  const { world, tournament } = await renderTournament(DETAIL_URL, { division: { capacity: 1 } });
  await pressButton('Apply: Open doubles');
  fireEvent.changeText(screen.getByLabelText('Partner’s full name'), 'Yumi Ito');
  world.addEntry(tournament);
  await pressButton('Send the entry');

  expect(screen.getByText('This division is full.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Yumi Ito')).toBeOnTheScreen();
});

test('without a payment gateway, an unpaid entry shows the instructions and no Pay button', async () => {
  const details = { feeYen: 3000, payableInApp: false, paymentInstructions: 'Cash at the desk' };
  await renderTournament(DETAIL_URL, details, addOwnEntry);

  expect(await screen.findByText('Cash at the desk')).toBeOnTheScreen();
  expect(screen.queryByText('Pay ¥3,000')).toBeNull();
});

test.each([
  ['/tournaments', 'City Open'],
  [DETAIL_URL, 'Open doubles'],
  [`${DETAIL_URL}/live`, 'The draw is not out yet'],
])('%s is disabled offline', async (url, onlineText) => {
  const app = await renderTournament(url);
  await screen.findByText(onlineText);
  await app.setOffline(true);

  expect(await screen.findByText('You are offline')).toBeOnTheScreen();
  expect(screen.queryByText(onlineText)).toBeNull();
});

test('a poll sends the cached revision', async () => {
  const app = await renderLiveDraw({ type: 'knockout' }, 3);
  await screen.findByTestId('next-match');
  await wait(POLL_INTERVAL_MS);

  const revisions = listCalls(app, 'pollLiveDraws').map(({ request }) => request.query.since);
  expect(revisions).toEqual([undefined, app.tournament.revision]);
});

test('a failed poll keeps the draw on screen with a warning', async () => {
  const { fake } = await renderLiveDraw({ type: 'knockout' }, 3);
  await screen.findByTestId('next-match');
  fake.refusals.pollLiveDraws = 'internal';
  await wait(POLL_INTERVAL_MS);

  expect(await screen.findByText('These results may be out of date')).toBeOnTheScreen();
  expect(screen.getByTestId('next-match')).toHaveTextContent(/vs Seed 4/);
});

test('standings name the tie-break that decided each rank', async () => {
  const { world, tournament } = await renderLiveDraw({ type: 'leagues', leagues: 1 }, 2);
  const beats = { Aiko: 'Seed 2', 'Seed 2': 'Seed 3', 'Seed 3': 'Aiko' };
  const getName = ({ entrantId }) => world.entries.find(({ id }) => id === entrantId).playerName;
  for (const { number, sides } of tournament.division.draw.matches) {
    const winner = beats[getName(sides[0])] === getName(sides[1]) ? 0 : 1;
    const loserPoints = number ** 2;
    const games = [winner === 0 ? [21, loserPoints] : [loserPoints, 21]];
    const score = { outcome: 'played', winner, games };
    world.changeDraw(tournament, { type: 'score', match: number, score });
  }
  await wait(POLL_INTERVAL_MS);
  fireEvent.press(await screen.findByText('Standings'));

  const league = within(await screen.findByTestId('league-A'));
  expect(await league.findAllByText('On points')).toHaveLength(3);
});

test('the bracket steps to a later round', async () => {
  await renderLiveDraw({ type: 'knockout' }, 3);
  fireEvent.press(await screen.findByText('Bracket'));
  await screen.findByText('Match 2');
  await pressButton('Next round');

  expect(screen.getByText('Winner of match 2')).toBeOnTheScreen();
  expect(screen.queryByText('Match 2')).toBeNull();
});

describe("an entry that someone else made under the user's name", () => {
  const renderNameMatch = () =>
    renderTournament(`${DETAIL_URL}/live`, {}, (world, tournament) => {
      world.addEntry(tournament, { playerName: world.me.displayName });
      world.addEntry(tournament, { playerName: 'Opponent' });
      world.makeDraw(tournament, { type: 'knockout' });
    });

  test('is not pinned without a confirmation', async () => {
    await renderNameMatch();
    await screen.findByText('Is this your entry?');

    expect(screen.queryByTestId('next-match')).toBeNull();
  });

  test('stays pinned across a restart once it is confirmed', async () => {
    const app = await renderNameMatch();
    await pressButton('That’s me');
    await app.restart();

    expect(await screen.findByTestId('next-match')).toHaveTextContent(/vs Opponent/);
  });
});
