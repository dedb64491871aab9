import { describeNightWinners, type NightProgress } from '@game-night/core';
import type { ReactElement } from 'react';

import { StandingsList } from '@/components/group/StandingsList';
import { EmptyState } from '@/components/ui/EmptyState';
import { SectionTitle } from '@/components/ui/SectionTitle';

export function NightStandings({
  progress: { current, results },
}: {
  progress: NightProgress;
}): ReactElement {
  const winners = describeNightWinners(results);
  return (
    <>
      {!current && (
        <EmptyState
          icon={winners ? 'trophy' : 'moon-outline'}
          title={winners ?? 'The night is over'}
          message={
            winners ? 'By wins, then by average place.' : 'No game has a result, so there are no standings.'
          }
        />
      )}
      {!!winners && <SectionTitle title={current ? 'Standings so far' : 'Standings'} />}
      {!!winners && <StandingsList results={results} />}
    </>
  );
}
