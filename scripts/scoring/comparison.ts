import type { ScoreSide } from '@hanekumi/shared';

export interface Comparison {
  location: string;
  expected: string | undefined;
  actual: string;
}

/** Reads the side from a side or player label, such as `A` or `B2`. */
export const parseSide = (label: string): ScoreSide => (label.startsWith('A') ? 0 : 1);
