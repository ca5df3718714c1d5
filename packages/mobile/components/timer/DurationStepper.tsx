import type { ReactElement } from 'react';
import { useFormat } from '../../hooks/useFormat';
import { Stepper } from '../ui';

interface DurationStepperProps {
  label: string;
  seconds: number;
  onChange: (seconds: number) => unknown;
  min: number;
  max: number;
}

/** Steps grow with the duration, so that 7 seconds and 10 minutes are both a few taps away. */
const STEPS = [
  { below: 10, step: 1 },
  { below: 60, step: 5 },
  { below: 120, step: 10 },
  { below: 300, step: 30 },
  { below: 1200, step: 60 },
];
const LONGEST_STEP = 300;

const stepFrom = (seconds: number): number =>
  STEPS.find(({ below }) => seconds < below)?.step ?? LONGEST_STEP;

export function DurationStepper({
  seconds,
  onChange,
  ...stepper
}: DurationStepperProps): ReactElement {
  const { clock } = useFormat();
  return (
    <Stepper
      {...stepper}
      value={seconds}
      formatValue={clock}
      onChange={(nudged) =>
        onChange(nudged > seconds ? seconds + stepFrom(seconds) : seconds - stepFrom(nudged))
      }
    />
  );
}
