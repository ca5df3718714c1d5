import { toast } from '../../store/toasts';
import { useVideoUploads, type VideoUpload } from '../../store/videoUploads';
import { refreshQueries } from '../api/queries';
import { i18n } from '../i18n';
import type { PickedVideo } from './pickedVideo';

/** Small enough to pass a weak mobile connection within the server's five minutes a request. */
const CHUNK_BYTES = 8 * 1024 ** 2;
const RETRY_DELAYS_MS = [0, 1000, 3000, 5000, 10_000, 20_000];

/** Sends a video to its job's address, from wherever the server has got to. */
export function uploadVideo(jobId: string, uploadUrl: string, video: PickedVideo): void {
  const current = (): VideoUpload | undefined => useVideoUploads.getState()[jobId];
  const show = (upload: VideoUpload | undefined): void =>
    useVideoUploads.setState({ [jobId]: upload });
  const update = (changes: Partial<VideoUpload>): void => {
    const upload = current();
    if (upload) show({ ...upload, ...changes });
  };

  const transfer = video.createUpload({
    uploadUrl,
    chunkSize: CHUNK_BYTES,
    retryDelays: RETRY_DELAYS_MS,
    storeFingerprintForResuming: false,
    onProgress: (sent, total) => update({ progress: sent / total }),
    onError() {
      update({ paused: true });
      void refreshQueries('listVideoJobs');
    },
    onSuccess() {
      toast.success(i18n.t('videos:uploaded'));
      // The row keeps its full bar until the list says that the job is queued.
      void refreshQueries('listVideoJobs').then(stop);
    },
  });

  function stop(): void {
    void transfer.abort();
    video.release();
    show(undefined);
  }

  function resume(): void {
    if (!current()?.paused) return;
    update({ paused: false });
    transfer.start();
  }

  show({ progress: 0, paused: false, resume, stop });
  transfer.start();
}
