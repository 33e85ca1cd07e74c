/** Lets the first screen have the network to itself. */
const DELAY_MS = 1000;

/** Registers the service worker that the build writes, so that the web app starts without a network. */
export function keepAppForOfflineUse(): void {
  // Registering fails while offline, and the worker from an earlier visit then simply stays.
  setTimeout(() => navigator.serviceWorker?.register('/service-worker.js').catch(() => undefined), DELAY_MS);
}
