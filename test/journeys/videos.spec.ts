import { readFileSync } from 'node:fs';
import { startWorker } from '@hanekumi/server/src/jobs/runner';
import { drawMatch, POINT_SECONDS } from '../../bench/video/footage';
import { addVideo, quotaUsed, setQuotaUsed } from '../api/addVideo';
import { skipVideoTests } from '../video/needsFfmpeg';
import { expect, test as base } from './support/fixtures';
import { press } from './support/pressing';

const PROCESSING_TIMEOUT = { timeout: 90_000 };
const UPLOAD_URL_PATTERN = '**/video-files/*/source?*';

const test = base.extend({
  /** Starts the production worker pools, with the ffmpeg cutter, until the test ends. */
  runWorker: async ({ server }, use) => {
    let stopWorker;
    await use(async () => (stopWorker = await startWorker(server.dependencies)));
    await stopWorker?.();
  },
});

test.skip(skipVideoTests, 'ffmpeg was not found');

/** A silent 256x144 match, with one rally every 15 s. */
const createMatchFile = (seconds) =>
  drawMatch(test.info().outputPath('match.mp4'), {
    points: seconds / POINT_SECONDS,
    soundCodec: null,
  });

async function pickFile(page, file, buttonName = 'Choose a video') {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, buttonName)]);
  await chooser.setFiles(file);
}

const getPlayerDuration = (page) => page.locator('video').evaluate((video) => video.duration);

test(
  'an 11-minute video is refused, and the quota is unchanged',
  { tag: '@acceptance-8' },
  async ({ server, openApp }) => {
    const user = await server.addUser();
    const page = await openApp(user, '/videos');
    await pickFile(page, await createMatchFile(660));

    await expect(page.getByText('Videos are limited to 10 minutes')).toBeVisible();
    await expect(page.getByText('0/10 used')).toBeVisible();
    expect(await user.api.listVideoJobs()).toMatchObject({ quota: { used: 0 }, jobs: [] });
  },
);

test(
  'a 5-minute video at quota 9/10 is cut while the app is closed',
  { tag: '@acceptance-9' },
  async ({ server, openApp, runWorker }) => {
    const user = await server.addUser();
    await setQuotaUsed(server, user, 9);
    const page = await openApp(user, '/videos');
    await expect(page.getByText('1 cut left this month')).toBeVisible();
    await pickFile(page, await createMatchFile(300));
    await press(page, 'Upload');
    await expect(page.getByText('Waiting to start')).toBeVisible();
    await page.close();

    await runWorker();
    await expect
      .poll(() => user.api.listPushMessages(), PROCESSING_TIMEOUT)
      .toMatchObject([{ notice: { kind: 'video_done' } }]);

    const reopenedPage = await openApp(user, '/videos');
    await expect(reopenedPage.getByRole('status').getByText('Your video is ready')).toBeVisible();
    await expect(reopenedPage.getByText('Done', { exact: true })).toBeVisible();
    await expect(reopenedPage.getByText('10/10 used')).toBeVisible();
    await expect(reopenedPage.getByRole('button', { name: 'Choose a video' })).toBeDisabled();
    await press(reopenedPage, /match\.mp4/);
    await expect(reopenedPage.getByText('Rally 1 of 20')).toBeVisible();
  },
);

test('a cut is corrected, exported without quota, and downloaded', async ({
  server,
  openApp,
  runWorker,
}) => {
  const user = await server.addUser();
  const video = await addVideo(user, readFileSync(await createMatchFile(45)));
  await runWorker();
  const page = await openApp(user, `/videos/${video.id}`);
  await expect(page.getByText('Rally 1 of 3')).toBeVisible(PROCESSING_TIMEOUT);
  const [firstRally, secondRally] = (await video.read()).cut.kept;

  await test.step('the preview jumps to the next rally', async () => {
    await press(page, 'Next rally');
    await expect(page.getByText('Rally 2 of 3')).toBeVisible();
  });

  await test.step('the export has the restored gap and lacks the dropped rally', async () => {
    await page.getByRole('button', { name: 'Restore: Waiting' }).nth(1).click();
    await press(page, 'Drop: Rally 3');
    await press(page, 'Export again');
    const [start, end] = [firstRally[0], secondRally[1]];
    await expect.poll(() => getPlayerDuration(page)).toBeCloseTo(end - start, 0);
    expect((await video.read()).cut.kept).toEqual([[start, end]]);
    expect(await quotaUsed(user)).toBe(1);
  });

  await test.step('the download is the new export', async () => {
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      press(page, 'Download video'),
    ]);
    const outputFile = server.dependencies.mediaStore.pathOf(video.id, (await video.read()).cut.id);
    expect(readFileSync(await download.path()).equals(readFileSync(outputFile))).toBe(true);
  });
});

test('an upload that the app did not finish resumes after a restart', async ({
  server,
  openApp,
  runWorker,
}) => {
  const matchFile = await createMatchFile(15);
  const page = await openApp(await server.addUser(), '/videos');
  await page.route(UPLOAD_URL_PATTERN, (route) => route.abort());
  await pickFile(page, matchFile);
  await press(page, 'Upload');
  await expect(page.getByText('Keep the app open')).toBeVisible();

  await page.reload();
  await page.unroute(UPLOAD_URL_PATTERN);
  await runWorker();
  await pickFile(page, matchFile, 'Carry on uploading');
  await expect(page.getByText('Done', { exact: true })).toBeVisible(PROCESSING_TIMEOUT);
  await expect(page.getByText('1/10 used')).toBeVisible();
});

test('a renamed document fails with its reason and a refund', async ({
  server,
  openApp,
  runWorker,
}) => {
  await runWorker();
  const page = await openApp(await server.addUser(), '/videos');
  await pickFile(page, {
    name: 'form.mp4',
    mimeType: 'video/mp4',
    buffer: Buffer.from('%PDF-1.7'),
  });
  await press(page, 'Upload');

  await expect(page.getByText('This file is not an MP4, MOV or WebM video.')).toBeVisible();
  await expect(page.getByText('0/10 used')).toBeVisible();
});
