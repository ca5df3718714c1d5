import { placementLabel } from '../results';
import { applyDrawChange, createDraw, drawPlacings, type DrawFormat, type DrawScore } from '.';

const UPPER_WINS: DrawScore = { outcome: 'played', winner: 0, games: [[21, 9]] };
const LOWER_WINS: DrawScore = { outcome: 'played', winner: 1, games: [[9, 21]] };
const LOWER_ABSENT: DrawScore = { outcome: 'walkover', winner: 0, games: [] };
const CANCELLED: DrawScore = { outcome: 'cancelled', winner: null, games: [] };

/** The semi-finals are a–d and c–b. `scores` are in order of play. */
function listPlacings(format: DrawFormat, scores: DrawScore[]) {
  const seeds = [...'abcd'].map((id) => ({ id, club: '' }));
  const draw = scores.reduce(
    (previous, score, index) =>
      applyDrawChange(previous, { type: 'score', match: index + 1, score }),
    createDraw(format, seeds, []),
  );
  return drawPlacings(draw).map(
    ({ entrantId, placement }) => `${entrantId} ${placementLabel(placement, 'en')}`,
  );
}

const WITH_THIRD_PLACE: DrawFormat = { type: 'knockout', hasThirdPlaceMatch: true };

test('a third-place match separates the losing semi-finalists', () => {
  expect(listPlacings(WITH_THIRD_PLACE, [UPPER_WINS, LOWER_WINS, LOWER_WINS, UPPER_WINS])).toEqual([
    'a Winner',
    'b Runner-up',
    'c 3rd place',
    'd 4th place',
  ]);
});

test('a cancelled third-place match leaves both sides third', () => {
  expect(listPlacings(WITH_THIRD_PLACE, [UPPER_WINS, LOWER_WINS, CANCELLED, UPPER_WINS])).toEqual([
    'a Winner',
    'b Runner-up',
    'd 3rd place',
    'c 3rd place',
  ]);
});

test('an entrant who never started a match has no placing', () => {
  expect(listPlacings({ type: 'knockout' }, [LOWER_ABSENT, LOWER_WINS, LOWER_ABSENT])).toEqual([
    'a Winner',
    'b Runner-up',
    'c 3rd place',
  ]);
});
