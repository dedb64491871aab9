import { useLayoutEffect, useRef } from 'react';

export interface TapRules {
  /** Each of several quick taps counts, as on a digit or a +1. */
  repeats?: boolean;
  /** For one that repeats: changes when a tap would do something else, as 7 does when it stops being a bust. */
  meaning?: string | number;
}

/** A key press or a screen reader's has no place on the screen. */
export interface TapPoint {
  pageX?: number;
  pageY?: number;
}

/** Android's own limit for a double tap. */
const DOUBLE_TAP_MS = 300;
/** Under the distance between the middles of two neighbouring controls. */
const DOUBLE_TAP_REACH = 32;

interface Tap {
  x: number;
  y: number;
  at: number;
  repeats: boolean;
}

let latest: Tap | undefined;

/**
 * Says whether a tap should act. The second of two quick taps on one spot does not, whichever control has come
 * to be there, unless both are on keys that repeat and this one has meant the same since before the first.
 */
export function useDoubleTapGuard({ repeats = false, meaning }: TapRules = {}): (
  point?: TapPoint,
) => boolean {
  const changedAfter = useRef(latest);
  useLayoutEffect(() => void (changedAfter.current = latest), [meaning]);

  return ({ pageX: x, pageY: y } = {}) => {
    if (!x || !y) return true;
    const at = performance.now();
    if (
      latest &&
      at - latest.at < DOUBLE_TAP_MS &&
      Math.hypot(x - latest.x, y - latest.y) < DOUBLE_TAP_REACH
    ) {
      if (!repeats || !latest.repeats || changedAfter.current === latest) return false;
    }
    const tap = (latest = { x, y, at, repeats });
    // A slow redraw holds the second tap back, and must not use up the time.
    requestAnimationFrame(() => (tap.at = performance.now()));
    return true;
  };
}
