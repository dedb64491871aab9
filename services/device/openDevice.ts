import { Device, type Storage } from '@game-night/core';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { systemClock } from '@/utils/systemClock';

import { DEFAULT_SERVER } from './defaultServer';
import { watchNetwork } from './network';
import { newId } from './newId';
import { type StorageLease, takeStorageLease } from './storageLease';
import { transport } from './transport';
import { vault } from './vault';

export interface OpenDevice {
  device: Device;
  close(): void;
}

function leasedStorage(lease: StorageLease): Storage {
  const whileHeld = (write: () => Promise<void>): Promise<void> =>
    lease.isHeld() ? write() : Promise.reject(new Error('Game Night is open in another tab.'));
  return {
    get: (key) => AsyncStorage.getItem(key),
    keys: () => AsyncStorage.getAllKeys(),
    set: (key, value) => whileHeld(() => AsyncStorage.setItem(key, value)),
    remove: (key) => whileHeld(() => AsyncStorage.removeItem(key)),
  };
}

/** Starts the store and sync on this phone's storage and network. */
export async function openDevice(onDisplaced: () => void): Promise<OpenDevice> {
  const lease = takeStorageLease(onDisplaced);
  const storage = leasedStorage(lease);
  const device = await Device.open({
    storage,
    vault,
    transport,
    newId,
    clock: systemClock,
    defaultServer: DEFAULT_SERVER,
  });
  const stopWatching = watchNetwork((isConnected) => (isConnected ? device.wake() : device.noteOffline()));
  return {
    device,
    close() {
      stopWatching();
      lease.release();
      void device.close();
    },
  };
}
