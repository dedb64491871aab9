import { type Dart, dartOf, DARTS_A_TURN, type DartsDetail, dartsOutcome } from './darts';
import { numberOption, switchOption } from './options';
import { addPoints, latestRows, nameAt, pointsOf, rowOf } from './table';
import { type Turn, Turns, turnStage } from './turns';
import type { Rules, Table } from './types';

type TurnResult = number | 'Bust';

interface CountdownState {
  turns: Turns<Dart>;
  /** From ended turns only, so that a bust has nothing to take back. */
  scored: Map<string, number>;
  results: Map<string, TurnResult[]>;
}

const HIGHEST_CHECKOUT = 170;
/** Below the highest checkout, yet no three darts that end on a double make them. */
const NO_CHECKOUT = [1, 159, 162, 163, 165, 166, 168, 169];

function sumOf(darts: readonly Dart[]): number {
  return darts.reduce((sum, { segment, multiplier }) => sum + segment * multiplier, 0);
}

function remainingBefore({ scored }: CountdownState, { type }: Table, columnId: string): number {
  return numberOption(type, 'start', 501) - pointsOf(scored, columnId);
}

function isOver(state: CountdownState, table: Table): boolean {
  return table.columns.some(({ id }) => remainingBefore(state, table, id) === 0);
}

function isBust({ type }: Table, left: number, endsOnDouble: boolean): boolean {
  return left < 0 || (switchOption(type, 'doubleOut') && (left === 1 || (left === 0 && !endsOnDouble)));
}

function endTurn(state: CountdownState, table: Table, turn: Turn<Dart>, result: TurnResult): void {
  const results = state.results.get(turn.columnId) ?? [];
  results.push(result);
  state.results.set(turn.columnId, results);
  if (result !== 'Bust') addPoints(state.scored, turn.columnId, result);
  state.turns.end(turn, table);
}

/** 501 and 301. */
export const countdownRules: Rules<CountdownState, DartsDetail> = {
  start: () => ({ turns: new Turns(), scored: new Map(), results: new Map() }),

  apply(state, move, table) {
    const turn = isOver(state, table) ? undefined : state.turns.current(table);
    if (!turn) return;
    const before = remainingBefore(state, table, turn.columnId);
    const dart = dartOf(move);
    if (dart) {
      const thrown = state.turns.add(turn, dart, table);
      const sum = sumOf(thrown.throws);
      if (isBust(table, before - sum, dart.multiplier === 2)) endTurn(state, table, thrown, 'Bust');
      else if (sum === before || thrown.throws.length >= DARTS_A_TURN) endTurn(state, table, thrown, sum);
    } else if (move.kind === 'turn') {
      // A total does not show its last dart, so it is taken for a double wherever one is possible.
      const { total } = move;
      const busts = isBust(table, before - total, total <= HIGHEST_CHECKOUT && !NO_CHECKOUT.includes(total));
      endTurn(state, table, { ...turn, throws: [] }, busts ? 'Bust' : total);
    } else if (move.kind === 'next') {
      endTurn(state, table, turn, sumOf(turn.throws));
    }
  },

  stage: turnStage,

  outcome(state, table) {
    const { turns, results } = state;
    const turn = turns.current(table);
    const remaining = (id: string): number =>
      remainingBefore(state, table, id) - (id === turn?.columnId ? sumOf(turn.throws) : 0);
    const lastResultOf = (id: string): TurnResult | undefined => results.get(id)?.at(-1);
    const turnCount = Math.max(0, ...table.columns.map(({ id }) => results.get(id)?.length ?? 0));
    return dartsOutcome(table, {
      turns,
      over: isOver(state, table),
      standingOf(id) {
        const last = lastResultOf(id);
        return { total: remaining(id), note: typeof last === 'number' ? `Last turn ${last}` : last };
      },
      rows: latestRows(turnCount, (count) =>
        rowOf(table, `Turn ${count}`, (id) => results.get(id)?.[count - 1]),
      ),
      figureOf: ({ columnId }) => ({
        label: `${nameAt(table, columnId)} needs`,
        value: String(remaining(columnId)),
      }),
      lastResult: turns.previous && String(lastResultOf(turns.previous.columnId)),
      extra: {},
    });
  },
};
