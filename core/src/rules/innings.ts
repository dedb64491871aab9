import { ordinal } from '../model/wording';
import { LineScore } from './lineScore';
import { isPoint, type SidesDetail, sidesOutcome, tapFor } from './sides';
import { addPoints, latestRows, pointsOf, rowOf } from './table';
import type { Rules, Table } from './types';

interface InningsState {
  line: LineScore;
  runs: Map<string, number>;
  half: 'top' | 'bottom';
  /** The last half has ended, so not even a walk-off can add runs. */
  ended: boolean;
}

const TAPS = [tapFor(1, 'Run')];

function isLastOrLater({ line }: InningsState, { type }: Table): boolean {
  return line.period >= (type.rounds ?? 9);
}

/** The first column is the visitors, who bat first. */
function homeLead({ runs }: InningsState, { columns: [visitors, home] }: Table): number {
  return pointsOf(runs, home?.id) - pointsOf(runs, visitors?.id);
}

function isWalkOff(state: InningsState, table: Table): boolean {
  return state.half === 'bottom' && isLastOrLater(state, table) && homeLead(state, table) > 0;
}

function halfName({ half, line }: InningsState): string {
  return `${half === 'top' ? 'Top' : 'Bottom'} ${ordinal(line.period)}`;
}

function endHalf(state: InningsState, table: Table): void {
  const lead = homeLead(state, table);
  state.ended = isLastOrLater(state, table) && (state.half === 'top' ? lead > 0 : lead !== 0);
  if (state.ended) return;
  if (state.half === 'bottom') state.line.close();
  state.half = state.half === 'top' ? 'bottom' : 'top';
}

/** Baseball and softball. A run for the side in the field counts too, since it can only be one that was missed. */
export const inningsRules: Rules<InningsState, SidesDetail> = {
  start: () => ({ line: new LineScore(), runs: new Map(), half: 'top', ended: false }),

  apply(state, move, table) {
    if (state.ended) return;
    if (isPoint(move, table)) {
      if (isWalkOff(state, table) && move.columnId !== table.columns[1]?.id) return;
      state.line.add(move.columnId, move.value);
      addPoints(state.runs, move.columnId, move.value);
    } else if (move.kind === 'next') {
      endHalf(state, table);
    }
  },

  stage: (state) => ({
    period: state.line.period * 2 - (state.half === 'top' ? 1 : 0),
    name: halfName(state),
  }),

  outcome(state, table) {
    const { line, half, ended } = state;
    const over = ended || isWalkOff(state, table);
    const homeId = table.columns[1]?.id;
    const battingId = ended || table.isFinished ? undefined : table.columns[half === 'top' ? 0 : 1]?.id;
    const cellOf = (inning: number, id: string): number | string => {
      const runs = line.pointsIn(inning, id);
      const hasNotBatted = id === homeId && inning === line.period && half === 'top' && runs === 0;
      if (!hasNotBatted) return runs;
      return ended ? 'X' : '';
    };
    const inPlay = over ? 'Walk-off' : halfName(state);
    return sidesOutcome(table, {
      stage: ended ? 'Final' : inPlay,
      totals: state.runs,
      over,
      hasBegun: line.hasBegun || half === 'bottom',
      rows: latestRows(line.period, (inning) => rowOf(table, ordinal(inning), (id) => cellOf(inning, id))),
      activeId: battingId,
      noteOf: (id) => (id === battingId ? 'At bat' : undefined),
      taps: ended ? [] : TAPS,
      nextLabel: over ? undefined : 'End half',
    });
  },
};
