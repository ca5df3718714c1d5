import { createCsvFile } from '@hanekumi/test/api/tableFiles';
import { readTableFile } from '../imports/readTableFile';
import { readDegrees } from './readPosition';
import { venueFile } from './venueFile';

async function readVenues(lines) {
  return (await readTableFile(createCsvFile(lines), venueFile({ kind: 'tournament' }))).items;
}

test('the default kind applies only to rows without one', async () => {
  const venues = await readVenues(['名称,緯度,経度,種別', 'A,35,139,ショップ', 'B,35,139,']);
  expect(venues.map(({ kind }) => kind)).toEqual(['shop', 'tournament']);
});

test('a 種別 column of other categories is ignored', async () => {
  const venues = await readVenues(['名称,緯度,経度,種別', 'A,35,139,プール']);
  expect(venues).toMatchObject([{ kind: 'tournament' }]);
});

test('one cell can hold both coordinates', async () => {
  const venues = await readVenues(['name,location', 'A,"34.34,134.04"']);
  expect(venues).toMatchObject([{ lat: 34.34, lng: 134.04 }]);
});

test('a URL that is not http or https becomes plain text in the note', async () => {
  const venues = await readVenues(['name,lat,lng,url', 'A,35,139,javascript:alert(1)']);
  expect(venues).toMatchObject([{ url: null, note: 'javascript:alert(1)' }]);
});

test.each(['34.825', '北緯34.825度', '34°49′30″N', '34度49分30秒'])(
  'readDegrees parses %s',
  (text) => {
    expect(readDegrees(text)).toBeCloseTo(34.825, 6);
  },
);
