import type { MoveOf } from './moves';
import { isPoint, leadOf, type SidesDetail, sidesOutcome, type SideTap, tapFor } from './sides';
import { addPoints, isSeated, playingAt, pointsOf } from './table';
import { Turns, turnStage } from './turns';
import type { Rules, Table } from './types';

interface KanJamState {
  points: Map<string, number>;
  turns: Turns<number>;
  /** Level on the target: whole rounds follow until one side leads. */
  overtime: boolean;
  winnerId: string | undefined;
  wonInstantly: boolean;
}

const TAPS: SideTap[] = [
  tapFor(1, 'Dinger'),
  tapFor(2, 'Deuce'),
  tapFor(3, 'Bucket'),
  { label: 'Instant win', move: { kind: 'instantWin' } },
];

function targetOf({ type }: Table): number {
  return type.targetScore ?? 21;
}

function isOver({ winnerId }: KanJamState, table: Table): boolean {
  return winnerId !== undefined && isSeated(table, winnerId);
}

function isOnTarget({ points, overtime }: KanJamState, table: Table, columnId: string): boolean {
  return !overtime && pointsOf(points, columnId) === targetOf(table);
}

function throwsLast(table: Table, columnId: string): boolean {
  return playingAt(table).at(-1)?.id === columnId;
}

/** Nothing is decided until the side that throws last has had its turn. */
function endTurn(state: KanJamState, table: Table, columnId: string): void {
  state.turns.end({ columnId, throws: [] }, table);
  if (!throwsLast(table, columnId)) return;
  if (!state.overtime && !table.columns.some(({ id }) => isOnTarget(state, table, id))) return;
  state.winnerId = leadOf(state.points, table)?.columnId;
  state.overtime = state.winnerId === undefined;
  state.wonInstantly = false;
}

function score(state: KanJamState, table: Table, { columnId, value }: MoveOf<'point'>): void {
  if (isOnTarget(state, table, columnId)) return;
  const before = pointsOf(state.points, columnId);
  const overshoots = !state.overtime && before + value > targetOf(table);
  addPoints(state.points, columnId, overshoots ? -Math.min(value, before) : value);
  // Whoever scores is throwing, so the keeper need not end every turn.
  state.turns.add({ columnId, throws: [] }, value, table);
  if (isOnTarget(state, table, columnId) && throwsLast(table, columnId)) endTurn(state, table, columnId);
}

function stageOf(state: KanJamState, table: Table): string {
  if (state.overtime) return 'Overtime';
  const isLastTurn = table.columns.some(({ id }) => isOnTarget(state, table, id));
  return isLastTurn ? 'Last turn' : `Exactly ${targetOf(table)}`;
}

export const kanJamRules: Rules<KanJamState, SidesDetail> = {
  start: () => ({
    points: new Map(),
    turns: new Turns(),
    overtime: false,
    winnerId: undefined,
    wonInstantly: false,
  }),

  apply(state, move, table) {
    if (isOver(state, table)) return;
    if (isPoint(move, table)) {
      score(state, table, move);
    } else if (move.kind === 'instantWin' && isSeated(table, move.columnId)) {
      state.winnerId = move.columnId;
      state.wonInstantly = true;
    } else if (move.kind === 'next') {
      const turn = state.turns.current(table);
      if (turn) endTurn(state, table, turn.columnId);
    }
  },

  stage: turnStage,

  outcome(state, table) {
    const { points, winnerId } = state;
    const over = isOver(state, table);
    const activeId = over || table.isFinished ? undefined : state.turns.current(table)?.columnId;
    return sidesOutcome(table, {
      stage: over ? 'Final' : stageOf(state, table),
      totals: points,
      over,
      hasBegun: over || state.turns.hasBegun,
      activeId,
      noteOf(id) {
        if (id === activeId) return 'Throwing';
        return state.wonInstantly && id === winnerId ? 'Instant win' : undefined;
      },
      rankOf: (id) => (id === winnerId ? Number.MIN_SAFE_INTEGER : -pointsOf(points, id)),
      taps: over ? [] : TAPS,
      nextLabel: over ? undefined : 'End turn',
    });
  },
};
