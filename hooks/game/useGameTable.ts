import {
  type Column,
  displayColumns,
  type Draft,
  type Game,
  type GameEntry,
  type Group,
  isKeptBy,
  keeperName,
  mayTakeOver,
  ownColumnId,
} from '@game-night/core';
import { useCallback, useMemo } from 'react';

import { attempt } from '@/hooks/store/attempt';
import { useSession } from '@/hooks/store/useDevice';
import { useGroup } from '@/hooks/store/useGroups';
import { tapFeedback } from '@/services/haptics';

/** A game as this user, on this device, sees it and may change it. */
export interface GameTable {
  game: Game;
  /** The game's group, or the user's shelf. */
  group: Group | undefined;
  /** In display order: mine first, in my colour. */
  columns: readonly Column[];
  myColumnId: string | undefined;
  isKeeper: boolean;
  canScore: boolean;
  canReopen: boolean;
  canTakeOver: boolean;
  /** Who keeps the score, for a device that does not. */
  keeper: string;
  /** Writes the drafts as one undo step, and says whether they were taken. */
  play(...drafts: Draft<GameEntry>[]): boolean;
}

export function useGameTable(game: Game): GameTable {
  const { library, user } = useSession();
  const group = useGroup(game.info.groupId)?.group;
  const { id } = game;
  const columns = useMemo(() => displayColumns(game.columns, user), [game.columns, user]);
  const play = useCallback(
    (...drafts: Draft<GameEntry>[]) => {
      const isTaken = attempt(() => library.appendGame(id, drafts)) !== undefined;
      if (isTaken) tapFeedback();
      return isTaken;
    },
    [library, id],
  );
  const isKeeper = isKeptBy(game, user.id, library.deviceId);
  const isFinished = game.status === 'finished';
  return {
    game,
    group,
    columns,
    myColumnId: ownColumnId(game.columns, user.id),
    isKeeper,
    canScore: isKeeper && !isFinished,
    canReopen: isFinished && game.keeper.userId === user.id,
    canTakeOver: !isKeeper && mayTakeOver(game, user.id, group?.ownerId),
    keeper: keeperName(game, user.id, group),
    play,
  };
}
