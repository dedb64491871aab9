import type { DevicePlatform } from '@game-night/core';
import * as SecureStore from 'expo-secure-store';

const KEY = 'session';
// Readable while the phone is locked, and never carried to another phone by a backup.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const vault: DevicePlatform['vault'] = {
  get: () => SecureStore.getItemAsync(KEY, OPTIONS),
  set: (secret) =>
    secret === null
      ? SecureStore.deleteItemAsync(KEY, OPTIONS)
      : SecureStore.setItemAsync(KEY, secret, OPTIONS),
};
