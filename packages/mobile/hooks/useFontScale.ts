import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.2;
const MAX_FONT_SCALE = 2;

/** The factor that `Text` applies for the system's text size, for sizing a fixed box around text. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}

/** True when labels no longer fit equal shares of a phone's width. */
export function useIsLargeText(): boolean {
  return useFontScale() >= LARGE_FONT_SCALE;
}
