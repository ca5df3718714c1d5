import { useAppendOnlyOrder } from '@hanekumi/mobile/components/map/useAppendOnlyOrder';
import { fireEvent, renderHook, screen } from 'expo-router/testing-library';
import { Linking, Platform } from 'react-native';
import { renderApp, wait } from '../app/renderApp';

const VENUE = {
  id: '7d1c1a9e-7b4d-4c1e-9a55-0123456789ab',
  kind: 'practice',
  name: 'Naha Gym',
  lat: 26.21,
  lng: 127.68,
  address: '',
};
const RESULT = {
  id: '5e1c1a9e-7b4d-4c1e-9a55-0123456789ab',
  tournamentId: '6e1c1a9e-7b4d-4c1e-9a55-0123456789ab',
  tournamentName: 'City Open',
  date: '2026-05-10',
  division: 'Singles',
  kind: 'singles',
  placement: { type: 'place', rank: 1 },
  matchedName: 'Aiko',
  club: '',
  prefecture: null,
  partners: [],
  confirmed: null,
};

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await wait(100);
}

describe('map', () => {
  const renderMap = (url = '/map') =>
    renderApp(url, { arrange: ({ world }) => world.venues.push(VENUE) });

  test('loads the pins of a new region', async () => {
    await renderMap();
    await screen.findByText('Nothing in this area');
    const region = { latitude: 26.2, longitude: 127.7, latitudeDelta: 0.1, longitudeDelta: 0.1 };
    fireEvent(screen.getByTestId('map'), 'regionChangeComplete', region);
    expect(await screen.findByLabelText('Naha Gym')).toBeOnTheScreen();
  });

  test('orders new markers after those that stay, as the Android map requires', () => {
    const createMarkers = (keys) => [...keys].map((key) => ({ key }));
    const { result, rerender } = renderHook(useAppendOnlyOrder, {
      initialProps: createMarkers('cd'),
    });
    rerender(createMarkers('bcd'));
    rerender(createMarkers('abd'));
    expect(result.current).toEqual(createMarkers('dba'));
  });

  test('opens directions in the maps app of the platform', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderMap(`/map?venueId=${VENUE.id}`);
    await pressButton('Directions');
    const expectedUrl = Platform.select({
      ios: 'https://maps.apple.com/?daddr=26.21,127.68',
      android: 'https://www.google.com/maps/dir/?api=1&destination=26.21,127.68',
    });
    expect(openUrl).toHaveBeenCalledWith(expectedUrl);
  });

  test('explains a denied location permission', async () => {
    await renderMap();
    await pressButton('Near me');
    expect(screen.getByText(/Location is off/)).toBeOnTheScreen();
  });

  test('shows no stale rows for a filter that is changed offline', async () => {
    const app = await renderMap();
    await pressButton('List');
    await screen.findByText('Naha Gym');
    await app.setOffline(true);
    fireEvent.press(screen.getByRole('radio', { name: 'Shops' }));
    await wait(100);
    expect(screen.queryByText('Naha Gym')).toBeNull();
  });
});

test.each([
  ['Naha Gym, hall B', VENUE.id],
  ['Shuri Gym', null],
])('renaming an event’s venue to "%s" saves venueId %s', async (venueName, expectedId) => {
  const id = '3f2c1a9e-7b4d-4c1e-9a55-0123456789ab';
  const { fake } = await renderApp(`/events/${id}/edit`, {
    arrange({ world }) {
      world.venues.push(VENUE);
      world.addEvent({ id, venueId: VENUE.id, venueName: 'Naha Gym, hall A' });
    },
  });
  const field = await screen.findByLabelText('Venue');
  await wait(100);
  fireEvent.changeText(field, venueName);
  await pressButton('Save');
  expect(fake.world.events[0]).toMatchObject({ venueName, venueId: expectedId });
});

describe('history', () => {
  const renderHistory = () =>
    renderApp('/history', { arrange: ({ world }) => world.results.push({ ...RESULT }) });

  test('Undo restores a rejected match', async () => {
    const { fake } = await renderHistory();
    await pressButton('Not me');
    expect(screen.queryByText('Is this you?')).toBeNull();
    await pressButton('Undo');
    expect(screen.getByText('Is this you?')).toBeOnTheScreen();
    expect(fake.world.results[0].confirmed).toBeNull();
  });

  test('a match can be answered again after a server error', async () => {
    const { fake } = await renderHistory();
    fake.refusals.answerResultMatch = 'internal';
    await pressButton('That’s me');
    delete fake.refusals.answerResultMatch;
    await pressButton('That’s me');
    expect(screen.getByText('Monthly participation')).toBeOnTheScreen();
  });
});

test('the finals card has no countdown after the date', async () => {
  await renderApp('/ranking', {
    arrange({ world }) {
      world.finals = { name: 'Senior Finals', date: '2020-03-01', venue: null };
    },
  });
  expect(await screen.findByText('Finished')).toBeOnTheScreen();
});

test.each([
  ['/history', 'No results yet'],
  ['/ranking', 'No results here yet'],
])('%s is disabled offline', async (url, emptyStateTitle) => {
  const app = await renderApp(url);
  await screen.findByText(emptyStateTitle);
  await app.setOffline(true);
  await wait(100);
  expect(screen.queryByText(emptyStateTitle)).toBeNull();
  expect(screen.getByText('You are offline')).toBeOnTheScreen();
});
