import { startHeadlessDevice } from '@hanekumi/test/app/headlessDevice';

const MINUTE_MS = 60_000;

let device;
/** Handles each `saveLanguage` call. Health checks always pass. */
let handleWrite;

beforeEach(async () => {
  jest.useFakeTimers();
  handleWrite = jest.fn();
  const backend = async (name, { body }) => name === 'saveLanguage' && handleWrite(body.language);
  device = await startHeadlessDevice(() => backend);
});

afterEach(() => device.stop());

const queueLanguage = (language, key = 'language') =>
  device.app.queueWrite('saveLanguage', { body: { language } }, { key, label: key });

function rejectNextWrites(count, error) {
  for (let index = 0; index < count; index++) handleWrite.mockRejectedValueOnce(error);
}

async function listWritesAfterRetries() {
  await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);
  return device.listQueuedWrites();
}

test('a write is retried through any number of 503 responses', async () => {
  rejectNextWrites(8, new device.app.ApiError('unavailable'));

  await queueLanguage('ja');

  expect(await listWritesAfterRetries()).toEqual([]);
  expect(handleWrite).toHaveBeenCalledTimes(9);
});

test('network errors do not count towards the limit on 500 responses', async () => {
  rejectNextWrites(5, new device.app.NetworkError('unreachable'));
  rejectNextWrites(1, new device.app.ApiError('internal'));

  await queueLanguage('ja');

  expect(await listWritesAfterRetries()).toEqual([]);
});

test('a write that keeps getting 500 from a healthy server is kept, and the next is sent', async () => {
  rejectNextWrites(4, new device.app.ApiError('internal'));

  await queueLanguage('ja', 'first');
  await queueLanguage('en', 'second');

  expect(await listWritesAfterRetries()).toMatchObject([
    { key: 'first', refusal: { code: 'internal' } },
  ]);
});

test('a write that does not fit on the device is reported as not saved, and is not sent', async () => {
  device.storage.capacity = 0;

  const error = await queueLanguage('ja').catch((reason) => reason);

  expect(device.app.errorText(error)).toMatch(/^Not saved: this device is out of space/);
  expect(await listWritesAfterRetries()).toEqual([]);
  expect(handleWrite).not.toHaveBeenCalled();
});

test('a refusal that does not fit on the device does not block later writes', async () => {
  rejectNextWrites(2, new device.app.NetworkError('unreachable'));
  rejectNextWrites(1, new device.app.ApiError('forbidden'));
  await queueLanguage('ja', 'first');
  await queueLanguage('en', 'second');

  device.storage.capacity = 0;

  expect(await listWritesAfterRetries()).toMatchObject([
    { key: 'first', refusal: { code: 'forbidden' } },
  ]);
});

test('two edits are sent in order when storing the first is slow', async () => {
  const { setItem } = device.storage;
  jest.spyOn(device.storage, 'setItem').mockImplementationOnce(async (key, value) => {
    await new Promise((resolve) => setTimeout(resolve, 100));
    await setItem(key, value);
  });

  void queueLanguage('ja');
  void queueLanguage('en');

  expect(await listWritesAfterRetries()).toEqual([]);
  expect(handleWrite).toHaveBeenLastCalledWith('en');
});
