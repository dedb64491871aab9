import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useId } from 'react';

import { keepAwake } from '@/services/keepAwake';

/** Keeps the display on while this screen is in front. */
export function useStayAwake(enabled: boolean = true): void {
  const tag = useId();
  useFocusEffect(useCallback(() => (enabled ? keepAwake(tag) : undefined), [enabled, tag]));
}
