import type { GameSummary, Placing } from '../model/game';
import { builtInTypeNamed } from '../rules';
import type { Column, Game } from './types';

function placingOf(column: Column): Placing {
  return {
    columnId: column.id,
    label: column.isNamed ? column.name : '',
    ...(column.playerId !== null && { playerId: column.playerId }),
    ...(column.partnerIds.length > 0 && { partnerIds: [...column.partnerIds] }),
    ...(column.claimedBy !== null && { claimedBy: column.claimedBy }),
    total: column.total,
    place: column.place,
  };
}

/** Take the game from a replay without a roster, so that every device and the server agree. */
export function summarize(game: Game): GameSummary {
  const { info } = game;
  return {
    id: game.id,
    groupId: info.groupId,
    name: game.name,
    category: info.gameType?.category ?? builtInTypeNamed(game.name)?.category ?? 'custom',
    ...(info.season && { season: info.season }),
    ...(info.gameType?.options?.ownSide === 1 && { ownSide: 1 }),
    status: game.status,
    winDirection: game.winDirection,
    playedAt: info.playedAt,
    headline: game.headline,
    createdBy: info.createdBy,
    keeperId: game.keeper.userId,
    head: game.head,
    placings: game.columns.filter((column) => !column.isSpare).map(placingOf),
  };
}

/** The result as someone who claimed a column by live code keeps it, under an id of its own. */
export function publicSummary(summary: GameSummary, publicId: string, claimerId: string): GameSummary {
  const { name, category, status, winDirection, playedAt, headline } = summary;
  const placings = summary.placings.map(({ columnId, label, claimedBy, total, place }) => ({
    columnId,
    label,
    ...(claimedBy === claimerId && { claimedBy }),
    total,
    place,
  }));
  return {
    id: publicId,
    groupId: null,
    name,
    category,
    status,
    winDirection,
    playedAt,
    headline,
    head: 0,
    placings,
  };
}

/** Newest day of play first. */
export function byNewestPlayed(a: GameSummary, b: GameSummary): number {
  return b.playedAt - a.playedAt || (a.id < b.id ? 1 : -1);
}
