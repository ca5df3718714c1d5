import type { ReactElement, ReactNode } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { motionMs } from '../../../constants/tokens';

interface SwipeablePageProps {
  pageIndex: number;
  pageCount: number;
  onPageChange: (pageIndex: number) => void;
  children: ReactNode;
}

const ACTIVATION_OFFSET_X = 24;
const FAILURE_OFFSET_Y = 16;
const MIN_SWIPE_DISTANCE = 48;
const TRANSLATION_RATIO = 0.4;

/** Changes the page on a horizontal swipe. Only one page is mounted, since it can hold 200 tiles. */
export function SwipeablePage(props: SwipeablePageProps): ReactElement {
  const { pageIndex, pageCount, onPageChange, children } = props;
  const offsetX = useSharedValue(0);
  const style = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));

  const pan = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_OFFSET_X, ACTIVATION_OFFSET_X])
    .failOffsetY([-FAILURE_OFFSET_Y, FAILURE_OFFSET_Y])
    .onUpdate(({ translationX }) => {
      offsetX.set(translationX * TRANSLATION_RATIO);
    })
    .onEnd(({ translationX }, isCompleted) => {
      const nextIndex = pageIndex - Math.sign(translationX);
      const isSwipe = isCompleted && Math.abs(translationX) >= MIN_SWIPE_DISTANCE;
      if (isSwipe && nextIndex >= 0 && nextIndex < pageCount) {
        scheduleOnRN(onPageChange, nextIndex);
        // The next page enters from the opposite side.
        offsetX.set(-offsetX.get());
      }
      offsetX.set(withTiming(0, { duration: motionMs.normal }));
    });

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <Animated.View style={[{ flexGrow: 1 }, style]}>{children}</Animated.View>
    </GestureDetector>
  );
}
