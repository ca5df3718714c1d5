import { timerCue, timerPosition, totalSegmentSeconds } from '@hanekumi/shared';
import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReducedMotion } from 'react-native-reanimated';
import { useElapsed } from '../../hooks/tools/useElapsed';
import { useFormat } from '../../hooks/useFormat';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useTimerCues } from '../../hooks/tools/useTimerCues';
import { useTimer, type TimerRun } from '../../store/timer';
import { BoardView } from '../board/BoardView';
import { CourtRoom } from '../court/CourtRoom';
import { IconButton, ProgressBar, Screen, Stack, Text } from '../ui';
import { TimerControls } from './TimerControls';
import { TimerDial } from './TimerDial';

const TONES = {
  countIn: 'neutral',
  work: 'brand',
  rest: 'caution',
  paused: 'neutral',
  finished: 'good',
} as const;

export function RunningTimer({ run }: { run: TimerRun }): ReactElement {
  const { segments, stopwatch, menu } = run;
  const { t } = useTranslation('timer');
  const { clock } = useFormat();
  const landscape = useIsLandscape();
  const still = useReducedMotion();
  const beeps = useTimer((timer) => timer.beeps);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  const total = totalSegmentSeconds(segments);
  const elapsedMs = useElapsed(stopwatch, total * 1000);
  const second = Math.floor(elapsedMs / 1000);
  const position = timerPosition(segments, elapsedMs);
  const paused = stopwatch.runningSince === null;
  // A run that ended while the app was away stays silent.
  useTimerCues(paused || second > total ? null : timerCue(position), second, beeps);

  const phase = position ? position.segment.kind : 'finished';
  const shown = paused && position ? 'paused' : phase;
  const sets = segments.filter(({ kind }) => kind === 'work').length;
  const drill = position && menu?.drills[position.segment.setIndex];

  return (
    <Screen
      fill
      width="board"
      title={menu?.name ?? t('title')}
      subtitle={position ? t('timeLeft', { time: clock(total - second) }) : undefined}
      actions={
        <IconButton
          icon={beeps ? 'volume-high' : 'volume-off'}
          label={t(beeps ? 'mute' : 'unmute')}
          onPress={() => useTimer.setState({ beeps: !beeps })}
        />
      }
      footer={<TimerControls run={run} position={position} />}
    >
      <Stack grow padding="lg">
        <ProgressBar label={t('progress')} value={second / total} />
        <Stack grow style={landscape && { flexDirection: 'row' }}>
          <TimerDial
            tone={TONES[shown]}
            heading={t(`phases.${shown}`)}
            time={clock(position?.secondsLeft ?? total)}
            caption={t(menu ? 'drillOf' : 'setOf', {
              set: position ? position.segment.setIndex + 1 : sets,
              sets,
            })}
            remaining={position ? position.secondsLeft / position.segment.seconds : 1}
          />
          {drill && (
            <Stack grow gap="sm">
              <Text variant="heading" align="center" numberOfLines={2}>
                {phase === 'work' ? drill.name : t('nextDrill', { name: drill.name })}
              </Text>
              <CourtRoom>
                {(projection) => (
                  <BoardView
                    board={drill.board}
                    projection={projection}
                    playing={!paused && !still}
                  />
                )}
              </CourtRoom>
            </Stack>
          )}
        </Stack>
      </Stack>
    </Screen>
  );
}
