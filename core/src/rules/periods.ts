import type { GameType } from '../model/gameType';
import { ordinal } from '../model/wording';
import { LineScore } from './lineScore';
import { numberOption, switchOption } from './options';
import { isPoint, leadOf, type SidesDetail, sidesOutcome, tapFor } from './sides';
import { addPoints } from './table';
import type { Rules } from './types';

interface PeriodsState {
  line: LineScore;
  totals: Map<string, number>;
  over: boolean;
}

const TAPS = [tapFor(1), tapFor(2), tapFor(3)];

function regularPeriods(type: GameType): number {
  return type.rounds ?? 4;
}

function periodWord(type: GameType, period: number): string {
  const count = regularPeriods(type);
  if (period > count) return 'overtime';
  if (count === 2) return 'half';
  return count === 4 ? 'quarter' : 'period';
}

/** "3rd quarter", "1st overtime" */
function periodName(type: GameType, period: number): string {
  const extra = period - regularPeriods(type);
  return `${ordinal(extra > 0 ? extra : period)} ${periodWord(type, period)}`;
}

/** Games against the clock: basketball and soccer. */
export const periodsRules: Rules<PeriodsState, SidesDetail> = {
  start: () => ({ line: new LineScore(), totals: new Map(), over: false }),

  apply(state, move, table) {
    if (state.over) return;
    if (isPoint(move, table)) {
      state.line.add(move.columnId, move.value);
      addPoints(state.totals, move.columnId, move.value);
    } else if (move.kind === 'next') {
      const playsOn = switchOption(table.type, 'overtime') && !leadOf(state.totals, table);
      state.over = state.line.period >= regularPeriods(table.type) && !playsOn;
      state.line.close();
    }
  },

  stage: ({ line: { period } }, { type }) => ({ period, name: periodName(type, period) }),

  outcome({ line, totals, over }, table) {
    const { type, columns, isFinished } = table;
    // Where a draw stands, a whole match between two teams can pass without a tap.
    const isGoallessDraw =
      isFinished && !switchOption(type, 'overtime') && columns.every(({ isNamed }) => isNamed);
    return sidesOutcome(table, {
      stage: over ? 'Final' : periodName(type, line.period),
      totals,
      over,
      hasBegun: line.hasBegun || isGoallessDraw,
      rows: line.rows(table, over, (period) => periodName(type, period)),
      taps: over ? [] : TAPS.slice(0, numberOption(type, 'maxPoints', 1)),
      nextLabel: over ? undefined : `End ${periodWord(type, line.period)}`,
    });
  },
};
