import { randomUUID } from 'node:crypto';
import { fireEvent, screen } from 'expo-router/testing-library';
import { aCost, aMatch, aRacket, aRestring } from '../api/recordBuilders';
import { renderApp, wait } from '../app/renderApp';

async function press(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await wait(300);
}

const holding = (...records) => ({
  arrange: ({ world }) => world.addRecords(world.me.id, ...records),
});
const onServer = ({ fake: { world } }) => world.recordsOf(world.me.id);

test('a failed first pull shows as an error, never as having no records', async () => {
  const app = await renderApp('/rackets', {
    arrange(fake) {
      holding(aRacket()).arrange(fake);
      fake.refusals.listRecordChanges = 'internal';
    },
  });
  expect(await screen.findByText(/have not reached this device/)).toBeOnTheScreen();
  expect(screen.queryByText('No rackets yet')).toBeNull();

  app.fake.refusals = {};
  await press('Try again');
  expect(screen.getByText('No record')).toBeOnTheScreen();
});

test('a cost can be added although the first pull has failed', async () => {
  await renderApp('/costs', { arrange: (fake) => (fake.offline = true) });
  await press('Add a cost');
  fireEvent.changeText(screen.getByLabelText('Amount'), '980');
  await press('Save');
  expect(screen.getByTestId('month-total')).toHaveTextContent(/¥980/);
});

test('deleting a racket keeps what its strings cost, and undo restores its history', async () => {
  const racket = aRacket();
  const paid = aRestring({ racketId: racket.id, costYen: 2400 });
  const app = await renderApp(
    '/rackets',
    holding(racket, paid, aRestring({ racketId: racket.id })),
  );
  await press(/Main racket/);
  await press('More actions');
  await press(/Delete racket/);
  await screen.findByText('No rackets yet');
  await wait(100);
  expect(onServer(app)).toEqual([paid]);

  await press('Undo');
  expect(onServer(app)).toHaveLength(3);
});

test('a link fills in a match, leaving out the parts that make no sense', async () => {
  const app = await renderApp(
    '/matches/new?kind=mixed&partner=Ben&opponents=Ken%20%2F%20Mari&scores=21-15,19-21,11-8&date=soon',
  );
  expect(await screen.findByLabelText('Opponent 2')).toHaveDisplayValue('Mari');
  expect(screen.getByText('Won')).toBeOnTheScreen();
  await press('Save');
  expect(onServer(app)).toMatchObject([
    { kind: 'mixed', partner: 'Ben', opponents: 'Ken / Mari', scores: { length: 3 } },
  ]);
});

test('Home lists the 10 latest matches and costs', async () => {
  const costs = Array.from({ length: 10 }, (_, index) =>
    aCost({ date: `2026-03-1${index}`, memo: `Purchase ${index}` }),
  );
  await renderApp('/', holding(...costs, aMatch({ date: '2026-03-15' })));
  expect(await screen.findByText('vs Ken / Mari')).toBeOnTheScreen();
  expect(screen.getAllByText(/^Purchase/)).toHaveLength(9);
  expect(screen.queryByText('Purchase 0')).toBeNull();
});

test('5,000 matches with notes and 5,000 costs are all available after an offline restart', async () => {
  const cloneRecord = (record) =>
    Array.from({ length: 5000 }, () => ({ ...record, id: randomUUID() }));
  const matches = cloneRecord(aMatch({ notes: '羽'.repeat(100) }));
  const costs = cloneRecord(aCost({ amountYen: 3 }));
  const app = await renderApp('/rackets', holding(...matches, ...costs));
  await screen.findByText('No rackets yet');
  await wait(100);

  await app.setOffline(true);
  await app.restart('/');
  expect(await screen.findByTestId('month-summary')).toHaveTextContent(/5000 – 0.*¥15,000/);
});

test('an offline restart warns that totals are partial if a pulled record did not fit', async () => {
  const app = await renderApp('/costs', holding(aCost({ amountYen: 700 })));
  await screen.findByTestId('all-time-total');
  await app.setOffline(true);

  const createIdInChunkZero = () => `${randomUUID().slice(0, -2)}00`;
  const oversizedChunk = Array.from({ length: 170 }, () =>
    aMatch({ id: createIdInChunkZero(), notes: '羽'.repeat(1000) }),
  );
  holding(...oversizedChunk, aCost({ id: createIdInChunkZero(), amountYen: 77 })).arrange(app.fake);
  await app.setOffline(false);
  await wait(100);

  await app.setOffline(true);
  await app.restart();
  expect(await screen.findByText(/have not reached this device/)).toBeOnTheScreen();
  await app.setOffline(false);
  await wait(100);
  expect(screen.getByTestId('all-time-total')).toHaveTextContent(/¥777/);
});
