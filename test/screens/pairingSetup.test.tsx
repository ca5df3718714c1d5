import { fireEvent, screen } from 'expo-router/testing-library';
import { renderApp } from '../app/renderApp';
import { getPlayerNames, pressButton } from './support/pairings';

const GUEST_NAMES = ['Ben', 'Chie', 'Dai', 'Emi'];

async function renderPastedText(text) {
  const app = await renderApp('/pairings/new');
  await pressButton('Paste list');
  fireEvent.changeText(screen.getByLabelText('Names'), text);
  return app;
}

async function renderSetupWithGuests() {
  const app = await renderPastedText(GUEST_NAMES.join('\n'));
  await pressButton('Add 4 players');
  return app;
}

test('the setup survives a restart', async () => {
  const app = await renderSetupWithGuests();
  await app.restart();
  expect(getPlayerNames()).toEqual(GUEST_NAMES);
});

test('unsaved pairings survive a restart', async () => {
  const app = await renderSetupWithGuests();
  await pressButton('Generate');
  await screen.findByText('Unsaved');
  const generatedNames = getPlayerNames();
  await app.restart();
  await pressButton('Open pairings');
  expect(getPlayerNames()).toEqual(generatedNames);
});

test('the guests of an earlier setup are offered again', async () => {
  const app = await renderSetupWithGuests();
  await pressButton('Generate');
  await screen.findByText('Unsaved');
  await app.restart();
  await pressButton('Choose');
  expect(screen.getByRole('checkbox', { name: /Chie/ })).not.toBeChecked();
});

test.each([
  [
    'more than 200 names',
    Array.from({ length: 201 }, (_, index) => `Guest ${index}`).join('\n'),
    /200 players at most/,
  ],
  ['a name over 40 characters', 'x'.repeat(41), /longer than 40 characters/],
])('a pasted list with %s is rejected with the limit', async (_, text, expectedError) => {
  await renderPastedText(text);
  expect(screen.getByText(expectedError)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Add \d+ player/ })).toBeDisabled();
});
