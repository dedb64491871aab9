import { optional } from './optional';

/** Lets the app reload with no network. Browsers allow that only on https and on localhost. */
export function keepAppForOffline(): void {
  if (!__DEV__ && 'serviceWorker' in navigator) optional(navigator.serviceWorker.register('/sw.js'));
}
