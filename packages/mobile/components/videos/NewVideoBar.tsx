import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import type { NewVideo } from '../../hooks/videos/useNewVideo';
import { Button, IconTile, Notice, Row, Stack, Text } from '../ui';

interface NewVideoBarProps {
  newVideo: NewVideo;
  disabled: boolean;
}

/** The way into the picker, and then the picked video with the go-ahead that spends a cut. */
export function NewVideoBar({ newVideo, disabled }: NewVideoBarProps): ReactElement {
  const { t } = useTranslation(['videos', 'common']);
  const format = useFormat();
  const { video, problem, busy, pick, upload, clear } = newVideo;
  return (
    <>
      {problem ? (
        <Notice tone="danger" message={problem} onDismiss={video ? undefined : clear} />
      ) : null}
      {video ? (
        <Stack>
          <Row gap="md">
            <IconTile icon="movie-open-outline" tone="brand" />
            <Stack gap="none" grow>
              <Text variant="strong" numberOfLines={1}>
                {video.name || t('unnamed')}
              </Text>
              <Text variant="small" tone="secondary" digits>
                {video.durationSec > 0 && `${format.clock(video.durationSec)} · `}
                {format.number(Math.ceil(video.sizeBytes / 1024 ** 2))} MB
              </Text>
            </Stack>
          </Row>
          <Text variant="small" tone="secondary">
            {t('uploadHint')}
          </Text>
          <Row>
            <Button label={t('common:cancel')} variant="text" disabled={busy} onPress={clear} />
            <Button
              label={t('upload')}
              icon="upload"
              grow
              busy={busy}
              disabled={disabled}
              onPress={upload}
            />
          </Row>
        </Stack>
      ) : (
        <Button
          label={t('pick')}
          icon="video-plus-outline"
          busy={busy}
          disabled={disabled}
          onPress={() => pick()}
        />
      )}
    </>
  );
}
