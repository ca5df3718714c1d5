import { planSegments, TIMER_LIMITS, totalSegmentSeconds } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { changeTimerPlan, startTimer, useTimer } from '../../store/timer';
import { Button, Card, Divider, Screen, Stack, Stepper, SwitchRow, Text } from '../ui';
import { DurationStepper } from './DurationStepper';
import { SegmentStrip } from './SegmentStrip';
import { TimerPresets } from './TimerPresets';

export function TimerSetup(): ReactElement {
  const { t } = useTranslation('timer');
  const { clock } = useFormat();
  const { plan, beeps } = useTimer();
  const segments = planSegments(plan);

  const duration = (field: 'workSeconds' | 'restSeconds' | 'countInSeconds'): ReactElement => (
    <DurationStepper
      label={t(field)}
      seconds={plan[field]}
      onChange={(seconds) => changeTimerPlan({ [field]: seconds })}
      {...TIMER_LIMITS[field]}
    />
  );

  return (
    <Screen
      title={t('title')}
      footer={<Button icon="play" label={t('start')} onPress={() => startTimer({ segments })} />}
    >
      <Card>
        <Stack gap="none" align="center">
          <Text variant="label" tone="secondary">
            {t('total')}
          </Text>
          <Text variant="numeralLarge">{clock(totalSegmentSeconds(segments))}</Text>
        </Stack>
        <SegmentStrip segments={segments} />
        {duration('workSeconds')}
        {duration('restSeconds')}
        <Stepper
          label={t('sets')}
          value={plan.sets}
          onChange={(sets) => changeTimerPlan({ sets })}
          {...TIMER_LIMITS.sets}
        />
        {duration('countInSeconds')}
        <Divider />
        <SwitchRow
          flush
          title={t('beeps')}
          subtitle={t('beepsHint')}
          checked={beeps}
          onChange={(on) => useTimer.setState({ beeps: on })}
        />
      </Card>
      <TimerPresets />
    </Screen>
  );
}
