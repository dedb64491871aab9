import { listed } from '@game-night/core';
import { type ReactElement, useState } from 'react';

import { Banner } from '@/components/ui/Banner';
import type { GameTable } from '@/hooks/game/useGameTable';
import { useLatePlays } from '@/hooks/game/useLatePlays';

import { CurrentTable } from './CurrentTable';
import { ReviewDialog } from './ReviewDialog';

const MOST_NAMED = 2;

/** Tells the keeper what the totals leave out, and opens the review. */
export function LatePlayNotice({ table: { game, isKeeper } }: { table: GameTable }): ReactElement | null {
  const titles = useLatePlays(game).map(({ title }) => title);
  const [isOpen, setIsOpen] = useState(false);
  if (!isKeeper || titles.length === 0) return null;
  const more = titles.length - MOST_NAMED;
  const named = listed(more > 0 ? [...titles.slice(0, MOST_NAMED), `${more} more`] : titles);
  return (
    <>
      <Banner
        tone="warning"
        message={`Late from the last scorekeeper, and not counted yet: ${named}`}
        action={{ label: 'Review', onPress: () => setIsOpen(true) }}
      />
      {isOpen && (
        <CurrentTable game={game}>
          {(now) => <ReviewDialog table={now} onClose={() => setIsOpen(false)} />}
        </CurrentTable>
      )}
    </>
  );
}
