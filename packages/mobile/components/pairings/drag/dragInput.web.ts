import { useEffect } from 'react';

/** A mouse scrolls with its wheel, so it drags without a delay. */
export const DRAG_ACTIVATION_DELAY_MS = matchMedia('(pointer: coarse)').matches ? 220 : 0;

/**
 * A browser cancels a pointer as soon as it starts scrolling. The listener must exist before the
 * touch starts, or `touchmove` is not cancelable.
 */
export function useTouchScrollLock(isLocked: boolean): void {
  useEffect(() => {
    const handleTouchMove = (event: TouchEvent): void => {
      if (isLocked && event.cancelable) event.preventDefault();
    };
    document.addEventListener('touchmove', handleTouchMove, { passive: false });
    return () => document.removeEventListener('touchmove', handleTouchMove);
  }, [isLocked]);
}
