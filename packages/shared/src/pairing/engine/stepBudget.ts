import { roundShape } from '../night/nightSetup';
import type { PairingOptions, PairingSetup } from '../types';

const TOTAL_STEPS = { perGame: 400_000, base: 5_000_000, perPlayer: 210_000, max: 12_000_000 };
const STEPS_PER_REPORT = 250_000;

/** The work that all stages of a search share. A step is the work of pricing one swap. */
export interface StepBudget {
  readonly total: number;
  spent: number;
  isReportDue: () => boolean;
  /** Calls `onProgress` if a report is due. */
  reportProgress: () => void | Promise<void>;
}

export function createStepBudget(
  setup: PairingSetup,
  onProgress: PairingOptions['onProgress'],
): StepBudget {
  const { perGame, base, perPlayer, max } = TOTAL_STEPS;
  const gameCount = roundShape(setup).courts * setup.rounds;
  const playerCount = setup.participants.length;
  let nextReportStep = 0;
  const budget: StepBudget = {
    total: Math.min(gameCount * perGame, Math.max(base, playerCount * perPlayer), max),
    spent: 0,
    isReportDue: () => budget.spent >= nextReportStep,
    reportProgress() {
      if (!budget.isReportDue()) return;
      nextReportStep = budget.spent + STEPS_PER_REPORT;
      return onProgress?.(Math.min(1, budget.spent / budget.total));
    },
  };
  return budget;
}
