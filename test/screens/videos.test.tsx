import { randomBytes } from 'node:crypto';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { fireEvent, screen } from 'expo-router/testing-library';
import { useVideoPlayer } from 'expo-video';
import { renderApp, wait } from '../app/renderApp';
import {
  fileContents,
  handleOffsetRequest,
  resetFileSystem,
  tusEndpoint,
} from '../video/memoryFileSystem';

jest.mock('expo-file-system', () => require('../video/memoryFileSystem'));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  UIImagePickerPreferredAssetRepresentationMode: { Current: 'current' },
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));
jest.mock('expo-video', () => ({
  useVideoPlayer: jest.fn(),
  VideoView: require('react-native').View,
}));
// Metro resolves the package's `browser` entry, whereas Jest resolves `main`.
jest.mock('tus-js-client', () => require('tus-js-client/lib.es5/browser'));

const MEGABYTE = 1024 ** 2;
const RETRIES_EXHAUSTED_MS = 40_000;
const PROCESSING_MS = 5000;

let player;
beforeEach(() => {
  jest.clearAllMocks();
  resetFileSystem();
  global.fetch = handleOffsetRequest;
  player = {
    currentTime: 0,
    status: 'readyToPlay',
    play: jest.fn(),
    replaceAsync: jest.fn(),
    addListener: () => ({ remove() {} }),
  };
  useVideoPlayer.mockReturnValue(player);
});

async function press(name, index = 0) {
  fireEvent.press((await screen.findAllByRole('button', { name }))[index]);
  await wait(300);
}

async function pickVideo({ seconds = 60, bytes = randomBytes(1000) } = {}) {
  const uri = 'file:///cache/ImagePicker/copy.mov';
  fileContents.set(uri, bytes);
  tusEndpoint.uploadLength = bytes.length;
  launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri, fileName: 'IMG_0042.MOV', duration: seconds * 1000 }],
  });
  await screen.findByText('10 cuts left this month');
  await press('Choose a video');
}

async function openFinishedCut() {
  const app = await renderApp('/videos', { arrange: ({ world }) => world.addCutVideo() });
  await press(/match\.mp4/);
  await screen.findByText('Rally 1 of 2');
  return app;
}

describe('upload', () => {
  test('a video over 600 s is refused, and its cached copy is deleted', async () => {
    await renderApp('/videos');
    await pickVideo({ seconds: 601 });
    expect(screen.getByText(/Videos are limited to 10 minutes/)).toBeOnTheScreen();
    expect(fileContents.size).toBe(0);
  });

  test('a broken upload resumes at the server offset, in chunks of at most 8 MB', async () => {
    const bytes = randomBytes(12 * MEGABYTE);
    const app = await renderApp('/videos');
    tusEndpoint.disconnectAtOffset = 9 * MEGABYTE;
    await pickVideo({ bytes });
    await press('Upload');
    await wait(RETRIES_EXHAUSTED_MS);
    expect(screen.getByText(/The upload is paused/)).toBeOnTheScreen();

    tusEndpoint.disconnectAtOffset = Infinity;
    await app.setOffline(true);
    await app.setOffline(false);
    await wait(300);
    expect(tusEndpoint.chunkSizes).toEqual([8 * MEGABYTE, 4 * MEGABYTE, 3 * MEGABYTE]);
    expect(tusEndpoint.receivedBytes.equals(bytes)).toBe(true);
    expect(fileContents.size).toBe(0);
  });

  test('cancelling releases the quota, the cached copy and the wake lock', async () => {
    await renderApp('/videos');
    tusEndpoint.disconnectAtOffset = 10;
    await pickVideo();
    await press('Upload');
    expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);

    await press('Stop IMG_0042.MOV');
    await press('Stop');
    expect(screen.getByText('0/10 used')).toBeOnTheScreen();
    expect(fileContents.size).toBe(0);
    expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
  });

  test('the daily cap is reported, and the picked video stays selected', async () => {
    const app = await renderApp('/videos');
    app.fake.refusals.createVideoJob = 'rate_limited';
    await pickVideo();
    await press('Upload');
    expect(screen.getByText(/Try again tomorrow/)).toBeOnTheScreen();
    expect(screen.getByText('IMG_0042.MOV')).toBeOnTheScreen();
  });

  test('picking is disabled while offline', async () => {
    const app = await renderApp('/videos');
    await screen.findByText('10 cuts left this month');
    await app.setOffline(true);
    expect(screen.getAllByText('You are offline')).not.toHaveLength(0);
    expect(screen.getByRole('button', { name: 'Choose a video' })).toBeDisabled();
  });
});

describe('result', () => {
  test('the next rally is sought in the time base of the cut', async () => {
    await openFinishedCut();
    await press('Next rally');
    expect(player.currentTime).toBeCloseTo(15, 0);
    expect(screen.getByText('Rally 2 of 2')).toBeOnTheScreen();
  });

  test('a removed gap plays from the original', async () => {
    await openFinishedCut();
    fireEvent.press(screen.getByText('0:20–0:40'));
    await wait(300);
    expect(player.replaceAsync).toHaveBeenCalledWith('source');
    expect(player.currentTime).toBeCloseTo(20, 0);
  });

  test('a correction survives a restart, and is then exported', async () => {
    const app = await openFinishedCut();
    const [job] = app.fake.world.videoJobs;
    await press(/Restore: Waiting/, 1);
    await app.restart(`/videos/${job.id}`);
    await press('Export again');
    await wait(PROCESSING_MS);
    expect(screen.getByText('Cut 0:50')).toBeOnTheScreen();
  });

  test('saving adds the output to the photo library with write-only permission', async () => {
    let savedContent;
    requestPermissionsAsync.mockResolvedValue({ granted: true });
    Asset.create.mockImplementation((uri) => (savedContent = String(fileContents.get(uri))));
    await openFinishedCut();
    await press('Save to photo library');
    expect(requestPermissionsAsync).toHaveBeenCalledWith(true, []);
    expect(savedContent).toBe('content of cut.mp4');
    expect(fileContents.size).toBe(0);
  });

  test('a denied photo permission is explained', async () => {
    requestPermissionsAsync.mockResolvedValue({ granted: false });
    await openFinishedCut();
    await press('Save to photo library');
    expect(screen.getByText('Allow Hanekumi to add to your photos.')).toBeOnTheScreen();
    expect(Asset.create).not.toHaveBeenCalled();
  });
});
