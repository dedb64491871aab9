import type { Column } from '@game-night/core';
import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface ColumnPage {
  shown: readonly Column[];
  /** Present when the columns do not all fit; goes round from the last page to the first. */
  turn?: (pages: number) => void;
  onLayout(event: LayoutChangeEvent): void;
}

const CELL_WIDTH = 52;
const NARROWEST_SHEET = 300;

/** As many of a sheet's columns as fit beside its labels. The page follows the turn until the user turns it. */
export function useColumnPage(
  columns: readonly Column[],
  upId: string | undefined,
  labelWidth: number,
): ColumnPage {
  const [width, setWidth] = useState(NARROWEST_SHEET);
  const [turned, setTurned] = useState({ upId, by: 0 });
  if (turned.upId !== upId) setTurned({ upId, by: 0 });

  const fit = Math.max(Math.floor((width - labelWidth) / CELL_WIDTH), 1);
  const pageCount = Math.max(Math.ceil(columns.length / fit), 1);
  const perPage = Math.max(Math.ceil(columns.length / pageCount), 1);
  const upSeat = Math.max(
    columns.findIndex(({ id }) => id === upId),
    0,
  );
  const page = (Math.floor(upSeat / perPage) + turned.by) % pageCount;
  const turn = (pages: number): void =>
    setTurned(({ by }) => ({ upId, by: (by + pages + pageCount) % pageCount }));
  return {
    shown: columns.slice(page * perPage, (page + 1) * perPage),
    turn: pageCount > 1 ? turn : undefined,
    onLayout: (event) => setWidth(event.nativeEvent.layout.width),
  };
}
