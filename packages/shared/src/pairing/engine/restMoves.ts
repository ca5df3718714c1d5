import type { Board } from './board';
import { costInSeat, ownMeetings } from './pricing';
import { findTrade, getTradeStreakCost, tradeRests, type RestUnit } from './restUnits';
import { substitute } from './seating';

const STEPS = { priceSeat: 2, findTrade: 2, priceReturn: 8, trade: 100 };
/** A dearer first half is so seldom repaid by the second that pricing it wastes the budget. */
const HOPED_FOR_SAVING = 1;

/**
 * Offers a benched single player each seat of a round, in return for taking the next rest of the
 * player there. `unitOf` is by player index. Returns the steps it took.
 */
export function tradeTurns(
  board: Board,
  unitOf: RestUnit[],
  benched: RestUnit,
  roundIndex: number,
  allowance: number,
): number {
  const round = board.rounds[roundIndex]!;
  const newcomer = benched.players[0]!;
  let steps = STEPS.priceSeat * round.seats.length;
  for (let at = 0; at < round.seats.length; at++) {
    const seat = round.seats[at]!;
    let rise = costInSeat(board, seat, newcomer) - seat.burden;
    if (rise > allowance + HOPED_FOR_SAVING) continue;

    steps += STEPS.findTrade;
    const { player } = seat;
    const playing = unitOf[player.index]!;
    const later = findTrade(benched, playing, roundIndex);
    if (later < 0) continue;
    const laterRound = board.rounds[later];
    let laterAt = 0;
    if (laterRound) {
      steps += STEPS.priceReturn;
      while (laterRound.seats[laterAt]!.player !== newcomer) laterAt++;
      const laterSeat = laterRound.seats[laterAt]!;
      const laterBurden = costInSeat(board, laterSeat, newcomer) - ownMeetings(board);
      rise += costInSeat(board, laterSeat, player) - laterBurden;
    }
    if (rise > allowance) continue;

    steps += STEPS.trade;
    const streaks = getTradeStreakCost(benched, playing, roundIndex, later);
    tradeRests(benched, playing, roundIndex, later);
    if (getTradeStreakCost(benched, playing, roundIndex, later) > streaks) {
      tradeRests(playing, benched, roundIndex, later);
      continue;
    }
    if (laterRound) substitute(board, laterRound, laterAt, player);
    substitute(board, round, at, newcomer);
    break;
  }
  return steps;
}
