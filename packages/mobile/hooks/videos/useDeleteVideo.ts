import type { VideoJob } from '@hanekumi/shared';
import { useTranslation } from 'react-i18next';
import { confirm } from '../../store/confirmation';
import { useVideoUploads } from '../../store/videoUploads';
import { useApiMutation } from '../useApiMutation';

/** Deletes a job, or cancels it. A failed one holds nothing to lose, so it goes unasked. */
export function useDeleteVideo(onDeleted?: () => void): (job: VideoJob) => Promise<void> {
  const { t } = useTranslation('videos');
  const deletion = useApiMutation('deleteVideoJob', {
    refresh: ['listVideoJobs'],
    onSuccess(_, { params }) {
      useVideoUploads.getState()[params.videoJobId]?.stop();
      onDeleted?.();
    },
  });

  return async (job) => {
    const kind = job.cutSec === null ? 'cancel' : 'delete';
    const agreed =
      job.status === 'failed' ||
      (await confirm({
        title: t(`${kind}.title`),
        message: t(`${kind}.message`),
        confirmLabel: t(`${kind}.confirm`),
        cancelLabel: t(`${kind}.decline`),
        destructive: true,
      }));
    if (agreed) deletion.mutate({ params: { videoJobId: job.id } });
  };
}
