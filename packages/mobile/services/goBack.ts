import { router } from 'expo-router';
import { homePath } from './session/homePath';

/** A screen opened by a link or a shortcut has nothing behind it, so it leads to Home. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace(homePath());
}
