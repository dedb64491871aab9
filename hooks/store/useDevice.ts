import type { Device, DeviceState, Library } from '@game-night/core';
import { createContext, useContext } from 'react';

import { useWatched } from './useWatched';

export const DeviceContext = createContext<Device | undefined>(undefined);

export function useDevice(): Device {
  const device = useContext(DeviceContext);
  if (!device) throw new Error('This screen needs a DeviceProvider above it.');
  return device;
}

/** Who is using the device, and whether they are signed in. */
export function useSession(): DeviceState {
  return useWatched(useDevice().state);
}

export function useLibrary(): Library {
  return useSession().library;
}
