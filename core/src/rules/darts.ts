import type { Move } from './moves';
import { nameAt } from './table';
import type { Turn, Turns } from './turns';
import type { Outcome, Standing, Table } from './types';

export const BULL = 25;
export const DARTS_A_TURN = 3;

export interface Dart {
  segment: number;
  multiplier: number;
}

/** What every darts board draws. */
export interface DartsDetail {
  throwerId: string | undefined;
  /** The darts of the turn under way: "T20", "5", "Miss". */
  darts: readonly string[];
  /** "Ana: T20, 5, Miss", or empty before a turn has ended. */
  lastTurn: string;
}

/** There is no treble bull. */
export function dartOf(move: Move): Dart | undefined {
  if (move.kind !== 'dart' || (move.segment === BULL && move.multiplier === 3)) return undefined;
  return { segment: move.segment, multiplier: move.multiplier };
}

export function dartName({ segment, multiplier }: Dart): string {
  if (segment === 0) return 'Miss';
  if (segment === BULL) return multiplier === 2 ? 'Bull' : '25';
  return `${['', 'D', 'T'][multiplier - 1] ?? ''}${segment}`;
}

/** Adds a dart to a game where the turn ends only on its third. */
export function throwDart(turns: Turns<Dart>, turn: Turn<Dart>, dart: Dart, table: Table): void {
  const thrown = turns.add(turn, dart, table);
  if (thrown.throws.length >= DARTS_A_TURN) turns.end(thrown, table);
}

interface DartsView<Extra> {
  turns: Turns<Dart>;
  over: boolean;
  standingOf(columnId: string): Omit<Standing, 'hasScored'>;
  rows: Outcome<unknown>['rows'];
  figureOf?(turn: Turn<Dart>): Outcome<unknown>['figure'];
  /** What the previous turn came to, where its darts do not say. */
  lastResult?: string;
  extra: Extra;
}

export function dartsOutcome<Extra>(table: Table, view: DartsView<Extra>): Outcome<DartsDetail & Extra> {
  const { turns, over, rows } = view;
  const turn = over || table.isFinished ? undefined : turns.current(table);
  const darts = turn?.throws.map(dartName) ?? [];
  const { previous } = turns;
  const previousName = nameAt(table, previous?.columnId);
  const said = [previous?.throws.map(dartName).join(', '), view.lastResult].filter(Boolean).join(' · ');
  const throwing = darts.length > 0 ? `Throwing: ${darts.join(', ')}` : 'To throw';
  return {
    standings: table.columns.map(({ id }) => ({
      ...view.standingOf(id),
      hasScored: turns.hasBegun,
      ...(id === turn?.columnId && { note: throwing }),
    })),
    over,
    progress: turn ? `${nameAt(table, turn.columnId)} to throw` : 'No one to throw',
    rows,
    figure: turn && view.figureOf?.(turn),
    detail: {
      ...view.extra,
      throwerId: turn?.columnId,
      darts,
      lastTurn: previousName === undefined ? '' : `${previousName}: ${said || 'no score'}`,
    },
  };
}
