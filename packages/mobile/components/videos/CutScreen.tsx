import { keptSpans, spansLength, type VideoCut, type VideoJob } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCutCorrection } from '../../hooks/videos/useCutCorrection';
import { useCutPlayback, type VideoVersion } from '../../hooks/videos/useCutPlayback';
import { useDeleteVideo } from '../../hooks/videos/useDeleteVideo';
import { useFormat } from '../../hooks/useFormat';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { goBack } from '../../services/goBack';
import { isWorking } from '../../services/videos/videoJobs';
import { IconButton, Notice, Screen, Segments, Stack, Text, VirtualList } from '../ui';
import { ExportButtons, SaveButton } from './CutActions';
import { CutPreview } from './CutPreview';
import { ServerProgress } from './JobProgress';
import { PieceRow } from './PieceRow';

/** A finished cut: to watch, correct and save. */
export function CutScreen({ job, cut }: { job: VideoJob; cut: VideoCut }): ReactElement {
  const { t } = useTranslation('videos');
  const format = useFormat();
  const isLandscape = useIsLandscape();
  const deleteVideo = useDeleteVideo(goBack);
  const playback = useCutPlayback(cut);
  const { pieces, changed, toggle, reset } = useCutCorrection(job.id, cut);

  const versionOption = (
    value: VideoVersion,
    seconds: number,
  ): { value: VideoVersion; label: string } => ({
    value,
    label: t(`version.${value}`, { length: format.clock(Math.round(seconds)) }),
  });
  const titleOf = (index: number): string =>
    pieces[index]?.kind === 'gap'
      ? t('gap')
      : t('rally', {
          number: pieces.slice(0, index + 1).filter(({ kind }) => kind === 'rally').length,
        });

  function footer(): ReactElement {
    if (isWorking(job)) return <ServerProgress job={job} />;
    if (!changed) return <SaveButton url={cut.outputUrl} />;
    const length = format.clock(Math.round(spansLength(keptSpans(pieces))));
    return (
      <>
        <Text variant="small" tone="secondary" align="center">
          {t('exportHint', { length })}
        </Text>
        <ExportButtons job={job} keep={pieces.map(({ kept }) => kept)} onReset={reset} />
      </>
    );
  }

  return (
    <Screen
      fill
      width={isLandscape ? 'full' : 'reading'}
      title={job.name || t('unnamed')}
      subtitle={t('keptUntil', { day: format.shortDay(job.expiresAt) })}
      actions={
        <IconButton
          icon="trash-can-outline"
          label={t('delete.confirm')}
          onPress={() => deleteVideo(job)}
        />
      }
      footer={footer()}
    >
      <Stack gap="none" grow style={{ flexDirection: isLandscape ? 'row' : 'column' }}>
        <CutPreview playback={playback} pieces={pieces} />
        <Stack grow>
          <VirtualList
            items={pieces}
            keyOf={({ span }) => String(span[0])}
            header={
              <Stack>
                {job.failure && <Notice tone="danger" message={t('exportFailed')} />}
                <Segments
                  label={t('version.label')}
                  options={[
                    versionOption('cut', spansLength(cut.kept)),
                    versionOption('original', job.durationSec),
                  ]}
                  value={playback.version}
                  onChange={playback.show}
                />
                <Text variant="small" tone="secondary">
                  {t('correctHint')}
                </Text>
              </Stack>
            }
            renderItem={(piece, index) => (
              <PieceRow
                piece={piece}
                title={titleOf(index)}
                locked={isWorking(job)}
                onPlay={() => playback.play(cut.pieces[index] ?? piece)}
                onToggle={() => toggle(index)}
              />
            )}
          />
        </Stack>
      </Stack>
    </Screen>
  );
}
