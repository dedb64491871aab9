import { type Lineup, lineupOfSeats, type Roster, seatsIn } from '@game-night/core';
import { useMemo } from 'react';

import { useSummaries } from '../store/useSummaries';

/** Who played at a group's latest named table, or the shelf's for null, apart from retired players. */
export function useLastTable(groupId: string | null, roster: Roster | undefined): Lineup {
  const summaries = useSummaries();
  return useMemo(() => {
    const last = summaries.find(
      ({ groupId: id, category, createdBy, placings }) =>
        id === groupId && createdBy && category !== 'sideline' && placings.some(({ label }) => label),
    );
    return lineupOfSeats(last ? seatsIn(last) : [], roster);
  }, [summaries, groupId, roster]);
}
