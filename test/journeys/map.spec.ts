import { addVenue } from '../api/addVenue';
import { expect, test } from './support/fixtures';
import { press } from './support/pressing';

// Venues are global to the server, so these are far from those of other journeys.
const VENUES = [
  { name: 'Naha Gym', lat: 26.21, lng: 127.68, address: '1-2 Izumizaki', note: '8 courts' },
  { name: 'Naha Annex', lat: 26.214, lng: 127.684 },
  { name: 'Itoman Arena', kind: 'tournament', lat: 26.13, lng: 127.67 },
  { name: 'Urasoe Rackets', kind: 'shop', lat: 26.27, lng: 127.72 },
];

let user;
test.beforeEach(async ({ server }) => {
  for (const venue of VENUES) await addVenue(server, venue);
  user = await server.addUser({ region: 'okinawa' });
});

const getMarker = (page, name) => page.getByRole('button', { name, exact: true });

test('a cluster zooms to its pins, and a pin has details and directions', async ({ openApp }) => {
  const page = await openApp(user, '/map');
  await expect(page.getByText('Made with Natural Earth')).toBeVisible();
  await getMarker(page, '2 places').click();
  await getMarker(page, 'Naha Gym').click();
  await expect(page.getByRole('dialog')).toContainText(/1-2 Izumizaki.*8 courts/);

  await page.evaluate(() => {
    window.open = (url) => void (window.openedUrl = url);
  });
  await press(page, 'Directions');
  await expect
    .poll(() => page.evaluate(() => window.openedUrl))
    .toBe('https://www.google.com/maps/dir/?api=1&destination=26.21,127.68');
});

test('the kind filter applies to the map and the list of a tablet', async ({ openApp }) => {
  const page = await openApp(user, '/map', { viewport: { width: 1180, height: 820 } });
  const getPinAndRow = (name) => page.getByRole('button', { name });
  await expect(getPinAndRow('Itoman Arena')).toHaveCount(2);

  await page.getByRole('radio', { name: 'Shops' }).click();
  await expect(getPinAndRow('Itoman Arena')).toHaveCount(0);
  await expect(getPinAndRow('Urasoe Rackets')).toHaveCount(2);
});

test('the list sorts by distance from the map centre, or from the device', async ({ openApp }) => {
  const page = await openApp(user, '/map');
  // FlashList recycles rows, so DOM order is not display order.
  const getRowTexts = () =>
    page.getByRole('button', { name: /\d k?m$/ }).evaluateAll((rows) =>
      rows
        .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
        .map((row) => row.textContent)
        .join(),
    );

  await getMarker(page, 'Itoman Arena').waitFor();
  await press(page, 'List');
  await expect.poll(getRowTexts).toMatch(/Naha Gym.*Naha Annex.*Urasoe Rackets.*Itoman Arena/);

  await page.evaluate(() => (window.recorders.location.position = { lat: 26.12, lng: 127.67 }));
  await press(page, 'Near me');
  await expect.poll(getRowTexts).toMatch(/Itoman Arena.*1\.1 km.*Naha Gym.*Urasoe Rackets/);
});

test('a venue picked in the event editor links the event to the map', async ({
  openApp,
  server,
}) => {
  const group = await server.addGroup(user);
  const page = await openApp(user, `/groups/${group.id}`);
  await press(page, 'New event');
  await page.getByLabel('Title').fill('Away practice');

  await press(page, 'Choose from the map');
  await page.getByRole('searchbox').fill('itoman');
  await press(page, /Itoman Arena.*km/);
  await press(page, 'Use this venue');
  await expect(page.getByLabel('Venue', { exact: true })).toHaveValue('Itoman Arena');
  await press(page, 'Save');

  await press(page, /Away practice.*Itoman Arena/);
  await press(page, 'Map and directions');
  await expect(page.getByRole('dialog', { name: 'Itoman Arena' })).toContainText('Directions');
});
