import fc from 'fast-check';
import {
  allFinished,
  applyDrawChange,
  callableMatches,
  courtCallProblem,
  createDraw,
  drawChangeEffects,
  drawChangeProblem,
  drawFormatProblem,
  drawPlacings,
  entrantsOfMatch,
  freeCourts,
  hasBothSides,
  layOutBracket,
  layOutBracketSections,
  listBracketRounds,
  listLeaguesAwaitingLot,
  loserOfMatch,
  matchesOnCourt,
  winnerOfMatch,
  type Draw,
  type DrawChange,
  type DrawFormat,
  type LiveMatch,
} from '.';

const entrantsUpTo = (count: number, clubs = 5) =>
  Array.from({ length: count }, (_, index) => ({ id: `${index}`, club: `club ${index % clubs}` }));

function win(match: LiveMatch, firstSideWins: boolean): DrawChange {
  const conceded = match.number % 20;
  const game = firstSideWins ? ([21, conceded] as const) : ([conceded, 21] as const);
  const winner = firstSideWins ? 0 : 1;
  return {
    type: 'score',
    match: match.number,
    score: { outcome: 'played', winner, games: [game] },
  };
}

/** Applies `change`, then decides each tie that blocks the knockout in the league's own order. */
function applyAndDrawLots(start: Draw, change: DrawChange) {
  const draw = applyDrawChange(start, change);
  return listLeaguesAwaitingLot(draw)
    .flatMap(({ name, entrantIds }) =>
      entrantIds.map((entrantId): DrawChange => ({ type: 'winLot', league: name, entrantId })),
    )
    .reduce(applyDrawChange, draw);
}

function playOut(start: Draw, firstSideWins: (match: LiveMatch) => boolean) {
  let draw = start;
  for (;;) {
    const next = draw.matches.find((match) => match.status !== 'finished' && hasBothSides(match));
    if (!next) return draw;
    draw = applyAndDrawLots(draw, win(next, firstSideWins(next)));
  }
}

const anyLuck = fc
  .array(fc.boolean(), { minLength: 31, maxLength: 31 })
  .map((tosses) => (match: LiveMatch) => tosses[match.number % 31]!);

const anyDraw = (maxEntrants: number) =>
  fc
    .record({
      count: fc.integer({ min: 2, max: maxEntrants }),
      seeds: fc.nat(16),
      leagueSize: fc.integer({ min: 2, max: 5 }),
      qualifiers: fc.nat(3),
      hasThirdPlaceMatch: fc.boolean(),
    })
    .map(({ count, seeds, leagueSize, qualifiers, hasThirdPlaceMatch }) => {
      const leagues = Math.ceil(count / leagueSize);
      const format: DrawFormat =
        qualifiers === 0
          ? { type: 'knockout', hasThirdPlaceMatch }
          : { type: 'leaguesThenKnockout', leagues, qualifiers, hasThirdPlaceMatch };
      return { format, seeds, entrants: entrantsUpTo(count) };
    })
    .filter(({ format, entrants }) => drawFormatProblem(format, entrants.length) === null)
    .map(({ format, seeds, entrants }) => ({
      entrants,
      draw: createDraw(format, entrants.slice(0, seeds), entrants.slice(seeds)),
    }));

const everySize = Array.from({ length: 127 }, (_, index) => index + 2);

test('in a knockout of any size, byes go to the top seeds and never stall a round', () => {
  for (const count of everySize) {
    const start = createDraw({ type: 'knockout' }, entrantsUpTo(count), []);
    const byes = 2 ** Math.ceil(Math.log2(count)) - count;
    const opening = start.matches.filter(({ round }) => round === start.matches[0]!.round);
    expect(start.matches).toHaveLength(count - 1);
    expect(Math.min(...opening.flatMap(entrantsOfMatch).map(Number))).toBe(byes);

    const draw = playOut(
      start,
      ({ sides }) => Number(sides[0].entrantId) < Number(sides[1].entrantId),
    );
    expect(allFinished(draw.matches)).toBe(true);
    expect(entrantsOfMatch(draw.matches.at(-1)!)).toEqual(['0', '1']);
  }
});

test('a bracket of any size has a box for each match, and no two overlap', () => {
  const metrics = { boxWidth: 10, boxHeight: 4, columnGap: 2, rowGap: 1 };
  for (const count of everySize) {
    const draw = createDraw(
      { type: 'knockout', hasThirdPlaceMatch: true },
      [],
      entrantsUpTo(count),
    );
    const { boxes, links, width, height } = layOutBracket(draw, metrics);
    const overlapping = boxes.filter((box) =>
      boxes.some((other) => other !== box && other.x === box.x && Math.abs(other.y - box.y) < 4),
    );
    expect([boxes.length, links.length, overlapping]).toEqual([draw.matches.length, count - 2, []]);
    expect(boxes.every(({ x, y }) => x + 10 <= width && y + 4 <= height)).toBe(true);
  }
});

