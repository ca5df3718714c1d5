import type { TimerPosition } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { goBack } from '../../services/goBack';
import {
  endTimer,
  pauseOrResumeTimer,
  skipTimerTo,
  startTimer,
  type TimerRun,
} from '../../store/timer';
import { Button, confirm, IconButton, Row } from '../ui';

const BUTTON_SIZE = 50;

export function TimerControls({
  run,
  position,
}: {
  run: TimerRun;
  position: TimerPosition | null;
}): ReactElement {
  const { t } = useTranslation(['timer', 'common']);
  const paused = run.stopwatch.runningSince === null;

  const leave = (): void => {
    endTimer();
    if (run.menu) goBack();
  };
  const stop = async (): Promise<void> => {
    if (await confirm({ title: t('stopQuestion'), confirmLabel: t('stop'), destructive: true }))
      leave();
  };

  if (!position) {
    return (
      <Row>
        <Button
          grow
          variant="outline"
          icon="restart"
          label={t('again')}
          onPress={() => startTimer(run)}
        />
        <Button grow label={t('common:done')} onPress={leave} />
      </Row>
    );
  }
  return (
    <Row gap="md">
      <IconButton
        variant="tinted"
        size={BUTTON_SIZE}
        icon="stop"
        label={t('stop')}
        onPress={stop}
      />
      <Button
        grow
        icon={paused ? 'play' : 'pause'}
        label={t(paused ? 'resume' : 'pause')}
        onPress={pauseOrResumeTimer}
      />
      <IconButton
        variant="tinted"
        size={BUTTON_SIZE}
        icon="skip-next"
        label={t('skip')}
        onPress={() => skipTimerTo(position.endsAtMs)}
      />
    </Row>
  );
}
