import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { addVideo, quotaUsed } from '@hanekumi/test/api/addVideo';
import { useTestServer } from '@hanekumi/test/api/testServer';
import { skipVideoTests } from '@hanekumi/test/video/needsFfmpeg';
import { drawMatch } from '../../../../../bench/video/footage';
import { sweepJobs } from './lifecycle.service';

(skipVideoTests ? describe.skip : describe)('with ffmpeg', () => {
  const server = useTestServer();
  let match;
  beforeAll(async () => {
    const file = path.join(server.dependencies.settings.MEDIA_DIR, 'match.mp4');
    match = readFileSync(await drawMatch(file, { points: 2 }));
  });

  const folderOf = ({ id }) => server.dependencies.mediaStore.pathOf(id);
  const noticesFor = async ({ id }) =>
    (await server.query('select notice from notifications where user_id = $1', [id])).map(
      ({ notice }) => notice,
    );

  function startWorker() {
    const names = [
      'DATABASE_URL',
      'PUBLIC_URL',
      'SIGNING_SECRET',
      'SMTP_URL',
      'MAIL_FROM',
      'MEDIA_DIR',
    ];
    const settings = names.map((name) => [name, server.dependencies.settings[name]]);
    return spawn(process.execPath, ['--import', 'tsx', path.join(__dirname, '../../worker.ts')], {
      env: { ...process.env, ...Object.fromEntries(settings) },
      stdio: ['ignore', 'ignore', 'inherit'],
    });
  }

  test('a job outlives a worker that is killed in the middle of it', async () => {
    const user = await server.addUser();
    const video = await addVideo(user, match);
    const worker = startWorker();
    const exit = once(worker, 'exit');
    while (worker.exitCode === null && (await video.read()).status === 'queued')
      await setTimeout(20);
    worker.kill('SIGKILL');
    await exit;

    await sweepJobs(server.db);
    expect((await video.read()).status).toBe('processing');
    await server.query(`update video_jobs set heard_at = now() - interval '1 minute'`);
    await sweepJobs(server.db);
    await server.runJobs();

    expect(await video.read()).toMatchObject({
      status: 'done',
      durationSec: 30,
      cut: { kept: { length: 2 } },
    });
    expect(readdirSync(folderOf(video))).toHaveLength(3);
    expect(await noticesFor(user)).toEqual([{ kind: 'video_done', videoJobId: video.id }]);
    expect(await quotaUsed(user)).toBe(1);
  });

  test.each([
    ['damaged', () => match.subarray(0, match.length / 2)],
    ['not_video', () => Buffer.from('%PDF-1.7 entry form')],
  ])('a file fails as %s, with a refund, a notice and no upload left', async (failure, bytes) => {
    const user = await server.addUser();
    const video = await addVideo(user, bytes());
    await server.runJobs();

    expect(await video.read()).toMatchObject({ status: 'failed', failure });
    expect(await quotaUsed(user)).toBe(0);
    expect(await noticesFor(user)).toEqual([{ kind: 'video_failed', videoJobId: video.id }]);
    expect(existsSync(folderOf(video))).toBe(false);
  });
});
