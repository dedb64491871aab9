import type { GameType } from '../model/gameType';
import { numberOption } from './options';
import { isPoint, type SidesDetail, sidesOutcome, type SideTap, tapFor, winnerOf } from './sides';
import { addPoints, type Points } from './table';
import type { Rules, Table } from './types';

function termsOf(type: GameType): { target: number; winBy: number } {
  return { target: type.targetScore ?? 11, winBy: numberOption(type, 'winBy', 1) };
}

function isOver(points: Points, table: Table): boolean {
  const { target, winBy } = termsOf(table.type);
  return winnerOf(points, table, target, winBy) !== undefined;
}

function tapsOf(type: GameType): SideTap[] {
  const ringer = numberOption(type, 'ringer', 0);
  return ringer ? [tapFor(1), tapFor(ringer, 'Ringer')] : [tapFor(1)];
}

/** First to a target: pickleball, horseshoes, pool, foosball and air hockey. */
export const raceRules: Rules<Map<string, number>, SidesDetail> = {
  start: () => new Map(),

  apply(points, move, table) {
    if (isPoint(move, table) && !isOver(points, table)) addPoints(points, move.columnId, move.value);
  },

  outcome(points, table) {
    const over = isOver(points, table);
    const { target, winBy } = termsOf(table.type);
    return sidesOutcome(table, {
      stage: over ? 'Final' : `First to ${target}${winBy > 1 ? `, win by ${winBy}` : ''}`,
      totals: points,
      over,
      hasBegun: points.size > 0,
      taps: over ? [] : tapsOf(table.type),
    });
  },
};
