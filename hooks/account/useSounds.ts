import { useEffect } from 'react';
import * as z from 'zod';

import { useDevicePreference } from '@/hooks/store/usePreference';
import { setSoundsEnabled } from '@/services/sound';

const isOnSchema = z.boolean();

/** Whether this device plays sounds. The player follows the choice while this is mounted. */
export function useSounds(): [isOn: boolean, set: (isOn: boolean) => void] {
  const [isOn = true, set] = useDevicePreference('sounds', isOnSchema);
  useEffect(() => setSoundsEnabled(isOn), [isOn]);
  return [isOn, set];
}
