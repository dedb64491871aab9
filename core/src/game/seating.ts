import { colorAt } from '../model/colors';
import type { GameEntryOf } from '../model/gameEntries';
import type { Category } from '../model/gameType';
import { LIMITS } from '../model/limits';
import { unnamedColumn } from '../model/unnamed';
import type { SeatedColumn } from './types';

/** A game's columns, folded from its `column` and `order` entries. */
export class Seating {
  /** In stored order, without the removed ones. Replaced whole on each change. */
  columns: readonly SeatedColumn[] = [];
  /** Removed columns too, which keep their number and can come back. */
  private readonly known = new Map<string, { column: SeatedColumn; position: number }>();

  constructor(private readonly category: Category) {}

  change(entry: GameEntryOf<'column'>): void {
    const id = entry.columnId;
    const { column: before, position } = this.known.get(id) ?? { position: this.known.size };
    const isSeated = this.columns.some((column) => column.id === id);
    const removed = entry.removed ?? (before !== undefined && !isSeated);
    if (!isSeated && !removed && this.columns.length >= LIMITS.columns) return;

    const label = entry.label ?? before?.label ?? '';
    const teamName = entry.teamName ?? before?.teamName ?? '';
    const playerId = entry.playerId === undefined ? (before?.playerId ?? null) : entry.playerId;
    const partnerIds = entry.partnerIds ?? before?.partnerIds ?? [];
    const column: SeatedColumn = {
      id,
      name: teamName || label || unnamedColumn(this.category, position + 1),
      number: position + 1,
      isNamed: Boolean(teamName || label || playerId || partnerIds.length),
      label,
      teamName,
      playerId,
      partnerIds,
      color: entry.color ?? before?.color ?? colorAt(position),
      sittingOut: entry.sittingOut ?? before?.sittingOut ?? false,
      startingScore:
        entry.startingScore === undefined ? (before?.startingScore ?? null) : entry.startingScore,
      fromRound: entry.fromRound ?? before?.fromRound ?? null,
      alwaysPlaced: entry.alwaysPlaced ?? before?.alwaysPlaced ?? false,
    };
    this.known.set(id, { column, position });

    if (removed) this.columns = this.columns.filter((other) => other.id !== id);
    else if (isSeated) this.columns = this.columns.map((other) => (other.id === id ? column : other));
    else this.columns = [...this.columns, column];
  }

  /** Columns that the order does not name follow the rest. */
  reorder(columnIds: readonly string[]): void {
    this.columns = inGivenOrder(this.columns, columnIds);
  }
}

function inGivenOrder(columns: readonly SeatedColumn[], ids: readonly string[]): SeatedColumn[] {
  const positionOf = ({ id }: SeatedColumn): number => (ids.includes(id) ? ids.indexOf(id) : ids.length);
  return [...columns].sort((a, b) => positionOf(a) - positionOf(b));
}
