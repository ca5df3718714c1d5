import { boundsAround, isWithinBounds, JAPAN_BOUNDS, venueKinds } from '@hanekumi/shared';
import { addEvent } from '@hanekumi/test/api/addEvent';
import { addVenue, venueInput } from '@hanekumi/test/api/addVenue';
import { useTestServer } from '@hanekumi/test/api/testServer';
import fc from 'fast-check';
import { addVenues, deleteVenue, updateVenue } from './venueEditing.service';

const server = useTestServer();

const TOKYO = { lat: 35.68, lng: 139.76 };
const YOKOHAMA = { lat: 35.44, lng: 139.64 };
const OSAKA = { lat: 34.7, lng: 135.5 };

let user;
beforeAll(async () => {
  user = await server.addUser();
});
beforeEach(() => server.query('delete from venues; delete from venue_cells'));

const getMap = (query) => user.api.getVenueMap({ query });
const getNames = (venues) => venues.map(({ name }) => name);
const listNames = async (query) =>
  getNames(await user.api.listNearbyVenues({ query: { ...TOKYO, ...query } }));

/** Adds 30 × 30 venues about 1 km apart, north-east of `TOKYO`. */
async function addVenueGrid() {
  const venues = Array.from({ length: 900 }, (_, index) =>
    venueInput({
      name: `Gym ${index}`,
      kind: venueKinds[index % venueKinds.length],
      lat: TOKYO.lat + Math.floor(index / 30) / 100,
      lng: TOKYO.lng + (index % 30) / 100,
    }),
  );
  await addVenues(server.db, venues);
  return venues;
}

describe('getVenueMap', () => {
  test('returns the pins in the viewport', async () => {
    await addVenue(server, { name: 'Tokyo Gym', ...TOKYO });
    await addVenue(server, { name: 'Osaka Gym', ...OSAKA });
    expect(getNames((await getMap(boundsAround(TOKYO, 0.1))).pins)).toEqual(['Tokyo Gym']);
  });

  test('filters by kind before clustering', async () => {
    await addVenue(server, { name: 'Gym', ...TOKYO });
    await addVenue(server, { name: 'Shop', kind: 'shop', ...TOKYO });
    const map = await getMap({ ...JAPAN_BOUNDS, kind: 'shop' });
    expect(map).toMatchObject({ pins: [{ name: 'Shop' }], clusters: [] });
  });

  test('counts each venue once in a cluster', async () => {
    await addVenueGrid();
    expect(await getMap(JAPAN_BOUNDS)).toMatchObject({ pins: [], clusters: [{ count: 900 }] });
  });

  test('covers every venue of any viewport with at most 121 markers', async () => {
    const venues = await addVenueGrid();
    const viewports = fc
      .tuple(fc.constantFrom(...venues), fc.integer({ min: -20, max: 4 }))
      .map(([centre, exponent]) => boundsAround(centre, 1.5 ** exponent));

    const property = fc.asyncProperty(viewports, async (viewport) => {
      const { pins, clusters } = await getMap(viewport);
      const hasMarker = (venue) =>
        getNames(pins).includes(venue.name) ||
        clusters.some(({ bounds }) => isWithinBounds(venue, bounds));
      const visibleVenues = venues.filter((venue) => isWithinBounds(venue, viewport));
      expect(visibleVenues.filter((venue) => !hasMarker(venue))).toEqual([]);
      expect(pins.length + clusters.length).toBeLessThanOrEqual(121);
    });
    await fc.assert(property, { numRuns: 30 });
  });

  test('moves the pin of an updated venue', async () => {
    const { id } = await addVenue(server, TOKYO);
    await updateVenue(server.db, id, venueInput(OSAKA));
    expect(await getMap(JAPAN_BOUNDS)).toMatchObject({ pins: [{ id, ...OSAKA }], clusters: [] });
  });

  test('turns a cluster of two into a pin when one venue is deleted', async () => {
    const deleted = await addVenue(server, { name: 'Main hall' });
    await addVenue(server, { name: 'Annex' });
    await deleteVenue(server.db, deleted.id);
    expect(await getMap(JAPAN_BOUNDS)).toMatchObject({ pins: [{ name: 'Annex' }], clusters: [] });
  });
});

describe('listNearbyVenues', () => {
  test('sorts by distance', async () => {
    await addVenue(server, { name: 'Osaka Gym', ...OSAKA });
    await addVenue(server, { name: 'Yokohama Gym', ...YOKOHAMA });
    expect(await user.api.listNearbyVenues({ query: TOKYO })).toMatchObject([
      { name: 'Yokohama Gym', distanceKm: expect.closeTo(29, 0) },
      { name: 'Osaka Gym', distanceKm: expect.closeTo(402, 0) },
    ]);
  });

  test('returns the nearest 30', async () => {
    await addVenueGrid();
    const names = await listNames();
    expect(names).toHaveLength(30);
    expect(names.slice(0, 3)).toEqual(['Gym 0', 'Gym 1', 'Gym 30']);
  });

  test.each(['ｽﾎﾟｰﾂ', 'すぽーつ', '高島', '板橋区　センター'])(
    'finds a venue by %s',
    async (search) => {
      await addVenue(server, { name: '髙島スポーツセンター', address: '東京都板橋区' });
      await addVenue(server, { name: '文化センター' });
      expect(await listNames({ search })).toEqual(['髙島スポーツセンター']);
    },
  );

  test('treats SQL wildcards as text', async () => {
    await addVenue(server, { name: '100% Badminton' });
    await addVenue(server, { name: 'Central Gym' });
    expect(await listNames({ search: '%' })).toEqual(['100% Badminton']);
  });
});

describe('a second import', () => {
  test('does not duplicate a venue that was renamed since', async () => {
    const { id } = await addVenue(server, { name: 'Old name' });
    await updateVenue(server.db, id, venueInput({ name: 'New name' }));
    await addVenue(server, { name: 'Old name' });
    expect(await listNames()).toEqual(['New name']);
  });

  test('updates filled columns and keeps the values of blank ones', async () => {
    const { id } = await addVenue(server, { phone: '03-1111-1111', note: '8 courts' });
    await addVenue(server, { phone: '03-2222-2222' });
    const venue = await user.api.getVenue({ params: { venueId: id } });
    expect(venue).toMatchObject({ phone: '03-2222-2222', note: '8 courts' });
  });
});

test('an event keeps the name of its deleted venue', async () => {
  const { id, name } = await addVenue(server);
  const event = await addEvent(user, await server.addGroup(user), { venueId: id, venueName: name });
  await deleteVenue(server.db, id);
  const { event: savedEvent } = await user.api.getEvent({ params: { eventId: event.id } });
  expect(savedEvent).toMatchObject({ venueId: null, venueName: name });
});
