import { startHeadlessDevice } from '@hanekumi/test/app/headlessDevice';

const MINUTE_MS = 60_000;

let device;
/** Handles each `saveProfile` call. Health checks always pass. */
let handleWrite;
let sentSequences;

beforeEach(async () => {
  jest.useFakeTimers();
  handleWrite = jest.fn();
  sentSequences = [];
  async function backend(name, { body, writeSequence }) {
    if (name !== 'saveProfile') return;
    sentSequences.push(writeSequence);
    await handleWrite(body.displayName);
  }
  device = await startHeadlessDevice(() => backend);
});

afterEach(() => device.stop());

const queueName = (displayName, key = 'profile') =>
  device.app.queueWrite('saveProfile', { body: { displayName } }, { key, label: key });

function rejectNextWrites(count, error) {
  for (let index = 0; index < count; index++) handleWrite.mockRejectedValueOnce(error);
}

async function listWritesAfterRetries() {
  await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);
  return device.listQueuedWrites();
}

test('a write is retried through any number of 503 responses', async () => {
  rejectNextWrites(8, new device.app.ApiError('unavailable'));

  await queueName('Aiko');

  expect(await listWritesAfterRetries()).toEqual([]);
  expect(handleWrite).toHaveBeenCalledTimes(9);
});

test('network errors do not count towards the limit on 500 responses', async () => {
  rejectNextWrites(5, new device.app.NetworkError('unreachable'));
  rejectNextWrites(1, new device.app.ApiError('internal'));

  await queueName('Aiko');

  expect(await listWritesAfterRetries()).toEqual([]);
});

test('a write that keeps getting 500 from a healthy server is kept, and the next is sent', async () => {
  rejectNextWrites(4, new device.app.ApiError('internal'));

  await queueName('Aiko', 'first');
  await queueName('Ben', 'second');

  expect(await listWritesAfterRetries()).toMatchObject([
    { key: 'first', refusal: { code: 'internal' } },
  ]);
});

test('a write that does not fit on the device is reported as not saved, and is not sent', async () => {
  device.storage.capacity = 0;

  const error = await queueName('Aiko').catch((reason) => reason);

  expect(device.app.errorText(error)).toMatch(/^Not saved: this device is out of space/);
  expect(await listWritesAfterRetries()).toEqual([]);
  expect(handleWrite).not.toHaveBeenCalled();
});

test('a refusal that does not fit on the device does not block later writes', async () => {
  rejectNextWrites(2, new device.app.NetworkError('unreachable'));
  rejectNextWrites(1, new device.app.ApiError('forbidden'));
  await queueName('Aiko', 'first');
  await queueName('Ben', 'second');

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

  void queueName('Aiko');
  void queueName('Ben');

  expect(await listWritesAfterRetries()).toEqual([]);
  expect(handleWrite).toHaveBeenLastCalledWith('Ben');
});

describe('the write sequence', () => {
  test('advances only after the server has applied a write', async () => {
    rejectNextWrites(1, new device.app.NetworkError('timeout'));
    rejectNextWrites(1, new device.app.ApiError('forbidden'));

    for (const key of ['refused', 'first', 'second']) await queueName('Aiko', key);
    await listWritesAfterRetries();

    expect(sentSequences).toEqual([0, 0, 0, 1]);
  });

  test('is corrected by the server, without a refusal for the user', async () => {
    const details = { expectedSequence: 7 };
    rejectNextWrites(1, new device.app.ApiError('out_of_sequence', { details }));

    await queueName('Aiko');

    expect(await listWritesAfterRetries()).toEqual([]);
    expect(sentSequences).toEqual([0, 7]);
  });
});
