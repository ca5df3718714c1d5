import { syncWidgets } from '../widgets/syncWidgets';
import { watchConnection } from './connection';
import { handInParts, type AppParts } from './parts';
import { restoreSession } from './session/sessionLifecycle';

/** Starts everything that runs beneath the screens, and returns the function that stops it. */
export function startServices(parts: AppParts): () => void {
  handInParts(parts);
  const stops = [watchConnection(), restoreSession()];
  if (parts.widgets) stops.unshift(syncWidgets(parts.widgets));
  return () => stops.forEach((stop) => stop());
}
