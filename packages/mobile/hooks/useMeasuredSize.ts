import { useCallback, useLayoutEffect, useRef, useState, type RefObject } from 'react';
import type { LayoutChangeEvent, View } from 'react-native';

interface MeasuredSize {
  width: number;
  height: number;
  onLayout: (event: LayoutChangeEvent) => void;
  /** Optional. A view that also has this ref is measured before its first frame. */
  ref: RefObject<View | null>;
}

/** The size, in whole points, of the view that is given `onLayout`; zero until it is measured. */
export function useMeasuredSize(): MeasuredSize {
  const ref = useRef<View>(null);
  const [width, setWidth] = useState(0);
  const [height, setHeight] = useState(0);

  const updateSize = useCallback((measuredWidth: number, measuredHeight: number) => {
    // A browser measures a screen that is covered by another as empty.
    if (!measuredWidth) return;
    setWidth(Math.round(measuredWidth));
    setHeight(Math.round(measuredHeight));
  }, []);

  useLayoutEffect(() => {
    if (ref.current) updateSize(ref.current.offsetWidth, ref.current.offsetHeight);
  }, [updateSize]);

  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent): void =>
    updateSize(layout.width, layout.height);
  return { width, height, onLayout, ref };
}
