import { Platform } from 'react-native';

// iOS drops a modal or share sheet that is presented while another is still being dismissed. A dialog
// that is unmounted reports no dismissal, so what follows one waits a fixed moment.
const DISMISSAL_MS = 300;

let closedAt = -Infinity;

export function noteDialogClosed(): void {
  closedAt = performance.now();
}

/** Runs `present` once the last dialog is out of the way, and returns a way to call it off. */
export function afterDialogCloses(present: () => void): () => void {
  const wait = Platform.OS === 'ios' ? closedAt + DISMISSAL_MS - performance.now() : 0;
  if (wait <= 0) {
    present();
    return () => undefined;
  }
  const timer = setTimeout(present, wait);
  return () => clearTimeout(timer);
}
