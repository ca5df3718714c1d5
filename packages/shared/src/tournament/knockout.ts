import {
  drawRoundSchema,
  UNPLAYED_MATCH,
  type DrawRound,
  type DrawSide,
  type LiveMatch,
} from './draw';

export interface Contender {
  side: DrawSide;
  /** Contenders of one club or league meet as late as possible. Empty for none. */
  family: string;
}

/** The seed on each line from top to bottom: the first seed on top, the second at the foot. */
function seedsByLine(size: number): number[] {
  if (size === 1) return [1];
  return seedsByLine(size / 2).flatMap((seed, line) =>
    line % 2 === 0 ? [seed, size + 1 - seed] : [size + 1 - seed, seed],
  );
}

function meetingRound(line: number, otherLine: number): number {
  return 32 - Math.clz32(line ^ otherLine);
}

/**
 * Gives each tier the lines of the next seeds, to share out among its contenders. The lines left
 * empty are byes, and they fall opposite the top seeds.
 */
function fillLines(tiers: readonly Contender[][]): (DrawSide | null)[] {
  const seeds = seedsByLine(2 ** Math.ceil(Math.log2(tiers.flat().length)));
  const linesBySeed = seeds.map((_, index) => seeds.indexOf(index + 1));
  const lines: (DrawSide | null)[] = seeds.map(() => null);
  const linesByFamily = new Map<string, number[]>();

  for (const tier of tiers) {
    const free = linesBySeed.splice(0, tier.length);
    for (const { side, family } of tier) {
      const relatives = linesByFamily.get(family) ?? [];
      const firstMeetings = free.map((line) =>
        Math.min(...relatives.map((relative) => meetingRound(line, relative))),
      );
      const [line = 0] = free.splice(firstMeetings.indexOf(Math.max(...firstMeetings)), 1);
      lines[line] = side;
      if (family) linesByFamily.set(family, [...relatives, line]);
    }
  }
  return lines;
}

const LAST_ROUNDS: Record<number, DrawRound> = { 2: 'final', 4: 'semifinal', 8: 'quarterfinal' };

/** A bye is not a match: its contender starts a round later, so nothing ever waits on one. */
export function knockoutMatches(tiers: readonly Contender[][], firstNumber: number): LiveMatch[] {
  const matches: LiveMatch[] = [];
  let lines = fillLines(tiers);

  for (let ordinal = 1; lines.length > 1; ordinal++) {
    const round = LAST_ROUNDS[lines.length] ?? drawRoundSchema.parse(`round${ordinal}`);
    const nextLines: (DrawSide | null)[] = [];
    for (let line = 0; line < lines.length; line += 2) {
      const [upper, lower] = lines.slice(line, line + 2);
      if (upper && lower) {
        const number = firstNumber + matches.length;
        matches.push({ number, round, league: null, sides: [upper, lower], ...UNPLAYED_MATCH });
        nextLines.push({ entrantId: null, from: { winnerOf: number } });
      } else {
        nextLines.push(upper ?? lower ?? null);
      }
    }
    lines = nextLines;
  }
  return matches;
}

/** Inserts the match before the final. A knockout with fewer than two semi-finals gets none. */
export function addThirdPlaceMatch(knockout: LiveMatch[]): LiveMatch[] {
  const [upper, lower] = knockout.filter(({ round }) => round === 'semifinal');
  const final = knockout.at(-1);
  if (!upper || !lower || !final) return knockout;

  const thirdPlaceMatch: LiveMatch = {
    ...final,
    round: 'thirdPlace',
    sides: [
      { entrantId: null, from: { loserOf: upper.number } },
      { entrantId: null, from: { loserOf: lower.number } },
    ],
  };
  return [...knockout.slice(0, -1), thirdPlaceMatch, { ...final, number: final.number + 1 }];
}
