export const SHUTTLE_SLIDER = { minCelsius: -5, maxCelsius: 40, defaultCelsius: 20 } as const;

/** Whole degrees, both ends included. An open end is left out. */
export interface ShuttleSpeedBand {
  speed: number;
  /** Serves as well where half speeds are not sold. */
  alternative?: number;
  from?: number;
  to?: number;
}

const COLDEST: ShuttleSpeedBand = { speed: 4, to: 9 };

export const SHUTTLE_SPEED_BANDS: readonly ShuttleSpeedBand[] = [
  { speed: 1, from: 28 },
  { speed: 2, from: 23, to: 27 },
  { speed: 3, from: 15, to: 22 },
  { speed: 3.5, alternative: 4, from: 10, to: 14 },
  COLDEST,
];

/** As published for shuttles sold in Japan. They overlap, so they inform and never suggest. */
export const MAKERS_SPEED_BANDS: readonly ShuttleSpeedBand[] = [
  { speed: 1, from: 33 },
  { speed: 2, from: 27, to: 33 },
  { speed: 3, from: 22, to: 28 },
  { speed: 4, from: 17, to: 23 },
  { speed: 5, from: 12, to: 18 },
  { speed: 6, from: 7, to: 13 },
];

export function suggestShuttleSpeed(celsius: number): ShuttleSpeedBand {
  const degrees = Math.round(celsius);
  return SHUTTLE_SPEED_BANDS.find(({ from }) => from !== undefined && degrees >= from) ?? COLDEST;
}
