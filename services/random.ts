import { getRandomValues } from 'expo-crypto';

const RANGE = 2 ** 32;

/** A whole number from 0 up to but not including `bound`, each equally likely. */
export function randomInt(bound: number): number {
  if (!Number.isInteger(bound) || bound < 1 || bound > RANGE) {
    throw new RangeError(`Can't pick one of ${bound}: it must be a whole number from 1 to ${RANGE}.`);
  }
  // Draws past the last whole multiple of `bound` would favour the low numbers, so they are drawn again.
  const limit = RANGE - (RANGE % bound);
  for (;;) {
    const [draw = limit] = getRandomValues(new Uint32Array(1));
    if (draw < limit) return draw % bound;
  }
}
