import type { RecordOf } from '../contract/records';
import { timerSegments, type TimerSegment } from '../timer/timerPlan';

const MENU_COUNT_IN_SECONDS = 10;

export interface MenuStep {
  drill: RecordOf<'drill'>;
  seconds: number;
}

/** A deleted drill is passed over and not removed, so undoing the deletion puts it back. */
export function menuSteps(
  items: RecordOf<'practiceMenu'>['items'],
  drills: readonly RecordOf<'drill'>[],
): MenuStep[] {
  return items.flatMap(({ drillId, seconds }) => {
    const drill = drills.find(({ id }) => id === drillId);
    return drill ? [{ drill, seconds }] : [];
  });
}

export function menuSegments(
  steps: readonly { seconds: number }[],
  restSeconds: number,
): TimerSegment[] {
  return timerSegments(
    steps.map(({ seconds }) => seconds),
    { restSeconds, countInSeconds: MENU_COUNT_IN_SECONDS },
  );
}
