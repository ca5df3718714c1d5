import { z } from 'zod';
import { requiredTextSchema } from '../api/fields';
import { COURT_METRES, type CourtPoint } from './courtSize';

export const BOARD_LIMITS = { players: 4, shots: 40, arrows: 40 } as const;

const { width, length, surround } = COURT_METRES;
const x = z
  .number()
  .min(-surround)
  .max(width + surround);
const y = z
  .number()
  .min(-surround)
  .max(length + surround);
const point = z.strictObject({ x, y });

export const boardSchema = z.strictObject({
  players: z.array(point.extend({ label: requiredTextSchema(2) })).max(BOARD_LIMITS.players),
  shuttle: point,
  /** Where each shot goes. The first starts from `shuttle`. */
  path: z.array(z.tuple([x, y])).max(BOARD_LIMITS.shots),
  arrows: z
    .array(z.strictObject({ from: point, to: point }))
    .max(BOARD_LIMITS.arrows)
    .default([]),
});
export type Board = z.infer<typeof boardSchema>;

type Spot = [x: number, y: number];

function formation(shuttle: Spot, ...players: Spot[]): Board {
  return {
    players: players.map(([x, y], index) => ({ x, y, label: 'ABCD'.charAt(index) })),
    shuttle: { x: shuttle[0], y: shuttle[1] },
    path: [],
    arrows: [],
  };
}

/** Named for what the near side is doing. */
export const BOARD_FORMATIONS = {
  doublesServe: formation([4.6, 8.7], [3.6, 9.2], [3.05, 11.2], [2.1, 4.2], [3.9, 2.6]),
  doublesAttack: formation([5.4, 11.7], [3.6, 9], [4.5, 12.3], [2, 2.9], [4.9, 2.6]),
  doublesDefence: formation([0.7, 1.7], [1.2, 10.8], [4.1, 10.5], [1.6, 1.1], [2.5, 4.4]),
  singles: formation([4.5, 9.2], [3.5, 9.7], [2, 3.2]),
  twoOnOne: formation([4, 9.7], [3.05, 10.2], [1.6, 3], [4.5, 3]),
};

/** The players, then the shuttle. A piece is known by its place in this list. */
export function boardPieces(board: Board): CourtPoint[] {
  return [...board.players, board.shuttle];
}

export function withPieceMoved(board: Board, piece: number, to: CourtPoint): Board {
  if (piece === board.players.length) return { ...board, shuttle: to };
  const players = board.players.map((player, index) =>
    index === piece ? { ...player, ...to } : player,
  );
  return { ...board, players };
}
