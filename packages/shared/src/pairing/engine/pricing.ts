import type { Board, Court, Round, Seat } from './board';
import { BOTH_GENDERS, type Player } from './players';

/** Adds a court's game to the players' meetings and the board's cost, or takes it away. */
export function countGame(board: Board, court: Court, sign: 1 | -1): void {
  const a = court.a.player;
  const b = court.b.player;
  const c = court.c.player;
  const d = court.d.player;
  const partner = sign * board.weights.partner;
  const opponent = sign * board.weights.opponent;
  const gap = a.level + b.level - c.level - d.level;
  let cost =
    countPartners(a, b, partner) +
    countPartners(c, d, partner) +
    countOpponents(a, c, d, opponent) +
    countOpponents(b, c, d, opponent) +
    (gap < 0 ? -gap : gap);
  if (board.mixed) cost += mixedBreach(board, a, b) + mixedBreach(board, c, d);
  else if ((a.gender | b.gender | c.gender | d.gender) === BOTH_GENDERS) cost += board.breachCost;
  board.cost = sign > 0 ? board.cost + cost : board.cost - cost;
}

/** The cost of `a` and `b` against `c` and `d`, for a game that `board` has not counted. */
export function priceGame(board: Board, a: Player, b: Player, c: Player, d: Player): number {
  const gap = a.level + b.level - c.level - d.level;
  const cost =
    a.partnerCost[b.index]! +
    c.partnerCost[d.index]! +
    a.opponentCost[c.index]! +
    a.opponentCost[d.index]! +
    b.opponentCost[c.index]! +
    b.opponentCost[d.index]! +
    (gap < 0 ? -gap : gap);
  if (board.mixed) return cost + mixedBreach(board, a, b) + mixedBreach(board, c, d);
  const isMixedCourt = (a.gender | b.gender | c.gender | d.gender) === BOTH_GENDERS;
  return isMixedCourt ? cost + board.breachCost : cost;
}

export const mixedBreach = (board: Board, a: Player, b: Player): number =>
  a.gender & b.gender ? board.breachCost : 0;

/** Returns the cost of the meeting that was added or taken away, as does `countOpponents`. */
function countPartners(a: Player, b: Player, change: number): number {
  if (a.mate === b) return 0;
  const after = (b.partnerCost[a.index] = a.partnerCost[b.index]! += change);
  return change > 0 ? after - change : after;
}

function countOpponents(player: Player, left: Player, right: Player, change: number): number {
  const { index, opponentCost } = player;
  const after =
    (left.opponentCost[index] = opponentCost[left.index]! += change) +
    (right.opponentCost[index] = opponentCost[right.index]! += change);
  return change > 0 ? after - 2 * change : after;
}

/** What a player from another court, or from the bench, would cost in a seat. */
export function costInSeat(board: Board, seat: Seat, player: Player): number {
  const { opponentCost } = player;
  const gap = player.level - seat.idealLevel;
  return (
    player.partnerCost[seat.partnerIndex]! +
    opponentCost[seat.leftIndex]! +
    opponentCost[seat.rightIndex]! +
    (gap < 0 ? -gap : gap) +
    (player.gender & seat.clash ? board.breachCost : 0)
  );
}

/** What `costInSeat` overstates for the seat's own player, whose game there is already counted. */
export const ownMeetings = ({ weights }: Board): number => weights.partner + 2 * weights.opponent;

export function priceSeats(board: Board, { a, b, c, d }: Court): void {
  priceSeat(board, a, b.player, c.player, d.player);
  priceSeat(board, b, a.player, c.player, d.player);
  priceSeat(board, c, d.player, a.player, b.player);
  priceSeat(board, d, c.player, a.player, b.player);
}

function priceSeat(board: Board, seat: Seat, partner: Player, left: Player, right: Player): void {
  const others = partner.gender | left.gender | right.gender;
  seat.partnerIndex = partner.index;
  seat.leftIndex = left.index;
  seat.rightIndex = right.index;
  seat.idealLevel = left.level + right.level - partner.level;
  seat.clash = board.mixed ? partner.gender : others && BOTH_GENDERS - others;
  seat.burden = costInSeat(board, seat, seat.player) - ownMeetings(board);
}

/** Moves in other rounds leave a round's burdens stale. */
export function refreshBurdens(board: Board, { seats }: Round): void {
  const counted = ownMeetings(board);
  for (let at = 0; at < seats.length; at++) {
    const seat = seats[at]!;
    seat.burden = costInSeat(board, seat, seat.player) - counted;
  }
}
