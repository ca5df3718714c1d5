import type { VideoPiece } from '@hanekumi/shared';
import { useEvent } from 'expo';
import { VideoView } from 'expo-video';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { fixedColors } from '../../constants/palettes';
import { space } from '../../constants/tokens';
import { type CutPlayback, usePlayhead } from '../../hooks/videos/useCutPlayback';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { Divider, IconButton, Notice, Row, Stack, Text } from '../ui';
import { Timeline } from './Timeline';

interface CutPreviewProps {
  playback: CutPlayback;
  /** As the user has marked them, which may be ahead of the cut. */
  pieces: VideoPiece[];
}

/** Of the window's height, in portrait; the list of pieces needs the rest. */
const MAX_STAGE_HEIGHT_RATIO = 0.38;

const styles = StyleSheet.create({
  pane: { flex: 1.3 },
  stage: { backgroundColor: fixedColors.ink },
  video: { position: 'absolute', width: '100%', height: '100%' },
  controls: { paddingHorizontal: space.lg, paddingBottom: space.xs },
});

export function CutPreview({ playback, pieces }: CutPreviewProps): ReactElement {
  const { t } = useTranslation(['videos', 'common']);
  const window = useWindowDimensions();
  const { player, cut, version, show, play } = playback;
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const playhead = usePlayhead(playback);

  const isLandscape = useIsLandscape();
  const stageSize = isLandscape
    ? { flex: 1 }
    : { height: Math.min((window.width * 9) / 16, window.height * MAX_STAGE_HEIGHT_RATIO) };
  const rallies = cut.pieces.filter(({ kind }) => kind === 'rally');
  const over = rallies.filter(({ span }) => span[1] <= playhead).length;
  const current = Math.min(over, rallies.length - 1);
  const waiting =
    version === 'original' &&
    !rallies.some(({ span }) => span[0] <= playhead && playhead < span[1]);
  const previous = rallies[waiting ? over - 1 : current - 1];
  const next = rallies[waiting ? over : current + 1];

  function playAt(moment: number): void {
    const piece = cut.pieces.find(
      ({ span, kept }) => moment < span[1] && (kept || version === 'original'),
    );
    if (piece) void play(piece);
  }

  return (
    <Stack gap="none" background="card" style={isLandscape && styles.pane}>
      <View style={[styles.stage, stageSize]}>
        <VideoView
          player={player}
          contentFit="contain"
          playsInline
          fullscreenOptions={{ enable: true }}
          style={styles.video}
        />
        {status === 'error' && (
          <Stack padding="lg" justify="center" style={StyleSheet.absoluteFill}>
            <Notice
              tone="danger"
              message={t('playFailed')}
              action={{ label: t('common:retry'), onPress: () => show(version) }}
            />
          </Stack>
        )}
      </View>
      <View style={styles.controls}>
        <Timeline label={t('timeline')} pieces={pieces} playhead={playhead} onTap={playAt} />
        <Row>
          <IconButton
            icon="skip-previous"
            label={t('previousRally')}
            disabled={!previous}
            onPress={() => previous && play(previous)}
          />
          <Text variant="strong" align="center" digits grow>
            {waiting ? t('gap') : t('rallyOf', { number: current + 1, total: rallies.length })}
          </Text>
          <IconButton
            icon="skip-next"
            label={t('nextRally')}
            disabled={!next}
            onPress={() => next && play(next)}
          />
        </Row>
      </View>
      {!isLandscape && <Divider />}
    </Stack>
  );
}
