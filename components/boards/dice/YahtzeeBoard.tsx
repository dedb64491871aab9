import {
  type Column,
  YAHTZEE_DICE,
  type YahtzeeBox,
  type YahtzeeDetail,
  yahtzeeOffers,
} from '@game-night/core';
import { type ReactElement, useState } from 'react';

import { BoardLayout } from '../parts/BoardLayout';
import { SheetHeader } from '../parts/SheetHeader';
import { useColumnPage } from '../parts/useColumnPage';
import type { BoardProps } from '../types';
import { BoxDialog } from './BoxDialog';
import { DicePad } from './DicePad';
import { YahtzeeGrid } from './YahtzeeGrid';
import { LABEL_WIDTH } from './YahtzeeLabel';

export function YahtzeeBoard(props: BoardProps<YahtzeeDetail>): ReactElement {
  const { game, columns, myColumnId, canScore, play, onColumnPress, actions } = props;
  const { sheets, rollerId } = game.detail;
  const [dice, setDice] = useState<number[]>([]);
  const [picking, setPicking] = useState<{ column: Column; box: YahtzeeBox }>();
  const page = useColumnPage(columns, rollerId, LABEL_WIDTH);
  const roller = columns.find(({ id }) => id === rollerId);

  const offersTo = (columnId: string | undefined): ReadonlyMap<YahtzeeBox, number> => {
    const sheet = columnId === undefined ? undefined : sheets.get(columnId);
    return canScore && sheet && dice.length === YAHTZEE_DICE ? yahtzeeOffers(sheet.scores, dice) : new Map();
  };
  const offers = offersTo(rollerId);

  function scoreDice(columnId: string, box: YahtzeeBox): void {
    play({ kind: 'dice', columnId, box, dice });
    setDice([]);
  }

  function pick(columnId: string, box: YahtzeeBox, value: number | null): void {
    play({ kind: 'box', columnId, box, value });
    // The roll was scored another way, and must not be offered to the next player.
    if (columnId === rollerId && !sheets.get(columnId)?.scores.has(box)) setDice([]);
  }

  function press(column: Column, box: YahtzeeBox): void {
    if (column.id === rollerId && offers.has(box)) scoreDice(column.id, box);
    else setPicking({ column, box });
  }

  return (
    <BoardLayout
      pinned={
        <SheetHeader
          page={page}
          labelWidth={LABEL_WIDTH}
          corner={game.progress}
          upId={rollerId}
          myColumnId={myColumnId}
          onColumnPress={onColumnPress}
        />
      }
      actions={actions}
      pad={canScore && roller && <DicePad name={roller.name} dice={dice} onChange={setDice} />}
    >
      <YahtzeeGrid
        columns={page.shown}
        detail={game.detail}
        offers={offers}
        onPress={canScore ? press : undefined}
      />
      {canScore && picking && (
        <BoxDialog
          name={picking.column.name}
          box={picking.box}
          value={sheets.get(picking.column.id)?.scores.get(picking.box)}
          offer={offersTo(picking.column.id).get(picking.box)}
          onPick={(value) => pick(picking.column.id, picking.box, value)}
          onTakeOffer={() => scoreDice(picking.column.id, picking.box)}
          onClose={() => setPicking(undefined)}
        />
      )}
    </BoardLayout>
  );
}
