/** In metres. x runs across from the left side line, and y down from the far back line. */
export const COURT_METRES = {
  width: 6.1,
  length: 13.4,
  centre: 3.05,
  net: 6.7,
  singlesInset: 0.46,
  doublesServiceInset: 0.76,
  shortService: 1.98,
  /** The floor around the lines that a board includes. */
  surround: 0.7,
} as const;

export interface CourtPoint {
  x: number;
  y: number;
}

export const isNearHalf = (point: CourtPoint): boolean => point.y >= COURT_METRES.net;

export const distanceBetween = (a: CourtPoint, b: CourtPoint): number =>
  Math.hypot(a.x - b.x, a.y - b.y);
