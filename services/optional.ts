/** Starts a nicety (a buzz, a sound, a wake lock) that the device may refuse with no harm to the game. */
export function optional(effect: Promise<unknown>): void {
  effect.catch(() => undefined);
}
