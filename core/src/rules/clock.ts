import { type Dart, dartOf, type DartsDetail, dartsOutcome, throwDart } from './darts';
import { addPoints, nameAt, type Points, pointsOf } from './table';
import { Turns, turnStage } from './turns';
import type { Rules, Table } from './types';

interface ClockState {
  turns: Turns<Dart>;
  /** The highest number that each column has reached. */
  reached: Map<string, number>;
}

const LAST_NUMBER = 20;

function isOver(reached: Points, { columns }: Table): boolean {
  return columns.some(({ id }) => pointsOf(reached, id) === LAST_NUMBER);
}

/** Around the Clock. */
export const clockRules: Rules<ClockState, DartsDetail> = {
  start: () => ({ turns: new Turns(), reached: new Map() }),

  apply({ turns, reached }, move, table) {
    const turn = isOver(reached, table) ? undefined : turns.current(table);
    if (!turn) return;
    const target = pointsOf(reached, turn.columnId) + 1;
    const dart = move.kind === 'hit' ? { segment: target, multiplier: 1 } : dartOf(move);
    if (dart) {
      if (dart.segment === target) addPoints(reached, turn.columnId, 1);
      throwDart(turns, turn, dart, table);
    } else if (move.kind === 'next') {
      turns.end(turn, table);
    }
  },

  stage: turnStage,

  outcome({ turns, reached }, table) {
    const over = isOver(reached, table);
    const targetOf = (id: string): number => pointsOf(reached, id) + 1;
    return dartsOutcome(table, {
      turns,
      over,
      standingOf: (id) => ({
        total: pointsOf(reached, id),
        note: over || table.isFinished ? undefined : `Needs ${targetOf(id)}`,
      }),
      rows: [],
      figureOf: ({ columnId }) => ({
        label: `${nameAt(table, columnId)} needs`,
        value: String(targetOf(columnId)),
      }),
      extra: {},
    });
  },
};
