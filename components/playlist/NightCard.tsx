import type { Group } from '@game-night/core';
import type { ReactElement } from 'react';

import { useNights } from '@/hooks/setup/useNights';

import { NightRow } from './NightRow';

/** A card for each of the group's nights in progress. */
export function NightCard({ group }: { group: Group }): ReactElement {
  return (
    <>
      {useNights(group)
        .filter(({ current }) => current)
        .map((progress) => (
          <NightRow key={progress.night.id} groupId={group.id} progress={progress} />
        ))}
    </>
  );
}
