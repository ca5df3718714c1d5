import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RunningTimer } from '../../components/timer/RunningTimer';
import { TimerSetup } from '../../components/timer/TimerSetup';
import { Screen } from '../../components/ui';
import { useTimer } from '../../store/timer';

export default function TimerScreen(): ReactElement {
  const { t } = useTranslation('timer');
  const { run, loaded } = useTimer();
  if (!loaded) return <Screen title={t('title')} />;
  return run ? <RunningTimer run={run} /> : <TimerSetup />;
}
