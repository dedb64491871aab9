import type { Watchable } from '@game-night/core';
import { NavigationContext } from '@react-navigation/native';
import { startTransition, useCallback, useContext, useEffect, useReducer, useSyncExternalStore } from 'react';

type Subscribe = Watchable<unknown>['subscribe'];

export function useWatched<Value>({ subscribe, get }: Watchable<Value>): Value {
  return useSyncExternalStore(subscribe, get);
}

/** Redraws only when one part changes. The part must be a plain value, or keep its identity. */
export function useWatchedPart<Value, Part>(
  { subscribe, get }: Watchable<Value>,
  partOf: (value: Value) => Part,
): Part {
  return useSyncExternalStore(subscribe, () => partOf(get()));
}

/** A covered screen stays mounted, and must not redraw for each score entered above it. */
function useInFocus(subscribe: Subscribe): Subscribe {
  const navigation = useContext(NavigationContext);
  return useCallback(
    (redraw: () => void) => {
      const stopWatching = subscribe(() => navigation?.isFocused() !== false && redraw());
      const stopListening = navigation?.addListener('focus', redraw);
      return () => {
        stopWatching();
        stopListening?.();
      };
    },
    [subscribe, navigation],
  );
}

export function useWatchedInFocus<Value>({ subscribe, get }: Watchable<Value>): Value {
  return useSyncExternalStore(useInFocus(subscribe), get);
}

/** Redraws once those who use the other hooks are on screen, and gives way to the next tap. */
export function useWatchedAfterPaint<Value>({ subscribe, get }: Watchable<Value>): Value {
  const subscribeInFocus = useInFocus(subscribe);
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  const value = get();
  useEffect(() => subscribeInFocus(() => startTransition(redraw)), [subscribeInFocus]);
  // It may have changed between drawing and subscribing.
  useEffect(() => void (get() !== value && startTransition(redraw)), [get, value]);
  return value;
}
