import { create } from 'zustand';

/** iOS drops a modal that is presented while another is still being dismissed. */
const HANDOVER_MS = 60;

/** The overlays that want the screen, oldest first. Only the first is shown. */
export const useOverlays = create<{ queue: symbol[] }>(() => ({ queue: [] }));

/** Joins the queue, and returns the function that leaves it. */
export function queueOverlay(ticket: symbol): () => void {
  useOverlays.setState(({ queue }) => ({ queue: [...queue, ticket] }));
  return () =>
    afterOverlayCloses(() =>
      useOverlays.setState(({ queue }) => ({ queue: queue.filter((other) => other !== ticket) })),
    );
}

/** Runs `next` once a modal that has just been unmounted is off the screen. */
export function afterOverlayCloses(next: () => unknown): void {
  setTimeout(next, HANDOVER_MS);
}
