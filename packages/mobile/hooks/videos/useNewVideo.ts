import { type VideoJob, videoRefusal } from '@hanekumi/shared';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PickedVideo } from '../../services/videos/pickedVideo';
import { pickVideo } from '../../services/videos/pickVideo';
import { uploadVideo } from '../../services/videos/uploadVideo';
import { videoErrorText } from '../../services/videos/videoJobs';
import { useApiMutation } from '../useApiMutation';

export interface NewVideo {
  /** Picked, and waiting for the user's go-ahead. */
  video: PickedVideo | null;
  problem: string | null;
  busy: boolean;
  /** Opens the picker: for a new job, or to carry on with one whose upload was cut off. */
  pick: (interrupted?: VideoJob) => void;
  upload: () => void;
  clear: () => void;
}

export function useNewVideo(): NewVideo {
  const { t } = useTranslation(['videos', 'errors']);
  // The id is made once a pick, so that pressing Upload again after a lost answer costs nothing.
  const [video, setVideo] = useState<(PickedVideo & { id: string }) | null>(null);
  const [problem, setProblem] = useState<string | null>(null);

  function problemWith(picked: PickedVideo, interrupted?: VideoJob): string | null {
    if (interrupted) return picked.sizeBytes === interrupted.sizeBytes ? null : t('otherVideo');
    if (picked.sizeBytes === 0) return t('failure.not_video');
    const refusal = videoRefusal(picked);
    return refusal && t(`errors:${refusal}`);
  }

  const picking = useMutation({
    async mutationFn(interrupted: VideoJob | undefined) {
      const picked = await pickVideo();
      if (!picked) return;
      const found = problemWith(picked, interrupted);
      setProblem(found);
      if (found) picked.release();
      else if (interrupted?.uploadUrl) uploadVideo(interrupted.id, interrupted.uploadUrl, picked);
      else setVideo({ ...picked, id: randomUUID() });
    },
    onError: () => setProblem(t('unreadable')),
  });

  const creating = useApiMutation('createVideoJob', {
    refresh: ['listVideoJobs'],
    onSuccess({ id, uploadUrl }) {
      if (video && uploadUrl) uploadVideo(id, uploadUrl, video);
      setVideo(null);
      setProblem(null);
    },
    onError: (error) => setProblem(videoErrorText(error)),
  });

  return {
    video,
    problem,
    busy: picking.isPending || creating.isPending,
    pick: (interrupted) => picking.mutate(interrupted),
    upload() {
      if (!video) return;
      const { id, name, durationSec, sizeBytes } = video;
      creating.mutate({ body: { id, name, durationSec, sizeBytes } });
    },
    clear() {
      video?.release();
      setVideo(null);
      setProblem(null);
    },
  };
}
