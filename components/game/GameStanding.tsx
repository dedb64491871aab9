import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import type { GameTable } from '@/hooks/game/useGameTable';
import { useWasKeeper } from '@/hooks/game/useWasKeeper';

import { LatePlayNotice } from './LatePlayNotice';

interface Props {
  table: GameTable;
  /** Leaves out what a fullscreen board shows by itself. */
  isBrief: boolean;
}

/** Says who is scoring, what awaits review, and when there is a result. */
export function GameStanding({ table, isBrief }: Props): ReactElement {
  const { game, isKeeper, canScore, keeper } = table;
  const wasKeeper = useWasKeeper(game);
  const isFinished = game.status === 'finished';
  const isFollowing = !isKeeper && !isFinished;
  return (
    <>
      <LatePlayNotice table={table} />
      {isFollowing && wasKeeper && (
        <Banner
          icon="swap-horizontal"
          message={`${keeper} took over scoring. What you entered here is kept.`}
        />
      )}
      {isFollowing && !wasKeeper && !isBrief && (
        <Banner icon="eye-outline" message={`${keeper} is scoring · ${game.headline}`} />
      )}
      {!isBrief && isFinished && <Banner tone="good" icon="trophy" message={`Finished · ${game.headline}`} />}
      {!isBrief && canScore && game.over && (
        <Banner tone="good" icon="trophy" message={`${game.headline}. Finish saves the result.`} />
      )}
    </>
  );
}
