import { YAHTZEE_DICE, type YahtzeeBox, type YahtzeeDetail, yahtzeeOffers } from '@game-night/core';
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
  const [picking, setPicking] = useState<{ columnId: string; box: YahtzeeBox }>();
  const page = useColumnPage(columns, rollerId, LABEL_WIDTH);
  const roller = columns.find(({ id }) => id === rollerId);
  const picker = columns.find(({ id }) => id === picking?.columnId);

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

  function press(columnId: string, box: YahtzeeBox): void {
    if (columnId === rollerId && offers.has(box)) scoreDice(columnId, box);
    else setPicking({ columnId, box });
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
      {canScore && picking && picker && (
        <BoxDialog
          name={picker.name}
          box={picking.box}
          value={sheets.get(picker.id)?.scores.get(picking.box)}
          offer={offersTo(picker.id).get(picking.box)}
          onPick={(value) => pick(picker.id, picking.box, value)}
          onTakeOffer={() => scoreDice(picker.id, picking.box)}
          onClose={() => setPicking(undefined)}
        />
      )}
    </BoardLayout>
  );
}
