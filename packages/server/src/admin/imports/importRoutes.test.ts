import { venueInput } from '@hanekumi/test/api/addVenue';
import { operatorBrowser } from '@hanekumi/test/api/consoleBrowser';
import { useTestServer } from '@hanekumi/test/api/testServer';
import { MAX_FILE_BYTES } from '../../modules/imports/fileLimits';
import { commitImport, holdImport } from '../../modules/imports/imports.service';
import { addVenues } from '../../modules/venues/venueEditing.service';

const server = useTestServer();

const VENUES_CSV = 'name,lat,lng\nEast Gym,35.1,139.1\nWest Gym,35.2,139.2';

let operator;
beforeAll(async () => {
  operator = await operatorBrowser(server);
});
beforeEach(() => server.query('delete from venues; delete from pending_imports'));

const uploadVenues = (content) =>
  operator.upload('/admin/venues/import', '会場.csv', content, { kind: 'shop' });
const commitPreview = ({ redirects }) => operator.post(new URL(redirects[0]).pathname);
const listVenues = () => server.query('select name, kind from venues order by name');

test('the preview shows the rows and saves none', async () => {
  const { text } = await uploadVenues(VENUES_CSV);
  expect(text).toMatch(/会場\.csv.*East Gym.*West Gym/s);
  expect(await listVenues()).toEqual([]);
});

test('the commit saves every row with the selected kind', async () => {
  await commitPreview(await uploadVenues(VENUES_CSV));
  expect(await listVenues()).toEqual([
    { name: 'East Gym', kind: 'shop' },
    { name: 'West Gym', kind: 'shop' },
  ]);
});

test('a second import adds only the new rows', async () => {
  await commitPreview(await uploadVenues(VENUES_CSV));
  const preview = await uploadVenues(`${VENUES_CSV}\nNorth Gym,35.3,139.3`);
  expect(preview.text).toContain('<dt>New</dt><dd>1</dd>');
  await commitPreview(preview);
  expect(await listVenues()).toHaveLength(3);
});

test('one invalid row rejects the whole file', async () => {
  const { text } = await uploadVenues(`${VENUES_CSV}\nNorth Gym,,139.3`);
  expect(text).toMatch(/<strong>4<\/strong>.*latitude \(緯度\) is empty/);
  expect(await server.query('select id from pending_imports')).toEqual([]);
});

test('a failure during the commit rolls back the rows already saved', async () => {
  const pending = { fileName: 'venues.csv', items: [venueInput()], skippedSheets: [] };
  const id = await holdImport(server.db, 'venues', pending);
  const commit = commitImport(server.db, { id, importer: 'venues' }, async (tx, items) => {
    await addVenues(tx, items);
    throw new Error('Connection lost');
  });
  await expect(commit).rejects.toThrow('Connection lost');
  expect(await listVenues()).toEqual([]);
});

test('an upload over MAX_FILE_BYTES is rejected with the limit', async () => {
  const { status, text } = await uploadVenues(Buffer.alloc(MAX_FILE_BYTES + 1));
  expect(status).toBe(413);
  expect(text).toContain('10 MB');
});

describe.each(['ja', 'en'])('the %s template', (language) => {
  test.each(['/admin/venues/import', '/admin/results/import', '/admin/results/import-senior'])(
    'of %s can be imported',
    async (path) => {
      const template = await operator.get(`${path}/template.csv?language=${language}`);
      const preview = await operator.upload(path, 'template.csv', template.text, { kind: 'shop' });
      expect((await commitPreview(preview)).text).toMatch(/Imported 1 row|1行を取り込みました/);
    },
  );
});
