import type { VideoJob } from '@hanekumi/shared';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useApiMutation } from '../../hooks/useApiMutation';
import { setCached } from '../../services/api/queries';
import { saveVideo } from '../../services/videos/saveVideo';
import { videoErrorText } from '../../services/videos/videoJobs';
import { Button, Row, toast } from '../ui';

export function SaveButton({ url }: { url: string }): ReactElement {
  const { t } = useTranslation('videos');
  const [percent, setPercent] = useState(0);
  const saving = useMutation({
    mutationFn: () => saveVideo(url, (fraction) => setPercent(Math.floor(fraction * 100))),
    onError: () => toast.error(t('save.failed')),
    onSettled: () => setPercent(0),
  });
  const label = t(Platform.OS === 'web' ? 'save.download' : 'save.toLibrary');
  return (
    <Button
      label={saving.isPending ? t('save.progress', { percent }) : label}
      icon="download"
      busy={saving.isPending}
      onPress={() => saving.mutate()}
    />
  );
}

interface ExportButtonsProps {
  job: VideoJob;
  keep: boolean[];
  onReset: () => void;
}

export function ExportButtons({ job, keep, onReset }: ExportButtonsProps): ReactElement {
  const { t } = useTranslation('videos');
  const params = { videoJobId: job.id };
  const exporting = useApiMutation('exportVideoJob', {
    refresh: ['listVideoJobs'],
    onSuccess: (queued) => setCached('getVideoJob', { params }, queued),
    onError: (error) => toast.error(videoErrorText(error)),
  });
  return (
    <Row>
      <Button label={t('reset')} variant="text" onPress={onReset} />
      <Button
        label={t('exportAgain')}
        icon="content-cut"
        grow
        busy={exporting.isPending}
        onPress={() => exporting.mutate({ params, body: { keep } })}
      />
    </Row>
  );
}
