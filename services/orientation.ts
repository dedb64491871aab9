import * as ScreenOrientation from 'expo-screen-orientation';

import { optional } from './optional';

/**
 * Turns the app sideways, even under the phone's rotation lock, until the returned function is called.
 * Most browsers refuse, and there the user turns the device.
 */
export function holdLandscape(): () => void {
  optional(ScreenOrientation.lockAsync(ScreenOrientation.OrientationLock.LANDSCAPE));
  return () => optional(ScreenOrientation.unlockAsync());
}
