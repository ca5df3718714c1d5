import { randomUUID } from 'node:crypto';
import { ApiError, keptSpans, mergeSpans, spansLength, videoPieces } from '@hanekumi/shared';

const PROCESSING_MS = 3000;
const RALLIES = [
  [5, 20],
  [40, 55],
];

function finish(job, pieces = videoPieces(RALLIES, job.durationSec)) {
  const kept = mergeSpans(keptSpans(pieces));
  const cut = { id: randomUUID(), pieces, kept, outputUrl: 'cut.mp4', originalUrl: 'source' };
  return Object.assign(job, { status: 'done', cut, cutSec: spansLength(kept), uploadUrl: null });
}

function process(job, pieces?) {
  setTimeout(() => finish(job, pieces), PROCESSING_MS);
  return Object.assign(job, { status: 'processing', progress: 0.5, uploadUrl: null });
}

export const videosFake = (world) => {
  world.videoJobs = [];
  world.videoQuota = { month: '2027-01', used: 0, limit: 10 };
  world.finishVideoUpload = () => process(world.videoJobs[0]);
  world.addCutVideo = () =>
    finish(add({ id: randomUUID(), name: 'match.mp4', durationSec: 60, sizeBytes: 1000 }));

  function add(video) {
    const job = {
      ...video,
      status: 'uploading',
      progress: 0,
      failure: null,
      cut: null,
      cutSec: null,
      posterUrl: null,
      uploadUrl: `http://localhost/uploads/${video.id}`,
      createdAt: new Date().toISOString(),
      expiresAt: new Date(Date.now() + 30 * 86_400_000).toISOString(),
    };
    world.videoJobs.unshift(job);
    world.videoQuota.used++;
    return job;
  }

  function find({ params }) {
    const job = world.videoJobs.find(({ id }) => id === params.videoJobId);
    if (!job) throw new ApiError('not_found');
    return job;
  }

  return {
    listVideoJobs: () => ({ quota: world.videoQuota, jobs: world.videoJobs }),
    createVideoJob: ({ body }) => add(body),
    getVideoJob: find,
    exportVideoJob(call) {
      const job = find(call);
      return process(
        job,
        job.cut.pieces.map((piece, i) => ({ ...piece, kept: call.body.keep[i] })),
      );
    },
    deleteVideoJob(call) {
      const job = find(call);
      if (!job.cut) world.videoQuota.used--;
      world.videoJobs = world.videoJobs.filter((other) => other !== job);
    },
  };
};
