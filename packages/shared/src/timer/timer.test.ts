import { planSegments, stopwatchElapsed, timerCue, timerPosition, totalSegmentSeconds } from '.';

const plan = { workSeconds: 6, restSeconds: 2, sets: 2, countInSeconds: 4 };
const segments = planSegments(plan);

test('there is no rest after the last set, and empty pauses are left out', () => {
  expect(segments.map((segment) => segment.kind)).toEqual(['countIn', 'work', 'rest', 'work']);
  expect(totalSegmentSeconds(segments)).toBe(18);
  expect(planSegments({ ...plan, restSeconds: 0, countInSeconds: 0 })).toHaveLength(2);
});

test('the position follows from elapsed time alone', () => {
  expect(timerPosition(segments, 3999)).toMatchObject({ segment: segments[0], secondsLeft: 1 });
  expect(timerPosition(segments, 4000)).toMatchObject({ segment: segments[1], secondsLeft: 6 });
  expect(timerPosition(segments, 13_500)).toMatchObject({
    segment: { setIndex: 1 },
    secondsLeft: 5,
  });
  expect(timerPosition(segments, 18_000)).toBeNull();
});

test('each segment opens with its own sound and ticks through its last three seconds', () => {
  const cues = Array.from(
    { length: 19 },
    (_, second) => timerCue(timerPosition(segments, second * 1000)) ?? '-',
  );
  expect(cues.join(' ')).toBe(
    '- tick tick tick work - - tick tick tick rest tick work - - tick tick tick finish',
  );
});

test('a pause holds the time, and a clock set back never gives negative time', () => {
  expect(stopwatchElapsed({ bankedMs: 2500, runningSince: null }, 99_000)).toBe(2500);
  expect(stopwatchElapsed({ bankedMs: 2500, runningSince: 99_000 }, 100_000)).toBe(3500);
  expect(stopwatchElapsed({ bankedMs: 0, runningSince: 99_000 }, 5000)).toBe(0);
});
