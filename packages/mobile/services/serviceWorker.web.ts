import { inBackground } from './background';

/** Precaches the browser build, so that it opens offline. Browsers allow this on HTTPS only. */
export function registerServiceWorker(): void {
  if (!('serviceWorker' in navigator)) return;
  window.addEventListener('load', () => {
    inBackground(navigator.serviceWorker.register('/service-worker.js'));
  });
}
