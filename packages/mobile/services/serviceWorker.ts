/** Does nothing on a phone, where the bundle is already on the device. */
export function registerServiceWorker(): void {}
