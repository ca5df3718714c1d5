import { existsSync, readdirSync, writeFileSync } from 'node:fs';
import { delayedCutter } from '@hanekumi/dev/server/delayedCutter';
import {
  addCutVideo,
  addVideo,
  newVideo,
  quotaUsed,
  sendChunk,
  setQuotaUsed,
} from '@hanekumi/test/api/addVideo';
import { useTestServer } from '@hanekumi/test/api/testServer';
import { sweepJobs } from './lifecycle.service';
import { processJob } from './processing.service';
import { quotaMonth } from './quota.service';
import { signedUrl } from './signedUrls';
import { videoPrivacy } from './videos.privacy';

const videoCutter = delayedCutter(0);
const server = useTestServer({ adapters: { videoCutter } });

let user;
beforeEach(async () => (user = await server.addUser()));
afterEach(() => jest.restoreAllMocks());

const create = (details?) => user.api.createVideoJob({ body: newVideo(details) });
const pathOf = (id, file?) => server.dependencies.mediaStore.pathOf(id, file);
const statusOf = async ({ id }) =>
  (await user.api.getVideoJob({ params: { videoJobId: id } })).status;
const askOffset = async ({ uploadUrl }) => {
  const { headers } = await fetch(uploadUrl, {
    method: 'HEAD',
    headers: { 'Tus-Resumable': '1.0.0' },
  });
  return headers.get('Upload-Offset');
};

async function sweepAfter(interval) {
  const older = 'update video_jobs set expires_at = expires_at - $1::interval where user_id = $2';
  await server.query(older, [interval, user.id]);
  await Promise.all([sweepJobs(server.db), sweepJobs(server.db)]);
  await server.runJobs();
}

