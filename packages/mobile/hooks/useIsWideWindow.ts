import { useWindowDimensions } from 'react-native';
import { contentWidth } from '../constants/tokens';

export function useIsWideWindow(): boolean {
  return useWindowDimensions().width >= contentWidth.reading;
}
