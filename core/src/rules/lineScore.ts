import type { BoardRow } from '../model/game';
import { addPoints, latestRows, type Points, pointsOf, rowOf } from './table';
import type { Table } from './types';

/** Points kept period by period: the sets, quarters, innings or rounds of a game between sides. */
export class LineScore {
  private readonly closed: Points[] = [];
  private open = new Map<string, number>();

  /** The period in play, from 1. */
  get period(): number {
    return this.closed.length + 1;
  }

  get current(): Points {
    return this.open;
  }

  get hasBegun(): boolean {
    return this.closed.length > 0 || this.open.size > 0;
  }

  add(columnId: string, value: number): void {
    addPoints(this.open, columnId, value);
  }

  close(): void {
    this.closed.push(this.open);
    this.open = new Map();
  }

  pointsIn(period: number, columnId: string): number {
    return pointsOf(this.closed[period - 1] ?? this.open, columnId);
  }

  /** A game that is over has no period in play. */
  rows(table: Table, over: boolean, labelOf: (period: number) => string): BoardRow[] {
    return latestRows(over ? this.closed.length : this.period, (period) =>
      rowOf(table, labelOf(period), (id) => this.pointsIn(period, id)),
    );
  }
}
