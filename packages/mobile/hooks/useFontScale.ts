import { useWindowDimensions } from 'react-native';

const MAX_FONT_SCALE = 2;

/** The factor that `Text` applies for the system's text size, for sizing a fixed box around text. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}
