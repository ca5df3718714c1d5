import type { PairingSetup } from '../types';

const SINGLE_COURT_SEARCH_COUNT = 8;

/**
 * How many independent searches share the step budget. On one court the rest plan decides most of
 * the cost and annealing changes it little, so several short searches beat one long one.
 */
export function getSearchCount({ courts, participants }: PairingSetup): number {
  return courts === 1 || participants.length < 8 ? SINGLE_COURT_SEARCH_COUNT : 1;
}
