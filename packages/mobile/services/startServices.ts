import { watchConnection } from './connection';
import { handInParts, type AppParts } from './parts';
import { restoreSession } from './session/sessionLifecycle';

/** Starts everything that runs beneath the screens, and returns the function that stops it. */
export function startServices(parts: AppParts): () => void {
  handInParts(parts);
  const stops = [watchConnection(), restoreSession()];
  return () => stops.forEach((stop) => stop());
}
