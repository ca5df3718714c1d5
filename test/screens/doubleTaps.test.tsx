import { fireEvent, screen } from 'expo-router/testing-library';
import { renderApp, wait } from '../app/renderApp';
import { pressButton, renderSavedSession } from './support/pairings';

async function doubleTapButton(name) {
  const button = await screen.findByRole('button', { name });
  fireEvent.press(button);
  await wait(100);
  fireEvent.press(button);
  await wait(100);
}

test('a double tap on a link opens one screen', async () => {
  await renderApp('/more');
  await doubleTapButton('Settings');
  await pressButton('Back');
  expect(screen).toHavePathname('/more');
});

test('a double tap on "Mark played" marks one round', async () => {
  await renderSavedSession();
  await doubleTapButton('Mark played');
  expect(screen.getAllByRole('tab', { name: /played/ })).toHaveLength(1);
});

test('pressing the return key twice submits a form once', async () => {
  const { fake } = await renderApp('/sign-in', { signedIn: false });
  const field = await screen.findByLabelText('E-mail address');
  fake.delayMs = 500;
  fireEvent.changeText(field, 'aiko@example.com');
  fireEvent(field, 'submitEditing');
  await wait(100);
  fireEvent(field, 'submitEditing');
  await wait(1000);
  expect(fake.calls.filter(({ name }) => name === 'requestSignInCode')).toHaveLength(1);
});
