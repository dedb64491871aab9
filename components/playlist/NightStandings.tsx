import { describeNightWinners, type NightProgress } from '@game-night/core';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { SectionTitle } from '@/components/ui/SectionTitle';

import { StandingsList } from './StandingsList';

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
      <StandingsList results={results} />
    </>
  );
}
