import type { VideoJob } from '@hanekumi/shared';
import { Image } from 'expo-image';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../constants/tokens';
import { useDeleteVideo } from '../../hooks/videos/useDeleteVideo';
import { useFormat } from '../../hooks/useFormat';
import { isWorking } from '../../services/videos/videoJobs';
import { Card, Icon, IconButton, ListRow, Notice, Row, Stack, Tag, Text } from '../ui';
import { ServerProgress, UploadProgress } from './JobProgress';

interface JobCardProps {
  job: VideoJob;
  onPickAgain: () => void;
  onDeleted?: () => void;
}

const styles = StyleSheet.create({
  poster: { width: 72, height: 52, overflow: 'hidden' },
  state: { paddingTop: space.xs },
  body: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});

function Poster({ url }: { url: string | null }): ReactElement {
  return (
    <Stack
      aria-hidden
      align="center"
      justify="center"
      background="inset"
      rounded="tag"
      style={styles.poster}
    >
      <Icon name="movie-open-outline" tone="secondary" />
      {url ? (
        <Image source={url} recyclingKey={url} alt="" style={StyleSheet.absoluteFill} />
      ) : null}
    </Stack>
  );
}

export function JobCard({ job, onPickAgain, onDeleted }: JobCardProps): ReactElement {
  const { t } = useTranslation('videos');
  const format = useFormat();
  const deleteVideo = useDeleteVideo(onDeleted);
  const name = job.name || t('unnamed');
  const hasCut = job.cutSec !== null;
  const failed = job.status === 'failed';
  const lengths = [job.durationSec, job.cutSec].flatMap((sec) =>
    sec ? [format.clock(Math.round(sec))] : [],
  );

  return (
    <Card padding="none" gap="none">
      <ListRow
        leading={<Poster url={job.posterUrl} />}
        title={name}
        subtitle={[format.shortDay(job.createdAt), lengths.join(' → ')].filter(Boolean).join(' · ')}
        onPress={hasCut ? () => router.push(`/videos/${job.id}`) : undefined}
        actions={
          !hasCut && (
            <IconButton
              icon={failed ? 'trash-can-outline' : 'close'}
              label={t(failed ? 'removeNamed' : 'stopNamed', { name })}
              onPress={() => deleteVideo(job)}
            />
          )
        }
      >
        {job.status === 'done' && (
          <Row wrap style={styles.state}>
            <Tag label={t('status.done')} tone="good" />
            <Text variant="caption" tone="faint">
              {t('keptUntil', { day: format.shortDay(job.expiresAt) })}
            </Text>
          </Row>
        )}
      </ListRow>
      {job.status !== 'done' && (
        <Stack style={styles.body}>
          {job.status === 'uploading' && <UploadProgress job={job} onPickAgain={onPickAgain} />}
          {isWorking(job) && <ServerProgress job={job} />}
          {failed && job.failure && (
            <Notice
              tone="danger"
              title={t('status.failed')}
              message={t(`failure.${job.failure}`)}
            />
          )}
        </Stack>
      )}
    </Card>
  );
}
