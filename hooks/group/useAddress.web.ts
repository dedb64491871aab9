import { useSyncExternalStore } from 'react';

// A second invite opened in the same tab changes only the fragment, which expo-linking does not report.
function subscribe(redraw: () => void): () => void {
  window.addEventListener('hashchange', redraw);
  return () => window.removeEventListener('hashchange', redraw);
}

export function useAddress(): string | null {
  return useSyncExternalStore(subscribe, () => window.location.href);
}
