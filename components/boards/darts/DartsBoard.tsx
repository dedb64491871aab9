import type { DartsDetail } from '@game-night/core';
import type { ReactElement, ReactNode } from 'react';

import { BoardLayout } from '../parts/BoardLayout';
import { PlayerRow } from '../parts/PlayerRow';
import type { BoardProps } from '../types';
import { ThrowerCard } from './ThrowerCard';

interface Props extends BoardProps<DartsDetail> {
  /** Says what the thrower's figure is. */
  figureLabel: string;
  pad: ReactNode;
}

/** The darts games that keep one number for each player. */
export function DartsBoard(props: Props): ReactElement {
  const { game, columns, myColumnId, canScore, onColumnPress, actions, figureLabel, pad } = props;
  return (
    <BoardLayout
      pinned={<ThrowerCard game={game} figureLabel={figureLabel} />}
      actions={actions}
      pad={canScore && pad}
      isOver={game.over}
    >
      {columns.map((column) => (
        <PlayerRow
          key={column.id}
          column={column}
          isMine={column.id === myColumnId}
          isUp={column.id === game.detail.throwerId}
          onPress={onColumnPress}
        />
      ))}
    </BoardLayout>
  );
}
