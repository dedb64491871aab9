import type { Stage, Table } from './types';

export interface Turn<Throw> {
  columnId: string;
  throws: readonly Throw[];
}

/** Whose turn it is, as columns come, go, move and sit out. Play follows the stored order. */
export class Turns<Throw> {
  /** The latest turn to have ended. */
  previous: Turn<Throw> | undefined;
  private open: Turn<Throw> | undefined;
  /** Who last played, and where they sat in case their column is removed. */
  private latest: { columnId: string; seat: number } | undefined;

  get hasBegun(): boolean {
    return this.latest !== undefined;
  }

  /** The turn under way, or else a new one for the next column that may start one. */
  current({ columns }: Table, mayStart: (columnId: string) => boolean = () => true): Turn<Throw> | undefined {
    const { open, latest } = this;
    const seat = columns.findIndex(({ id }) => id === latest?.columnId);
    if (open && columns[seat]?.sittingOut === false) return open;
    const first = seat >= 0 ? seat + 1 : (latest?.seat ?? 0);
    const next = [...columns.slice(first), ...columns.slice(0, first)].find(
      ({ id, sittingOut }) => !sittingOut && mayStart(id),
    );
    return next && { columnId: next.id, throws: [] };
  }

  /** Leaves the turn open, and returns it with the throw added. */
  add(turn: Turn<Throw>, thrown: Throw, table: Table): Turn<Throw> {
    this.note(turn, table);
    this.open = { columnId: turn.columnId, throws: [...turn.throws, thrown] };
    return this.open;
  }

  end(turn: Turn<Throw>, table: Table): void {
    this.note(turn, table);
    this.open = undefined;
    this.previous = turn;
  }

  private note({ columnId }: Turn<Throw>, { columns }: Table): void {
    this.latest = { columnId, seat: columns.findIndex(({ id }) => id === columnId) };
  }
}

/** The `stage` of a game that is played in turns. */
export function turnStage({ turns }: { turns: Turns<unknown> }, table: Table): Stage {
  return { columnId: turns.current(table)?.columnId };
}
