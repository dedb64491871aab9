import type { Game } from '../game/types';
import type { GameEntry } from '../model/gameEntries';
import { formatNumber } from '../model/wording';
import { dartName } from '../rules/darts';
import { describeEntry } from './describeEntry';

function briefly(game: Game, move: GameEntry): string | undefined {
  switch (move.kind) {
    case 'point':
    case 'next':
      return undefined;
    case 'dart':
      return dartName(move);
    case 'hit':
      return 'Hit';
    case 'turn':
    case 'roll':
      return String(move.total);
    case 'face':
      return move.face;
    default:
      return describeEntry(game, move);
  }
}

/** The moves of one turn or period: "T20, 5, Miss", or "Owls +7, Hawks +2". */
export function describeMoves(game: Game, moves: readonly GameEntry[]): string {
  const points = game.columns.flatMap(({ id, name }) => {
    const values = moves.flatMap((move) => (move.kind === 'point' && move.columnId === id ? move.value : []));
    return values.length > 0 ? `${name} +${formatNumber(values.reduce((sum, value) => sum + value))}` : [];
  });
  return [...points, ...moves.flatMap((move) => briefly(game, move) ?? [])].join(', ') || 'No score';
}
