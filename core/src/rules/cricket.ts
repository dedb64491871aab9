import { BULL, type Dart, dartOf, type DartsDetail, dartsOutcome, throwDart } from './darts';
import { addPoints, playingAt, pointsOf, rowOf } from './table';
import { Turns, turnStage } from './turns';
import type { Rules, Table } from './types';

export const CRICKET_NUMBERS: readonly number[] = [20, 19, 18, 17, 16, 15, BULL];
export const MARKS_TO_CLOSE = 3;

const ALL_MARKS = CRICKET_NUMBERS.length * MARKS_TO_CLOSE;

/** By column, then by number. A column's marks are replaced whole on each change. */
type Marks = Map<string, ReadonlyMap<number, number>>;

interface CricketState {
  turns: Turns<Dart>;
  marks: Marks;
  points: Map<string, number>;
}

export interface CricketDetail extends DartsDetail {
  marks: ReadonlyMap<string, ReadonlyMap<number, number>>;
}

const MARK_SIGNS = ['', '/', 'X', 'Closed'];

function marksOn(marks: Marks, columnId: string, number: number): number {
  return marks.get(columnId)?.get(number) ?? 0;
}

function winnerOf({ marks, points }: CricketState, table: Table): string | undefined {
  const playing = playingAt(table);
  const best = Math.max(...playing.map(({ id }) => pointsOf(points, id)));
  const hasClosedAll = (id: string): boolean =>
    CRICKET_NUMBERS.every((number) => marksOn(marks, id, number) === MARKS_TO_CLOSE);
  return playing.find(({ id }) => pointsOf(points, id) === best && hasClosedAll(id))?.id;
}

function mark(state: CricketState, table: Table, columnId: string, { segment, multiplier }: Dart): void {
  if (!CRICKET_NUMBERS.includes(segment)) return;
  const { marks } = state;
  const count = marksOn(marks, columnId, segment) + multiplier;
  marks.set(columnId, new Map(marks.get(columnId)).set(segment, Math.min(count, MARKS_TO_CLOSE)));
  const isOpen = playingAt(table).some(({ id }) => marksOn(marks, id, segment) < MARKS_TO_CLOSE);
  if (count > MARKS_TO_CLOSE && isOpen) addPoints(state.points, columnId, (count - MARKS_TO_CLOSE) * segment);
}

export const cricketRules: Rules<CricketState, CricketDetail> = {
  start: () => ({ turns: new Turns(), marks: new Map(), points: new Map() }),

  apply(state, move, table) {
    const turn = winnerOf(state, table) === undefined ? state.turns.current(table) : undefined;
    if (!turn) return;
    const dart = dartOf(move);
    if (dart) {
      mark(state, table, turn.columnId, dart);
      throwDart(state.turns, turn, dart, table);
    } else if (move.kind === 'next') {
      state.turns.end(turn, table);
    }
  },

  stage: turnStage,

  outcome(state, table) {
    const { turns, marks, points } = state;

    return dartsOutcome(table, {
      turns,
      over: winnerOf(state, table) !== undefined,
      standingOf(id) {
        const total = pointsOf(points, id);
        const markCount = CRICKET_NUMBERS.reduce((sum, number) => sum + marksOn(marks, id, number), 0);
        // Marks part those level on points: the winner may be, and so may anyone in a game finished early.
        return { total, rank: -(total * (ALL_MARKS + 1) + markCount) };
      },
      rows: CRICKET_NUMBERS.map((number) =>
        rowOf(
          table,
          number === BULL ? 'Bull' : String(number),
          (id) => MARK_SIGNS[marksOn(marks, id, number)],
        ),
      ),
      extra: { marks: new Map(marks) },
    });
  },
};
