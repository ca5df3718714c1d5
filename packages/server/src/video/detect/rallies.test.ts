import { SOUND_STEP } from './hits';
import { MOTION_RATE } from './movement';
import { findRallies } from './rallies';

const SECONDS = 60;
const during = (spans) => (t) => spans.some(([start, end]) => t >= start && t < end);
const every = (step, from, to) =>
  Array.from({ length: (to - from) / step }, (_, i) => from + i * step);

const person = (velocity, place = {}) => ({
  x: 160,
  y: 110,
  height: 70,
  offCentre: 0,
  velocity,
  ...place,
});
const walking = () => person({ x: 30, y: 2 });
const playing = (t, place?) => person({ x: 20, y: 30 * Math.sin(t * 9) }, place);
const playsDuring = (spans) => (t) => [during(spans)(t) ? playing(t) : walking()];

/** `hits` maps a level in decibels to the times of the hits at that level. */
function ralliesIn(picture, hits = {}) {
  const levels = Array(SECONDS / SOUND_STEP).fill(-60);
  for (const [decibels, times] of Object.entries(hits)) {
    for (const time of times) levels[Math.round(time / SOUND_STEP)] = Number(decibels);
  }
  const movements = every(1 / MOTION_RATE, 0, SECONDS).map((t) => picture(t));
  return findRallies({ durationSec: SECONDS, movements, levels }).map((span) =>
    span.map(Math.round),
  );
}

const twoRallies = playsDuring([
  [10, 16],
  [40, 46],
]);
const rallyHits = { [-15]: [...every(1, 10, 16), ...every(1, 40, 46)] };
const padded = [
  [8, 17],
  [38, 47],
];

test('tells play from walking without sound, and leaves room for the serve', () => {
  expect(ralliesIn(twoRallies)).toEqual(padded);
});

test('walking away from a camera on a balcony is not play', () => {
  const picture = (t) => (during([[22, 32]])(t) ? [person({ x: 0, y: -20 })] : twoRallies(t));
  expect(ralliesIn(picture)).toEqual(padded);
});

test('walking briskly across the court is not play', () => {
  const picture = (t) => (during([[22, 32]])(t) ? [person({ x: 80, y: 2 })] : twoRallies(t));
  expect(ralliesIn(picture)).toEqual(padded);
});

test('finds the only rally in a video that is mostly waiting', () => {
  const bobbing = (t) => person({ x: 30, y: 9 * Math.sin(t * 11) });
  const picture = (t) => [during([[10, 15]])(t) ? playing(t) : bobbing(t)];
  expect(ralliesIn(picture)).toEqual([[8, 16]]);
});

test('applause as loud as the soft shots of a rally does not prolong it', () => {
  const softShots = [...every(0.5, 10.25, 15.75), ...every(0.5, 40.25, 45.75)];
  const applause = every(1, 17, 24);
  const hits = { ...rallyHits, [-30]: [...softShots, ...applause] };
  expect(ralliesIn(twoRallies, hits)).toEqual(padded);
});

test('ignores the audio if the next court is as loud as the filmed one', () => {
  expect(ralliesIn(twoRallies, { [-15]: every(1, 0.5, 59.5) })).toEqual(padded);
});

test('ignores the sight and sound of other courts', () => {
  const neighbours = (t) => [
    playing(t, { height: 22, y: 50 }),
    playing(t, { x: 310, offCentre: 0.94 }),
  ];
  const hits = { ...rallyHits, [-35]: every(0.75, 0.4, 59) };
  expect(ralliesIn((t) => [...twoRallies(t), ...neighbours(t)], hits)).toEqual(padded);
});

test('keeps a rally that is only heard, across high clears, but not a lone hit', () => {
  const hits = { [-15]: [...every(1, 10, 16), ...every(1, 40, 46), 24, 26.4, 28.8, 54] };
  expect(ralliesIn(twoRallies, hits)).toEqual([padded[0], [23, 30], padded[1]]);
});

test('keeps what cannot be seen', () => {
  const picture = (t) => (during([[25, 30]])(t) ? 'obscured' : twoRallies(t));
  expect(ralliesIn(picture)).toEqual([padded[0], [23, 31], padded[1]]);
});

test('finds nothing on an empty court', () => {
  expect(ralliesIn(() => [])).toEqual([]);
});

describe('a brief movement between rallies', () => {
  const picture = playsDuring([
    [10, 16],
    [27, 27.8],
    [40, 46],
  ]);

  test('is kept in a silent video', () => {
    expect(ralliesIn(picture)).toHaveLength(3);
  });

  test('is kept if a faint hit accompanies it', () => {
    expect(ralliesIn(picture, { ...rallyHits, [-35]: [26.5] })).toHaveLength(3);
  });

  test('is removed if the rallies have hits and it has none', () => {
    expect(ralliesIn(picture, rallyHits)).toEqual(padded);
  });

  test('is removed if its only hit comes after it', () => {
    expect(ralliesIn(picture, { ...rallyHits, [-16]: [28.5] })).toEqual(padded);
  });
});

describe('a brief movement just above walking', () => {
  const stooping = (t) => person({ x: 30, y: 17 * Math.sin(t * 9) });
  const picture = (t) => (during([[27, 28.5]])(t) ? [stooping(t)] : twoRallies(t));

  test('is removed from a silent video', () => {
    expect(ralliesIn(picture)).toEqual(padded);
  });

  test('is kept if a loud hit accompanies it', () => {
    expect(ralliesIn(picture, { ...rallyHits, [-16]: [26.5] })).toHaveLength(3);
  });
});

test('a large flickering region does not make the players look distant', () => {
  const flicker = person({ x: 0, y: 0 }, { x: 60, height: 170 });
  expect(ralliesIn((t) => [flicker, ...twoRallies(t)])).toEqual(padded);
});
