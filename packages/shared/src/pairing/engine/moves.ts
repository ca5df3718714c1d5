// The search spends nearly all of its time here, and phones interpret it. So these loops use
// indexes, not iterators, price a move without a call, and leave it as soon as it is too dear.
// Each makes the moves that raise the cost by `allowance` at most, and returns the steps it took.
import type { Board, Round } from './board';
import { mixedBreach, refreshBurdens } from './pricing';
import { attemptSwap, swapSeats } from './seating';

/** Pricing a swap of two players is one step, or two if it gets as far as their opponents. */
const STEPS = { refreshSeat: 2, priceTeams: 4, priceSplit: 4, changeCourt: 30 };

export function rearrangeRound(board: Board, round: Round, allowance: number): number {
  refreshBurdens(board, round);
  return (
    STEPS.refreshSeat * round.seats.length +
    swapPlayers(board, round, allowance) +
    swapTeams(board, round, allowance) +
    resplitCourts(board, round, allowance)
  );
}

/** Offers each player the seats on other courts. */
function swapPlayers(board: Board, round: Round, allowance: number): number {
  const { seats } = round;
  const count = seats.length;
  let steps = 0;
  for (let from = 0; from < count - 4; from++) {
    const { player, partnerIndex, leftIndex, rightIndex, idealLevel, clash, burden } = seats[from]!;
    if (player.mate) continue;
    const { level, partnerCost, opponentCost } = player;
    const budget = allowance + burden;
    const nextCourt = (from | 3) + 1;
    steps += count - nextCourt;
    for (let to = nextCourt; to < count; to++) {
      const seat = seats[to]!;
      let spare = budget + seat.burden - partnerCost[seat.partnerIndex]!;
      if (spare < 0) continue;
      const other = seat.player;
      spare -= other.partnerCost[partnerIndex]!;
      if (other.gender & clash) spare -= board.breachCost;
      if (spare < 0) continue;
      const gapThere = level - seat.idealLevel;
      const gapHere = other.level - idealLevel;
      spare -= (gapThere < 0 ? -gapThere : gapThere) + (gapHere < 0 ? -gapHere : gapHere);
      if (spare < 0) continue;
      steps++;
      spare -= opponentCost[seat.leftIndex]! + opponentCost[seat.rightIndex]!;
      if (spare < 0) continue;
      spare -= other.opponentCost[leftIndex]! + other.opponentCost[rightIndex]!;
      if (player.gender & seat.clash) spare -= board.breachCost;
      if (spare < 0 || other.mate) continue;
      swapSeats(board, round, from, to, 1);
      steps += 2 * STEPS.changeCourt;
      break;
    }
  }
  return steps;
}

/** Offers each court's first team the other courts, which changes opponents and keeps partners. */
function swapTeams(board: Board, round: Round, allowance: number): number {
  const { seats } = round;
  const counted = 8 * board.weights.opponent;
  let steps = 0;
  for (let from = 0; from < seats.length - 4; from += 4) {
    const { player: a, leftIndex, rightIndex, idealLevel, clash } = seats[from]!;
    const b = seats[from + 1]!.player;
    const costA = a.opponentCost;
    const costB = b.opponentCost;
    const lead = a.level - idealLevel;
    const repeats = costA[leftIndex]! + costA[rightIndex]! + costB[leftIndex]! + costB[rightIndex]!;
    const budget = allowance + (lead < 0 ? -lead : lead) + repeats - counted;
    for (let to = from + 4; to < seats.length; to += 2) {
      steps += STEPS.priceTeams;
      const { player: c, leftIndex: left, rightIndex: right, idealLevel: ideal } = seats[to]!;
      const d = seats[to + 1]!.player;
      if ((c.gender | d.gender) & clash && !board.mixed) continue;
      const costC = c.opponentCost;
      const costD = d.opponentCost;
      const otherLead = c.level - ideal;
      let spare = budget + (otherLead < 0 ? -otherLead : otherLead);
      spare += costC[left]! + costC[right]! + costD[left]! + costD[right]!;
      spare -= costA[left]! + costA[right]! + costB[left]! + costB[right]!;
      if (spare < 0) continue;
      spare -= costC[leftIndex]! + costC[rightIndex]! + costD[leftIndex]! + costD[rightIndex]!;
      if (spare < 0) continue;
      const shift = c.level + d.level - a.level - b.level;
      if (spare < Math.abs(lead + shift) + Math.abs(otherLead - shift)) continue;
      steps += 2 * STEPS.changeCourt;
      if (attemptSwap(board, round, from, to, 2, allowance)) break;
    }
  }
  return steps;
}

/** Offers each court the two other ways to split its four players. */
function resplitCourts(board: Board, round: Round, allowance: number): number {
  const { seats } = round;
  const counted = 2 * (board.weights.partner + board.weights.opponent);
  let steps = 0;
  for (let first = 0; first < seats.length; first += 4) {
    for (let to = first + 2; to < first + 4; to++) {
      steps += STEPS.priceSplit;
      const a = seats[first]!.player;
      const b = seats[first + 1]!.player;
      const c = seats[to]!.player;
      const d = seats[to ^ 1]!.player;
      const gap = a.level + b.level - c.level - d.level;
      let spare = allowance + (gap < 0 ? -gap : gap) - counted;
      spare += a.partnerCost[b.index]! - a.partnerCost[c.index]!;
      spare += d.partnerCost[c.index]! - d.partnerCost[b.index]!;
      spare += a.opponentCost[c.index]! - a.opponentCost[b.index]!;
      spare += d.opponentCost[b.index]! - d.opponentCost[c.index]!;
      if (board.mixed) {
        spare += mixedBreach(board, a, b) + mixedBreach(board, c, d);
        if (spare >= 0) spare -= mixedBreach(board, a, c) + mixedBreach(board, b, d);
      }
      if (spare < 0 || a.mate || c.mate) continue;
      if (spare < Math.abs(a.level + c.level - b.level - d.level)) continue;
      swapSeats(board, round, first + 1, to, 1);
      steps += STEPS.changeCourt;
    }
  }
  return steps;
}
