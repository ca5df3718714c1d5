import { useDeferredValue, type ReactNode } from 'react';

interface DeferredProps {
  /** Pass `false` to mount at once, as the first items of a list must. */
  when?: boolean;
  children: ReactNode;
}

/**
 * Mounts `children` in an interruptible render just after the first frame. Wrap content that starts
 * below a phone's viewport, so that it does not delay the content above it.
 */
export function Deferred({ when = true, children }: DeferredProps): ReactNode {
  const isMounted = useDeferredValue(true, !when);
  return isMounted ? children : null;
}
