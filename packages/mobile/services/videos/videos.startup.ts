import { useVideoUploads, type VideoUpload } from '../../store/videoUploads';
import type { Startup } from '../session/startup';
import { onSyncMoment } from '../syncMoments';

const uploads = (): (VideoUpload | undefined)[] => Object.values(useVideoUploads.getState());

export const videosStartup: Startup = () => {
  const stopListening = onSyncMoment(() => uploads().forEach((upload) => upload?.resume()));
  return () => {
    stopListening();
    uploads().forEach((upload) => upload?.stop());
  };
};
