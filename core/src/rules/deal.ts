import type { Table } from './types';

/** Who deals the round in play. A deal that has been made stays, however the table changes. */
export class Deal {
  /** The dealer, then those who sat after them. Undefined while the first seat is to deal. */
  private line: readonly string[] | undefined;
  private isMade = false;

  /** Until the round has a score, the deal passes over a dealer who sits out. */
  dealerAt({ columns }: Table): string | undefined {
    const seats = new Map(columns.map((column) => [column.id, column]));
    const line = [...(this.line ?? []), ...seats.keys()];
    return line.find((id, place) => {
      const column = seats.get(id);
      return column && (!column.sittingOut || (this.isMade && place === 0));
    });
  }

  giveTo(columnId: string | undefined, { columns }: Table): void {
    const ids = columns.map(({ id }) => id);
    const seat = ids.findIndex((id) => id === columnId);
    if (seat >= 0) this.line = [...ids.slice(seat), ...ids.slice(0, seat)];
  }

  /** The round has a score, so the cards have been dealt. */
  make(table: Table): void {
    if (!this.isMade) this.giveTo(this.dealerAt(table), table);
    this.isMade = true;
  }

  /** On to the next round. The one who stood in for a removed dealer has yet to deal. */
  pass(table: Table): void {
    this.make(table);
    const isSeated = table.columns.some(({ id }) => id === this.line?.[0]);
    this.shift(table, isSeated ? 1 : 0);
    this.isMade = false;
  }

  /** Moves the deal among those who are playing, forwards or back. */
  shift(table: Table, seats: number): void {
    const dealerId = this.dealerAt(table);
    const playing = table.columns.filter(({ id, sittingOut }) => !sittingOut || id === dealerId);
    const seat = playing.findIndex(({ id }) => id === dealerId);
    this.giveTo(playing.at((seat + seats) % playing.length)?.id, table);
  }
}
