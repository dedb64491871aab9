import type { BoardRow } from '../model/game';
import type { Table, TableColumn } from './types';

/** A number for each column, by id. */
export type Points = ReadonlyMap<string, number>;

/** Boards list this many of the latest sets, innings or turns, so that a long game's stays small. */
const LISTED_ROWS = 20;

export function playingAt(table: Table): TableColumn[] {
  return table.columns.filter((column) => !column.sittingOut);
}

export function isSeated(table: Table, columnId: string): boolean {
  return table.columns.some(({ id }) => id === columnId);
}

export function nameAt(table: Table, columnId: string | undefined): string | undefined {
  return table.columns.find(({ id }) => id === columnId)?.name;
}

export function pointsOf(points: Points, columnId: string | undefined): number {
  return (columnId === undefined ? undefined : points.get(columnId)) ?? 0;
}

export function addPoints(points: Map<string, number>, columnId: string, value: number): void {
  points.set(columnId, pointsOf(points, columnId) + value);
}

export function rowOf(
  table: Table,
  label: string,
  cellOf: (columnId: string) => number | string | undefined,
): BoardRow {
  return { label, cells: table.columns.map(({ id }) => String(cellOf(id) ?? '')) };
}

/** The last few of `count` rows, which are numbered from 1. */
export function latestRows(count: number, rowAt: (number: number) => BoardRow): BoardRow[] {
  const length = Math.min(count, LISTED_ROWS);
  return Array.from({ length }, (_, index) => rowAt(count - length + index + 1));
}
