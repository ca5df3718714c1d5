import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useVideoUploads, type VideoUpload } from '../../store/videoUploads';
import type { Startup } from '../session/startup';
import { onSyncMoment } from '../syncMoments';

const KEEP_AWAKE_TAG = 'video-upload';

const listUploads = (state = useVideoUploads.getState()): VideoUpload[] =>
  Object.values(state).filter((upload) => upload !== undefined);

/** The system suspends an upload when the screen locks, whichever app screen is open. */
function keepAwakeWhileUploading(): () => void {
  return useVideoUploads.subscribe((state, previousState) => {
    const isUploading = listUploads(state).some((upload) => !upload.paused);
    const wasUploading = listUploads(previousState).some((upload) => !upload.paused);
    if (isUploading === wasUploading) return;
    const updateWakeLock = isUploading ? activateKeepAwakeAsync : deactivateKeepAwake;
    // A browser may deny the wake lock; the upload runs without it.
    updateWakeLock(KEEP_AWAKE_TAG).catch(() => undefined);
  });
}

export const videosStartup: Startup = () => {
  const stopResuming = onSyncMoment(() => listUploads().forEach((upload) => upload.resume()));
  const stopKeepingAwake = keepAwakeWhileUploading();
  return () => {
    stopResuming();
    listUploads().forEach((upload) => upload.stop());
    stopKeepingAwake();
  };
};