describe('quota', () => {
  test('twenty simultaneous requests at 9/10 admit one', async () => {
    await setQuotaUsed(server, user, 9);
    const answers = await Promise.allSettled(Array.from({ length: 20 }, () => create()));
    const outcomes = answers.map(({ value, reason }) => value?.status ?? reason.code).sort();
    expect(outcomes).toEqual(['uploading', ...Array(19).fill('video_quota_used')]);
    expect(await user.api.listVideoJobs()).toMatchObject({ quota: { used: 10 }, jobs: [{}] });
  });

  test('a repeated request is charged once, and a refused one not at all', async () => {
    jest.spyOn(server.dependencies.mediaStore, 'getFreeBytes').mockResolvedValue(Infinity);
    const body = newVideo({ durationSec: 600, sizeBytes: 4 * 1024 ** 3 });
    await Promise.all([create(body), create(body)]);
    await expect(create({ durationSec: 601 })).rejects.toMatchObject({ code: 'video_too_long' });
    await expect(create({ sizeBytes: body.sizeBytes + 1 })).rejects.toMatchObject({
      code: 'video_too_large',
    });
    expect(await quotaUsed(user)).toBe(1);

    const stranger = await server.addUser();
    await expect(stranger.api.createVideoJob({ body })).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  test('the month turns at midnight in Tokyo', () => {
    jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-31T15:00:00Z'));
    expect(quotaMonth()).toBe('2027-02');
  });

  test('an abandoned upload is refunded once, to the month that paid', async () => {
    const { id } = await create();
    await server.query(`update video_jobs set quota_month = '2020-01' where id = $1`, [id]);
    await server.query(`update video_quotas set month = '2020-01', used = 5 where user_id = $1`, [
      user.id,
    ]);
    await setQuotaUsed(server, user, 3);

    await sweepAfter('25 hours');
    expect((await user.api.listVideoJobs()).jobs).toMatchObject([
      { status: 'failed', failure: 'abandoned' },
    ]);
    expect(existsSync(pathOf(id))).toBe(false);
    await user.api.deleteVideoJob({ params: { videoJobId: id } });
    const months = 'select used from video_quotas where user_id = $1 order by month';
    expect(await server.query(months, [user.id])).toEqual([{ used: 4 }, { used: 3 }]);
  });

  test('cancelling refunds, even during processing, and deleting a finished cut does not', async () => {
    const finished = await addCutVideo(server, user);
    const cancelled = await addVideo(user);
    jest
      .spyOn(videoCutter, 'poster')
      .mockImplementation(() => user.api.deleteVideoJob({ params: cancelled.params }));
    await user.api.deleteVideoJob({ params: finished.params });
    await server.runJobs();
    expect(await user.api.listVideoJobs()).toMatchObject({ quota: { used: 1 }, jobs: [] });
    expect([finished, cancelled].filter(({ id }) => existsSync(pathOf(id)))).toEqual([]);
  });

  test('refunded attempts still count towards the day', async () => {
    for (let i = 0; i < 30; i++)
      await user.api.deleteVideoJob({ params: { videoJobId: (await create()).id } });
    await expect(create()).rejects.toMatchObject({ code: 'rate_limited' });
  });
});

describe('files', () => {
  test('an upload resumes where it stopped, and takes no more than it declared', async () => {
    const job = await create();
    await sendChunk(job.uploadUrl, 0, '0123');
    expect(await askOffset(job)).toBe('4');
    expect((await sendChunk(job.uploadUrl, 0, '0123')).status).toBe(409);
    expect((await sendChunk(job.uploadUrl, 4, '456789 and more')).status).toBe(413);
    expect(await statusOf(job)).toBe('uploading');
    await sendChunk(job.uploadUrl, 4, '456789');
    expect(await statusOf(job)).toBe('queued');
  });

  test('an upload that ended as its server died is queued when the app asks again', async () => {
    const job = await create();
    writeFileSync(pathOf(job.id, 'source'), '0123456789');
    expect([await askOffset(job), await statusOf(job)]).toEqual(['10', 'queued']);
  });

  test('the output is served in ranges, at its signed address alone', async () => {
    const video = await addCutVideo(server, user);
    const other = await addCutVideo(server, await server.addUser());
    const { outputUrl, originalUrl } = (await video.read()).cut;

    const part = await fetch(outputUrl, { headers: { Range: 'bytes=2-5' } });
    expect([part.status, part.headers.get('Content-Type'), await part.text()]).toEqual([
      206,
      'video/mp4',
      '2345',
    ]);
    expect((await fetch(outputUrl, { headers: { Range: 'bytes=50-' } })).status).toBe(416);

    const expired = { jobId: video.id, file: 'source', expires: Date.now() - 1 };
    for (const url of [
      outputUrl.split('?')[0],
      outputUrl.replace('expires=', 'expires=9'),
      originalUrl.replace(video.id, other.id),
      signedUrl(server.dependencies.settings, expired),
    ]) {
      expect([(await fetch(url)).status, (await sendChunk(url, 0, 'x')).status]).toEqual([
        403, 403,
      ]);
    }
    expect((await sendChunk(originalUrl, 10, 'x')).status).toBe(404);
  });

  test('everything goes after 30 days, or with the account', async () => {
    const old = await addCutVideo(server, user);
    const { outputUrl } = (await old.read()).cut;
    await sweepAfter('29 days');
    expect(await statusOf(old)).toBe('done');
    await sweepAfter('25 hours');
    expect([existsSync(pathOf(old.id)), (await fetch(outputUrl)).status]).toEqual([false, 404]);

    const recent = await addCutVideo(server, user);
    await videoPrivacy.beforeDeletion(server.db, user.id);
    await server.runJobs();
    expect(existsSync(pathOf(recent.id))).toBe(false);
  });
});

test('a worker that shuts down requeues its job', async () => {
  const video = await addVideo(user);
  await processJob(server.dependencies, video.id, AbortSignal.abort());
  expect(await statusOf(video)).toBe('queued');
});

describe('corrections', () => {
  const correct = ({ params }, ...keep) =>
    user.api.exportVideoJob({ params, body: { keep: keep.map(Boolean) } });

  test('replace the output without spending quota or extending its life', async () => {
    const video = await addCutVideo(server, user);
    const { expiresAt, cut } = await video.read();
    await expect(correct(video, 0, 0, 0, 0, 0)).rejects.toMatchObject({
      code: 'video_nothing_kept',
    });
    await expect(correct(video, 1)).rejects.toMatchObject({ code: 'invalid_input' });
    await correct(video, 0, 1, 1, 0, 0);
    await expect(correct(video, 1, 1, 1, 1, 1)).rejects.toMatchObject({ code: 'video_not_ready' });

    await server.runJobs();
    expect(await video.read()).toMatchObject({
      status: 'done',
      expiresAt,
      cut: { kept: [[3, 18]] },
    });
    expect(readdirSync(pathOf(video.id))).not.toContain(cut.id);
    expect(await quotaUsed(user)).toBe(1);
  });

  test('a full disk fails a new job with a refund, and leaves an earlier cut as it was', async () => {
    const corrected = await addCutVideo(server, user);
    const { cut } = await corrected.read();
    const fresh = await addVideo(user);
    await correct(corrected, 1, 1, 1, 1, 1);
    const exports = jest.spyOn(videoCutter, 'export').mockRejectedValue(new Error('ENOSPC'));

    await server.runJobs();
    expect(exports).toHaveBeenCalledTimes(6);
    expect(await corrected.read()).toMatchObject({
      status: 'done',
      failure: 'server_fault',
      cut: { id: cut.id },
    });
    expect(await fresh.read()).toMatchObject({ status: 'failed', failure: 'server_fault' });
    expect(await quotaUsed(user)).toBe(1);
  });
});
