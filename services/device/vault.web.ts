import type { DevicePlatform } from '@game-night/core';
import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY = 'game-night/session';

/** A browser has no keychain. */
export const vault: DevicePlatform['vault'] = {
  get: () => AsyncStorage.getItem(KEY),
  set: (secret) => (secret === null ? AsyncStorage.removeItem(KEY) : AsyncStorage.setItem(KEY, secret)),
};
