import { randomUUID } from 'node:crypto';
import { delayedCutter } from '@hanekumi/dev/server/delayedCutter';
import { processJob } from '@hanekumi/server/src/modules/videos/processing.service';

export const newVideo = (details = {}) => ({
  id: randomUUID(),
  name: 'match.mp4',
  durationSec: 300,
  sizeBytes: 10,
  ...details,
});

export const sendChunk = (url, offset, body) =>
  fetch(url, {
    method: 'PATCH',
    body,
    headers: {
      'Tus-Resumable': '1.0.0',
      'Content-Type': 'application/offset+octet-stream',
      'Upload-Offset': String(offset),
    },
  });

/** A job that is uploaded, and waits on the queue. */
export async function addVideo(user, bytes = Buffer.from('0123456789')) {
  const job = await user.api.createVideoJob({ body: newVideo({ sizeBytes: bytes.length }) });
  await sendChunk(job.uploadUrl, 0, bytes);
  const params = { videoJobId: job.id };
  return { id: job.id, params, read: () => user.api.getVideoJob({ params }) };
}

/** A job that is done, with a gap, a rally, a gap, a rally and a gap. */
export async function addCutVideo(server, user) {
  const video = await addVideo(user);
  const dependencies = { ...server.dependencies, videoCutter: delayedCutter(0) };
  await processJob(dependencies, video.id, new AbortController().signal);
  return video;
}

export async function setQuotaUsed(server, user, used) {
  const { month, limit } = (await user.api.listVideoJobs()).quota;
  await server.query('insert into video_quotas values ($1, $2, $3, $4)', [
    user.id,
    month,
    used,
    limit,
  ]);
}

export const quotaUsed = async (user) => (await user.api.listVideoJobs()).quota.used;
