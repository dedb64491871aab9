import { LineScore } from './lineScore';
import { isPoint, leadOf, scoreLineOf, type SidesDetail, sidesOutcome, tapFor, winnerOf } from './sides';
import { addPoints, pointsOf } from './table';
import type { Rules, Table } from './types';

interface CornholeState {
  /** What each side threw, before one cancels the other. */
  line: LineScore;
  totals: Map<string, number>;
}

const TAPS = [tapFor(1, 'Board'), tapFor(3, 'Hole')];

function targetOf({ type }: Table): number {
  return type.targetScore ?? 21;
}

function isOver({ totals }: CornholeState, table: Table): boolean {
  return winnerOf(totals, table, targetOf(table), 1) !== undefined;
}

export const cornholeRules: Rules<CornholeState, SidesDetail> = {
  start: () => ({ line: new LineScore(), totals: new Map() }),

  apply(state, move, table) {
    if (isOver(state, table)) return;
    if (isPoint(move, table)) {
      state.line.add(move.columnId, move.value);
    } else if (move.kind === 'next') {
      const lead = leadOf(state.line.current, table);
      if (lead) addPoints(state.totals, lead.columnId, lead.margin);
      state.line.close();
    }
  },

  stage: ({ line }) => ({ name: `Round ${line.period}` }),

  outcome(state, table) {
    const { line } = state;
    const lead = leadOf(line.current, table);
    const totals = new Map(state.totals);
    const settled = table.settlesOpenPlay ? lead : undefined;
    if (settled) addPoints(totals, settled.columnId, settled.margin);
    const over = isOver(state, table);
    const inPlay = !over && !table.isFinished;
    return sidesOutcome(table, {
      stage: over ? 'Final' : `Round ${line.period}, to ${targetOf(table)}`,
      totals,
      over,
      hasBegun: line.hasBegun,
      rows: line.rows(table, !inPlay && !settled, (round) => `Round ${round}`),
      openPlay: lead && `Round ${line.period} stands at ${scoreLineOf(line.current, table)}`,
      noteOf: (id) => (inPlay ? `${pointsOf(line.current, id)} this round` : undefined),
      taps: over ? [] : TAPS,
      nextLabel: over ? undefined : 'Score the round',
    });
  },
};
