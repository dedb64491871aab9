import type { Watchable } from '@game-night/core';
import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';

export function useWatched<Value>({ subscribe, get }: Watchable<Value>): Value {
  return useSyncExternalStore(subscribe, get);
}

/** A covered screen stays mounted, and must not redraw for each score entered above it. */
export function useWatchedInFocus<Value>({ subscribe, get }: Watchable<Value>): Value {
  const navigation = useContext(NavigationContext);
  const subscribeInFocus = useCallback(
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
  return useSyncExternalStore(subscribeInFocus, get);
}
