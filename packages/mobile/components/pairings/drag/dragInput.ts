/** A touch that moves before this delay scrolls the page or changes the round. */
export const DRAG_ACTIVATION_DELAY_MS = 220;

/** No-op: on iOS and Android an active pan gesture already cancels the scroll view's. */
export function useTouchScrollLock(_isLocked: boolean): void {}
