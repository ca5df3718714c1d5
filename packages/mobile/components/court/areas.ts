import { COURT_METRES } from '@hanekumi/shared';

const { width, length, centre, net, singlesInset, doublesServiceInset, shortService } =
  COURT_METRES;

/** Two opposite corners, in metres. */
export type CourtArea = readonly [x1: number, y1: number, x2: number, y2: number];

export function rallyArea(doubles: boolean): CourtArea {
  const inset = doubles ? 0 : singlesInset;
  return [inset, 0, width - inset, length];
}

/** Where a serve from the near right court must land. */
export function serviceArea(doubles: boolean): CourtArea {
  const [side] = rallyArea(doubles);
  return [side, doubles ? doublesServiceInset : 0, centre, net - shortService];
}
