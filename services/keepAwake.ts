import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';

import { optional } from './optional';

let holds = 0;

/** Keeps the display on until the returned function is called. */
export function keepAwake(): () => void {
  const tag = `hold-${++holds}`;
  let held = activateKeepAwakeAsync(tag);
  optional(held);
  // A browser drops the lock whenever the page is hidden.
  const subscription = AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    held = activateKeepAwakeAsync(tag);
    optional(held);
  });
  return () => {
    subscription.remove();
    optional(held.then(() => deactivateKeepAwake(tag)));
  };
}
