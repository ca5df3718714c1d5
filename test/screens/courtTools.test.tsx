import { changeMatch } from '@hanekumi/mobile/store/scoreboard';
import { newMatchLog } from '@hanekumi/shared';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useAudioPlayer } from 'expo-audio';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { renderApp, wait } from '../app/renderApp';

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const side = (letter) => screen.getByTestId(`side-${letter}`);

test('a point at 20–20 shows game point and a serve from the left, even with storage full', async () => {
  await renderApp('/scoreboard', { signedIn: false });
  await screen.findByTestId('side-A');
  for (const letter of 'AB'.repeat(20)) fireEvent.press(side(letter));
  expect(screen.queryByText('Game point')).toBeNull();

  AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk full'));
  fireEvent.press(side('A'));
  expect(side('A')).toHaveTextContent(/Game point.*21.*Serve: left/);
  expect(await screen.findByText(/out of space/)).toBeOnTheScreen();
});

test('the timer beeps through the count-in, and is silent when paused or muted', async () => {
  const { play } = useAudioPlayer();
  await renderApp('/timer', { signedIn: false });
  await press('Start');
  for (let second = 0; second < 5; second++) await wait(1000);
  expect(screen.getByText('0:30')).toBeOnTheScreen();
  expect(play).toHaveBeenCalledTimes(4);

  await press('Pause');
  await wait(60_000);
  await press('Turn beeps off');
  await press('Resume');
  await wait(30_000);
  expect(screen.getByText('Rest')).toBeOnTheScreen();
  expect(play).toHaveBeenCalledTimes(4);
});

test('the shuttle guide does not request location again at a sync moment', async () => {
  const app = await renderApp('/shuttle');
  await screen.findByText('Temperature unavailable');
  const currentPosition = jest.spyOn(app.recorders.location, 'currentPosition');

  await app.setOffline(true);
  await app.setOffline(false);
  await wait(100);
  expect(currentPosition).not.toHaveBeenCalled();
});

test('the interval clock prompts the 20-second call, and then the call to play', async () => {
  await renderApp('/scoreboard', { signedIn: false });
  act(() => changeMatch(({ rule }) => newMatchLog(rule, true)));
  await screen.findByTestId('side-A');
  for (const letter of 'A'.repeat(11)) fireEvent.press(side(letter));

  await wait(40_000);
  expect(screen.getByTestId('call')).toHaveTextContent('20 seconds, 20 seconds');
  await wait(20_000);
  expect(screen.getByTestId('call')).toHaveTextContent('11–love, play');
});

test('the shuttle guide falls back to 20 °C offline, and rounds a reading once it has one', async () => {
  const app = await renderApp('/shuttle', {
    signedIn: false,
    arrange(fake, { location }) {
      location.position = { lat: 35, lng: 139 };
      fake.world.celsius = 9.5;
      fake.offline = true;
    },
  });
  await screen.findByText('Temperature unavailable');
  expect(screen.getByText('20 °C')).toBeOnTheScreen();

  await app.setOffline(false);
  await press('Use my location');
  await screen.findByText('10 °C outdoors near you');
  expect(screen.getByTestId('suggested-speed')).toHaveTextContent('3.5 (or 4)');
});
