import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { listenForKeys } from '@/services/hardwareKeys';

import { useLatest } from './useLatest';

/**
 * Hears a browser's keyboard while this screen is in front and no field or dialog has the focus.
 * `onKey` gets `KeyboardEvent.key` and returns whether it used the key.
 */
export function useHardwareKeys(onKey: (key: string) => boolean, enabled: boolean = true): void {
  const latest = useLatest(onKey);
  useFocusEffect(
    useCallback(() => (enabled ? listenForKeys((key) => latest.current(key)) : undefined), [enabled, latest]),
  );
}
