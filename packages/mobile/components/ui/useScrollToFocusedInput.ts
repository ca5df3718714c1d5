import { useEffect, type RefObject } from 'react';
import { TextInput, type ScrollView, type View } from 'react-native';
import { KeyboardEvents } from './keyboard';

/** Room for the field's label. */
const LABEL_CLEARANCE = 48;

/**
 * When the keyboard opens, scrolls the focused input inside `content` to the top, so that the
 * input and what follows it stay visible in a scroll view that the keyboard has shortened.
 */
export function useScrollToFocusedInput(
  scrollView: RefObject<Pick<ScrollView, 'scrollTo'> | null>,
  content: RefObject<View | null>,
): void {
  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => {
      if (!content.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_x, y) =>
        scrollView.current?.scrollTo({ y: Math.max(0, y - LABEL_CLEARANCE) }),
      );
    });
    return () => subscription.remove();
  }, [scrollView, content]);
}
