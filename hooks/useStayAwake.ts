import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { keepAwake } from '@/services/keepAwake';

/** Keeps the display on while this screen is in front. */
export function useStayAwake(enabled: boolean = true): void {
  useFocusEffect(useCallback(() => (enabled ? keepAwake() : undefined), [enabled]));
}
