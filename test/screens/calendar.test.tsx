import { fireEvent, screen } from 'expo-router/testing-library';
import { renderApp, wait } from '../app/renderApp';

test('an earlier day of a month that failed to load shows the error, not an empty day', async () => {
  await renderApp('/calendar', { arrange: (fake) => (fake.refusals.listEvents = 'internal') });
  jest.setSystemTime(new Date('2040-03-20T12:00'));
  await wait(60_000);
  fireEvent.press(screen.getByRole('radio', { name: /Mar 5\b/ }));
  expect(await screen.findByText(/The server had a problem/)).toBeOnTheScreen();
});
