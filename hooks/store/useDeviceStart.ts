import type { Device } from '@game-night/core';
import { useCallback, useEffect, useState } from 'react';

import { openDevice } from '@/services/device/openDevice';
import { onReturn } from '@/services/device/storageLease';

export type DeviceStart =
  | { phase: 'opening' }
  | { phase: 'open'; device: Device }
  | { phase: 'displaced' }
  | { phase: 'failed'; message: string };

/** Opens the device's store, and again on request after a failure or after another tab took it. */
export function useDeviceStart(): [DeviceStart, reopen: () => void] {
  const [start, setStart] = useState<DeviceStart>({ phase: 'opening' });
  const reopen = useCallback(() => setStart({ phase: 'opening' }), []);
  const isWanted = start.phase === 'opening' || start.phase === 'open';

  useEffect(() => {
    if (!isWanted) return undefined;
    let isCurrent = true;
    const show = (next: DeviceStart): void => void (isCurrent && setStart(next));
    const opening = openDevice(() => show({ phase: 'displaced' }));
    opening.then(
      ({ device }) => show({ phase: 'open', device }),
      (error: Error) => show({ phase: 'failed', message: error.message }),
    );
    return () => {
      isCurrent = false;
      opening.then(({ close }) => close()).catch(() => undefined);
    };
  }, [isWanted]);

  useEffect(() => (start.phase === 'displaced' ? onReturn(reopen) : undefined), [start.phase, reopen]);
  return [start, reopen];
}
