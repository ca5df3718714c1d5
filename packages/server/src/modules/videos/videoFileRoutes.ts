import path from 'node:path';
import { ApiError } from '@hanekumi/shared';
import { Server } from '@tus/server';
import express from 'express';
import { SOURCE, uploadIdOf } from '../../adapters/mediaStore';
import type { Dependencies } from '../../dependencies';
import { loggable } from '../../logger';
import { finishUpload } from './lifecycle.service';
import { verifyGrant, VIDEO_FILES_PATH } from './signedUrls';

function uploadServer({ db, logger, mediaStore }: Dependencies): Server {
  const finish = (uploadId: string): Promise<void> => finishUpload(db, path.dirname(uploadId));
  return new Server({
    path: VIDEO_FILES_PATH,
    datastore: mediaStore.uploads,
    getFileIdFromRequest: ({ url }) => uploadIdOf(new URL(url).pathname.split('/').at(-2)!),
    // If the last byte arrived but the job was not queued, the client's next question mends it.
    async onIncomingRequest({ method }, uploadId) {
      if (method !== 'HEAD') return;
      const { offset, size } = await mediaStore.uploads.getUpload(uploadId);
      if (offset === size) await finish(uploadId);
    },
    onUploadFinish: (_request, upload) => finish(upload.id).then(() => ({})),
    onResponseError(_request, error) {
      if ('status_code' in error && error.status_code < 500) return error;
      logger.error('An upload failed', loggable('body' in error ? error.body : error));
      return { status_code: 500, body: 'The upload could not be stored' };
    },
  });
}

/** Uploads and downloads. The signature stands in for a session, since players send no token. */
export function videoFileRoutes(dependencies: Dependencies): express.Router {
  const { settings, mediaStore } = dependencies;
  const uploads = uploadServer(dependencies);
  const router = express.Router({ strict: true });

  router.all('/:jobId/:file', async (request, response, next) => {
    const { jobId, file } = verifyGrant(settings, { ...request.query, ...request.params });
    const { method } = request;
    if (file === SOURCE && request.get('Tus-Resumable') && ['HEAD', 'PATCH'].includes(method)) {
      return uploads.handle(request, response);
    }
    if (!['HEAD', 'GET'].includes(method)) return next();

    const extension = path.extname(file) || '.mp4';
    const headers = {
      'Cache-Control': 'private, max-age=3600',
      'Content-Type': extension === '.jpg' ? 'image/jpeg' : 'video/mp4',
      'Content-Disposition': `attachment; filename="hanekumi-${jobId.slice(0, 8)}${extension}"`,
    };
    response.sendFile(file, { root: mediaStore.pathOf(jobId), headers }, (error?: Error) => {
      // A player drops its request whenever it seeks, which is no failure.
      if (!error || response.headersSent || request.destroyed) return;
      const { status } = error as { status?: number };
      if (status === 416) response.sendStatus(status);
      else next(status === 404 ? new ApiError('not_found') : error);
    });
  });
  return router;
}
