import type { VideoJob } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useVideoUploads } from '../../store/videoUploads';
import { Notice, ProgressBar, Row, Stack, Text } from '../ui';

interface StageProps {
  stage: 'uploading' | 'queued' | 'processing' | 'exporting';
  progress: number;
}

function Stage({ stage, progress }: StageProps): ReactElement {
  const { t } = useTranslation('videos');
  return (
    <Stack gap="sm">
      <Row justify="space-between">
        <Text variant="label">{t(`status.${stage}`)}</Text>
        <Text variant="label" tone="secondary" digits>
          {Math.floor(progress * 100)}%
        </Text>
      </Row>
      <ProgressBar label={t(`status.${stage}`)} value={progress} />
      <Text variant="small" tone="secondary">
        {t(stage === 'uploading' ? 'keepOpen' : 'mayClose')}
      </Text>
    </Stack>
  );
}

export function ServerProgress({ job }: { job: VideoJob }): ReactElement {
  const work = job.cutSec === null ? 'processing' : 'exporting';
  return <Stage stage={job.status === 'queued' ? 'queued' : work} progress={job.progress} />;
}

export function UploadProgress({
  job,
  onPickAgain,
}: {
  job: VideoJob;
  onPickAgain: () => void;
}): ReactElement {
  const { t } = useTranslation(['videos', 'common']);
  const upload = useVideoUploads((uploads) => uploads[job.id]);
  if (upload && !upload.paused) return <Stage stage="uploading" progress={upload.progress} />;
  return upload ? (
    <Notice
      tone="caution"
      message={t('paused')}
      action={{ label: t('common:retry'), onPress: upload.resume }}
    />
  ) : (
    <Notice
      tone="caution"
      message={t('interrupted')}
      action={{ label: t('pickAgain'), onPress: onPickAgain }}
    />
  );
}
