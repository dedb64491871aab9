import type { GameType } from '../model/gameType';
import { counted } from '../model/wording';
import { LineScore } from './lineScore';
import { numberOption } from './options';
import {
  isDeuce,
  isPoint,
  leadOf,
  scoreLineOf,
  type SidesDetail,
  sidesOutcome,
  tapFor,
  winnerOf,
} from './sides';
import { addPoints, pointsOf } from './table';
import type { Rules, Table } from './types';

interface SetsState {
  line: LineScore;
  setsWon: Map<string, number>;
}

const DECIDING_TARGET = 15;
const WIN_BY = 2;
const TAPS = [tapFor(1)];

function bestOf(type: GameType): number {
  return numberOption(type, 'bestOf', 5);
}

function targetOf({ line }: SetsState, type: GameType): number {
  const target = type.targetScore ?? 25;
  return line.period > 1 && line.period === bestOf(type) ? Math.min(DECIDING_TARGET, target) : target;
}

function isOver({ line, setsWon }: SetsState, { type, columns }: Table): boolean {
  return line.period > bestOf(type) || columns.some(({ id }) => pointsOf(setsWon, id) * 2 > bestOf(type));
}

/** Volleyball and beach volleyball. */
export const setsRules: Rules<SetsState, SidesDetail> = {
  start: () => ({ line: new LineScore(), setsWon: new Map() }),

  apply(state, move, table) {
    if (isOver(state, table)) return;
    const { line } = state;
    let winnerId: string | undefined;
    if (isPoint(move, table)) {
      line.add(move.columnId, move.value);
      winnerId = winnerOf(line.current, table, targetOf(state, table.type), WIN_BY);
    } else if (move.kind === 'next') {
      winnerId = leadOf(line.current, table)?.columnId;
    }
    if (winnerId === undefined) return;
    addPoints(state.setsWon, winnerId, 1);
    line.close();
  },

  stage: ({ line: { period } }) => ({ period, name: `Set ${period}` }),

  outcome(state, table) {
    const { line } = state;
    const over = isOver(state, table);
    const target = targetOf(state, table.type);
    const lead = leadOf(line.current, table);
    const setsWon = new Map(state.setsWon);
    if (lead && table.settlesOpenPlay) addPoints(setsWon, lead.columnId, 1);
    const noteOf = (id: string): string => {
      const won = pointsOf(setsWon, id);
      const sets = `${counted(won, 'set')} won`;
      if (table.isFinished || lead?.columnId !== id || lead.points < target - 1) return sets;
      return `${sets} · ${(won + 1) * 2 > bestOf(table.type) ? 'match' : 'set'} point`;
    };
    const inPlay = !over && !table.isFinished;
    return sidesOutcome(table, {
      stage: inPlay ? `Set ${line.period}${isDeuce(line.current, table, target) ? ' · deuce' : ''}` : 'Final',
      totals: setsWon,
      scores: inPlay ? line.current : setsWon,
      over,
      hasBegun: line.hasBegun,
      rows: line.rows(table, !inPlay && line.current.size === 0, (set) => `Set ${set}`),
      openPlay: lead && `Set ${line.period} stands at ${scoreLineOf(line.current, table)}`,
      noteOf,
      taps: over ? [] : TAPS,
      nextLabel: !over && lead ? 'End set' : undefined,
    });
  },
};
