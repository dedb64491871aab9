import type { Board } from '../model/game';
import type { Game } from './types';

/** Names each field that it lets through, so that no private id can reach a spectator. */
export function publicBoard(game: Game): Board {
  return {
    name: game.name,
    category: game.type.category,
    status: game.status,
    winDirection: game.winDirection,
    over: game.over,
    headline: game.headline,
    columns: game.columns.map(({ id, name, color, total, place, note, claimedBy }) => ({
      id,
      label: name,
      color,
      total,
      place,
      note,
      claimed: claimedBy !== null,
    })),
    rows: game.rows,
    figure: game.figure,
    dealerId: game.dealerId,
  };
}