test('bracket sections of any size contain each match of their rounds once', () => {
  const metrics = { boxWidth: 10, boxHeight: 4, columnGap: 2, rowGap: 1 };
  for (const count of everySize) {
    const draw = createDraw({ type: 'knockout' }, entrantsUpTo(count), []);
    const rounds = listBracketRounds(draw).slice(0, 3);
    const sectionMatches = layOutBracketSections(draw, metrics, rounds[0]!, 3).flatMap(
      ({ boxes }) => boxes.map(({ match }) => match.number),
    );
    const expectedMatches = draw.matches.filter(({ round }) => rounds.includes(round));
    expect(sectionMatches.sort((a, b) => a - b)).toEqual(
      expectedMatches.map(({ number }) => number),
    );
  }
});

test('leagues differ in size by one at most, and each pair in a league meets once', () => {
  for (const count of everySize) {
    const format = { type: 'leagues', leagues: Math.ceil(count / 5) } as const;
    const { leagues, matches } = createDraw(format, [], entrantsUpTo(count));
    const sizes = leagues.map(({ entrantIds }) => entrantIds.length);
    const pairs = leagues.flatMap(({ entrantIds }) =>
      entrantIds.flatMap((a) => entrantIds.filter((b) => a < b).map((b) => `${a},${b}`)),
    );
    expect(Math.max(...sizes) - Math.min(...sizes)).toBeLessThanOrEqual(1);
    expect(matches.map((match) => entrantsOfMatch(match).sort().join()).sort()).toEqual(
      pairs.sort(),
    );
  }
});

test('the top two of a league cannot meet again before the final', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 32 }), anyLuck, (leagues, luck) => {
      const format = { type: 'leaguesThenKnockout', leagues, qualifiers: 2 } as const;
      const draw = playOut(createDraw(format, [], entrantsUpTo(leagues * 2)), luck);
      const meetings = draw.matches
        .slice(0, -1)
        .map((match) => entrantsOfMatch(match).sort().join());
      expect(new Set(meetings).size).toBe(meetings.length);
    }),
  );
});

test('every draw can be played to one winner, and gives each entrant one placing', () => {
  fc.assert(
    fc.property(anyDraw(128), anyLuck, ({ draw: start, entrants }, luck) => {
      const draw = playOut(start, luck);
      const knockout = draw.matches.filter(({ league }) => league === null);
      const losers = knockout.map(loserOfMatch);
      const unbeaten = new Set(knockout.map(winnerOfMatch).filter((id) => !losers.includes(id)));
      const placings = drawPlacings(draw);

      expect(allFinished(draw.matches)).toBe(true);
      expect([...unbeaten]).toEqual([placings[0]!.entrantId]);
      expect(placings[0]!.placement).toEqual({ type: 'place', rank: 1 });
      expect(placings.map(({ entrantId }) => entrantId).sort()).toEqual(
        entrants.map(({ id }) => id).sort(),
      );
    }),
  );
});

test('a correction alters exactly the matches that it announced, and play can go on', () => {
  fc.assert(
    fc.property(anyDraw(48), anyLuck, fc.nat(), ({ draw: start }, luck, pick) => {
      const before = playOut(start, luck);
      const corrected = before.matches[pick % before.matches.length]!;
      const change = win(corrected, !luck(corrected));
      const announced = drawChangeEffects(before, change).matches.map(({ after }) => after);
      const after = applyDrawChange(before, change);
      const altered = after.matches.filter(
        (match, index) => match.number !== corrected.number && match !== before.matches[index],
      );

      expect(altered).toEqual(announced);
      expect(altered.filter(({ score }) => score !== null)).toEqual([]);
      expect(allFinished(playOut(applyAndDrawLots(before, change), luck).matches)).toBe(true);
    }),
  );
});

test('nobody is on two courts, even when the same people are in two divisions', () => {
  const day = fc.tuple(anyDraw(128), anyDraw(24), fc.integer({ min: 1, max: 16 }), anyLuck);
  fc.assert(
    fc.property(day, ([doubles, singles, courts, luck]) => {
      const named = ({ draw, entrants }: typeof doubles, players: (id: string) => string[]) => ({
        draw,
        entrants: Object.fromEntries(entrants.map(({ id }) => [id, { players: players(id) }])),
      });
      const divisions = [
        named(doubles, (id) => [`選手 ${id}`, `相方 ${id}`]),
        named(singles, (id) => [`選手\u3000${id}`]),
      ];

      for (let turn = 0; !divisions.every(({ draw }) => allFinished(draw.matches)); turn++) {
        const free = freeCourts(divisions, courts);
        for (const [index, called] of callableMatches(divisions, free.length).entries()) {
          const call = { type: 'call', match: called.match.number, court: free[index]! } as const;
          const problem =
            drawChangeProblem(called.division.draw, call) ??
            courtCallProblem(divisions, called, call.court);
          if (problem) return false;
          called.division.draw = applyDrawChange(called.division.draw, call);
        }

        const playing = matchesOnCourt(divisions);
        const people = playing.flatMap(({ match }) => entrantsOfMatch(match));
        if (playing.length === 0 || new Set(people).size < people.length) return false;
        const { division, match } = playing[turn % playing.length]!;
        division.draw = applyAndDrawLots(division.draw, win(match, luck(match)));
      }
      return true;
    }),
    { numRuns: 40 },
  );
});
