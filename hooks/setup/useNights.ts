import { type Group, type NightProgress, progressOfNights } from '@game-night/core';
import { useMemo } from 'react';

import { useSummaries } from '../store/useSummaries';

/** A group's nights, newest first. */
export function useNights(group: Group | undefined): NightProgress[] {
  const summaries = useSummaries(group?.id);
  return useMemo(() => (group ? progressOfNights(group, summaries) : []), [group, summaries]);
}
