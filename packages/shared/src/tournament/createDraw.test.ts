import {
  applyDrawChange,
  createDraw,
  drawChangeProblem,
  drawFormatProblem,
  entrantsOfMatch,
} from '.';

const pairs = Array.from({ length: 64 }, (_, index) => ({
  id: `${index}`,
  club: `club ${Math.floor(index / 8)}`,
}));
const clubsOf = (ids: string[]) => new Set(ids.map((id) => pairs[Number(id)]!.club));

test('64 pairs make 16 leagues of 4 clubs each, then a knockout of 16', () => {
  const draw = createDraw({ type: 'leaguesThenKnockout', leagues: 16, qualifiers: 1 }, [], pairs);
  expect(draw.leagues.map(({ entrantIds }) => clubsOf(entrantIds).size)).toEqual(Array(16).fill(4));
  expect(draw.matches).toHaveLength(16 * 6 + 15);
  expect(new Set(draw.matches.slice(0, 32).flatMap(entrantsOfMatch)).size).toBe(64);
});

test('clubmates do not open a knockout against each other', () => {
  const opening = createDraw({ type: 'knockout' }, [], pairs).matches.slice(0, 32);
  expect(opening.map((match) => clubsOf(entrantsOfMatch(match)).size)).toEqual(Array(32).fill(2));
});

test('two entrants can trade places until one of them starts', () => {
  const draw = createDraw({ type: 'knockout' }, pairs.slice(0, 4), []);
  const swap = { type: 'swap' as const, entrantIds: ['2', '3'] as [string, string] };
  const started = applyDrawChange(draw, { type: 'call', match: 1, court: 1 });

  expect(applyDrawChange(draw, swap).matches.flatMap(entrantsOfMatch)).toEqual([
    '0',
    '2',
    '3',
    '1',
  ]);
  expect(drawChangeProblem(draw, swap)).toBeNull();
  expect(drawChangeProblem(started, swap)).toBe('alreadyStarted');
});

test.each([
  [1, 1, 1, 'tooFewEntrants'],
  [513, 128, 1, 'tooManyEntrants'],
  [7, 4, 1, 'leagueTooSmall'],
  [33, 2, 1, 'leagueTooLarge'],
  [4, 1, 1, 'tooFewQualifiers'],
  [7, 2, 4, 'tooManyQualifiers'],
  [7, 2, 3, null],
])('%i entrants in %i leagues with %i going through: %s', (count, leagues, qualifiers, problem) => {
  expect(drawFormatProblem({ type: 'leaguesThenKnockout', leagues, qualifiers }, count)).toBe(
    problem,
  );
});
