import { Refusal } from '@game-night/core';

import { showToast } from '@/services/toast';

/** Runs a change to the store. If it is refused, tells the user why and gives undefined. */
export function attempt<Result>(change: () => Result): Result | undefined {
  try {
    return change();
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    showToast(error.message);
    return undefined;
  }
}
