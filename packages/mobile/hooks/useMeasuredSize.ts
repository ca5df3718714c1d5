import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

interface MeasuredSize {
  width: number;
  height: number;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** The size of the view that is given `onLayout`; zero until it has been laid out. */
export function useMeasuredSize(): MeasuredSize {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const onLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A browser measures a screen that is covered by another as empty.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }, []);
  return { ...size, onLayout };
}
