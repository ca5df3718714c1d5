import AsyncStorage from '@react-native-async-storage/async-storage';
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

test('records past the storage budget leave room for the outbox, and are pulled again', async () => {
  const long = Array.from({ length: 1100 }, () => aMatch({ notes: '羽'.repeat(1000) }));
  const app = await renderApp('/costs', holding(...long, aCost({ amountYen: 777 })));
  expect(await screen.findByTestId('all-time-total')).toHaveTextContent(/¥777/);
  await wait(100);
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(Buffer.byteLength(entries.join())).toBeLessThan(3_050_000);

  await app.setOffline(true);
  await app.restart();
  expect(await screen.findByText(/have not reached this device/)).toBeOnTheScreen();
  await app.setOffline(false);
  expect(await screen.findByTestId('all-time-total')).toHaveTextContent(/¥777/);
});
