import {
  listBracketRounds,
  type Draw,
  type DrawRound,
  type DrawSide,
  type LiveMatch,
} from './draw';

export interface BracketMetrics {
  boxWidth: number;
  boxHeight: number;
  columnGap: number;
  rowGap: number;
}

/** Leaves out the rounds before `firstRound`, and whatever does not lead to `lastMatch`. */
export interface BracketPart {
  firstRound?: DrawRound;
  lastMatch?: LiveMatch;
}

export interface BracketBox {
  match: LiveMatch;
  x: number;
  y: number;
}

export interface BracketLayout {
  width: number;
  height: number;
  columns: { round: DrawRound; x: number }[];
  boxes: BracketBox[];
  /** An SVG path from each match to the one that its winner goes on to. */
  links: { from: LiveMatch; path: string }[];
}

/**
 * Places a knockout's matches from left to right. Byes take no room: a match that no shown match
 * feeds gets a row of its own, and every other sits midway between its feeders. The third-place
 * match is one row below the final.
 */
export function layOutBracket(
  draw: Draw,
  { boxWidth, boxHeight, columnGap, rowGap }: BracketMetrics,
  { firstRound, lastMatch = draw.matches.at(-1) }: BracketPart = {},
): BracketLayout {
  const allRounds = listBracketRounds(draw);
  const rounds = allRounds.slice(
    firstRound && allRounds.indexOf(firstRound),
    lastMatch && allRounds.indexOf(lastMatch.round) + 1,
  );
  const columnX = (round: DrawRound): number => rounds.indexOf(round) * (boxWidth + columnGap);
  const boxes: BracketBox[] = [];
  const links: BracketLayout['links'] = [];
  const rowHeight = boxHeight + rowGap;
  let rowCount = 0;

  const placeFeeder = ({ from }: DrawSide): BracketBox[] => {
    const feeder = from && 'winnerOf' in from ? draw.matches[from.winnerOf - 1] : undefined;
    return feeder && rounds.includes(feeder.round) ? [place(feeder)] : [];
  };

  function place(match: LiveMatch): BracketBox {
    const feeders = match.sides.flatMap(placeFeeder);
    const x = columnX(match.round);
    const y =
      feeders.length === 0
        ? rowCount++ * rowHeight
        : feeders.reduce((sum, feeder) => sum + feeder.y, 0) / feeders.length;
    for (const feeder of feeders) {
      const [fromY, toY] = [feeder.y + boxHeight / 2, y + boxHeight / 2];
      const path = `M${feeder.x + boxWidth} ${fromY}H${x - columnGap / 2}V${toY}H${x}`;
      links.push({ from: feeder.match, path });
    }
    const box = { match, x, y };
    boxes.push(box);
    return box;
  }

  const lastBox = lastMatch && place(lastMatch);
  const thirdPlaceMatch = draw.matches.find(({ round }) => round === 'thirdPlace');
  if (thirdPlaceMatch && lastBox?.match.round === 'final') {
    boxes.push({ match: thirdPlaceMatch, x: lastBox.x, y: lastBox.y + rowHeight });
  }
  return {
    width: rounds.length * (boxWidth + columnGap) - columnGap,
    height: Math.max(...boxes.map(({ y }) => y)) + boxHeight,
    columns: rounds.map((round) => ({ round, x: columnX(round) })),
    boxes,
    links,
  };
}

/**
 * Splits a knockout into the subtrees that span `roundCount` rounds from `firstRound`, in top to
 * bottom order. A section has at most 2^`roundCount` − 1 boxes, whatever the size of the draw.
 */
export function layOutBracketSections(
  draw: Draw,
  metrics: BracketMetrics,
  firstRound: DrawRound,
  roundCount: number,
): BracketLayout[] {
  const rounds = listBracketRounds(draw);
  const firstIndex = rounds.indexOf(firstRound);
  const lastRound = rounds.slice(firstIndex, firstIndex + roundCount).at(-1);
  return draw.matches
    .filter(({ round }) => round === lastRound)
    .map((lastMatch) => layOutBracket(draw, metrics, { firstRound, lastMatch }));
}
