// How a public board reads, for the live page and the app's Watch screen alike.
import {
  type Board,
  byPlace,
  formatNumber,
  type LiveState,
  NO_LIVE_GAME,
  ordinal,
  withOwnSeatFirst,
} from '@game-night/core/live';

export type BoardColumn = Board['columns'][number];

export interface StandingLine {
  column: BoardColumn;
  /** "2nd", or empty while there is nothing to rank. */
  place: string;
  note: string;
  leads: boolean;
}

export const CONNECTION_NOTICES: Record<LiveState['connection'], string | undefined> = {
  connecting: undefined,
  live: undefined,
  lost: 'Connection lost. Reconnecting…',
  rateLimited: 'Too many tries from this network. Trying again shortly…',
  ended: 'This broadcast has ended.',
  unknown: NO_LIVE_GAME,
};

export function subtitleOf({ status, over, headline, winDirection, category }: Board): string {
  if (status === 'finished') return `Game over · ${headline}`;
  const isCountedUp = category !== 'darts';
  return winDirection === 'low' && isCountedUp && !over ? `${headline} · low score wins` : headline;
}

/** One line for each column, in stored order. */
export function linesOf(board: Board): StandingLine[] {
  const { columns, winDirection, figure } = board;
  const isLevel = columns.every(({ place }) => (place ?? 1) === 1) && board.status !== 'finished';
  const best = columns.find(({ place }) => place === 1)?.total ?? 0;
  // Where the game has words or a figure of its own, a gap between totals may not be what counts.
  const tellsGaps = !isLevel && !figure && columns.every(({ note }) => note === '');

  const gapOf = ({ place, total }: BoardColumn): string => {
    if (!tellsGaps || place === null) return '';
    if (place === 1) return board.over || board.status === 'finished' ? 'Winner' : 'Leading';
    const gap = winDirection === 'high' ? best - total : total - best;
    return gap > 0 ? `${formatNumber(gap)} behind` : '';
  };
  return columns.map((column) => ({
    column,
    place: isLevel || column.place === null ? '' : ordinal(column.place),
    note: column.note || gapOf(column),
    leads: !isLevel && column.place === 1,
  }));
}

/** The viewer's own, then best first. Two sides keep their order, which is that of the score above them. */
export function standingsOf(board: Board, myColumnId?: string): StandingLine[] {
  const lines = linesOf(board);
  if (board.category === 'sideline' || (board.figure && lines.length === 2)) return lines;
  const ranked = lines.map((line) => ({
    line,
    place: line.column.id === myColumnId ? 0 : line.column.place,
  }));
  return byPlace(ranked).map(({ line }) => line);
}

/** The board with one column moved to the front, in its viewer's colour. */
export function withColumnFirst(board: Board, columnId: string | undefined, color: string): Board {
  const own = board.columns.find(({ id }) => id === columnId);
  if (!own) return board;
  const index = board.columns.indexOf(own);
  const moved = <Cell>(cells: Cell[]): Cell[] => [
    ...cells.slice(index, index + 1),
    ...cells.filter((_, at) => at !== index),
  ];
  return {
    ...board,
    columns: withOwnSeatFirst(board.columns, own, color),
    rows: board.rows.map((row) => ({ ...row, cells: moved(row.cells) })),
  };
}
