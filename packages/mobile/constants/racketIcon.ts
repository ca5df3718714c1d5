const FRAME_PATH = 'M11 13A6.5 4.9 -45 0 1 20.2 3.8A6.5 4.9 -45 0 1 11 13L6 18';
const STRINGS_PATH =
  'M10.3 11.3L18.5 3.1M12.7 13.7L20.9 5.5M12.1 4.9L19.1 11.9M10.3 8L16 13.7M15.2 3.1L20.9 8.8';
const GRIP_PATH = 'M6 18L3 21';

/** Returns a badminton racket as SVG markup, for the app and the Android widgets. The font has none. */
export function buildRacketSvg(color: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24" fill="none" stroke="${color}" stroke-linecap="round">
    <path d="${FRAME_PATH}" stroke-width="1.8"/>
    <path d="${STRINGS_PATH}" stroke-width="0.8"/>
    <path d="${GRIP_PATH}" stroke-width="3"/>
  </svg>`;
}
