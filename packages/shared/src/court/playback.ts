import type { Board } from './board';
import { distanceBetween, isNearHalf, type CourtPoint } from './courtSize';

/** An arm and a racket. */
const REACH_METRES = 0.9;

export function shuttleTrack(board: Board): CourtPoint[] {
  return [board.shuttle, ...board.path.map(([x, y]) => ({ x, y }))];
}

function withinReachOf(shuttle: CourtPoint, base: CourtPoint): CourtPoint {
  const share = Math.max(0, 1 - REACH_METRES / distanceBetween(base, shuttle));
  return { x: base.x + (shuttle.x - base.x) * share, y: base.y + (shuttle.y - base.y) * share };
}

/**
 * For each of `boardPieces`, where it is at the start and as each shot arrives. The nearest player
 * in that half goes to meet the shuttle, and returns to base during the next shot.
 */
export function playbackTracks(board: Board): CourtPoint[][] {
  const shuttle = shuttleTrack(board);
  const hitters = shuttle.map(
    (spot) =>
      board.players
        .filter((player) => isNearHalf(player) === isNearHalf(spot))
        .sort((a, b) => distanceBetween(a, spot) - distanceBetween(b, spot))[0],
  );
  const players = board.players.map((player) =>
    shuttle.map((spot, shot) =>
      shot > 0 && hitters[shot] === player ? withinReachOf(spot, player) : player,
    ),
  );
  return [...players, shuttle];
}
