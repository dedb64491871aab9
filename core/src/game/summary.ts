import type { SeatFacts } from '../group/occupants';
import type { GameSummary, Placing } from '../model/game';
import { builtInTypeNamed } from '../rules';
import type { Column, Game } from './types';

function placingOf(column: Column): Placing {
  return {
    columnId: column.id,
    label: column.isNamed ? column.name : '',
    ...(!column.label && !column.teamName && { number: column.number }),
    ...(column.teamName && { teamName: column.teamName }),
    color: column.color,
    ...(column.sittingOut && { sittingOut: true }),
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

/** Who sat at a summarized table, as `occupantsOf` takes it. */
export function seatsIn({ placings }: GameSummary): (Placing & SeatFacts)[] {
  return placings.map((placing) => {
    const { label, number, color, claimedBy } = placing;
    const claim = claimedBy === undefined ? undefined : { userId: claimedBy, label, color };
    // The label of a seat that has no name of its own is its claimer's.
    return { ...placing, label: number === undefined ? label : '', claim };
  });
}

/** The ids of the players in a summary's seats, partners included. */
export function playerIdsIn({ placings }: GameSummary): string[] {
  return placings.flatMap(({ playerId, partnerIds = [] }) => [playerId ?? [], partnerIds].flat());
}

/** Written before summaries told team names, colours and who sat out. */
export function isOutdated({ placings }: GameSummary): boolean {
  return placings.some(({ color }) => color === undefined);
}

/** The result as someone who claimed a column by live code keeps it, under an id of its own. */
export function publicSummary(summary: GameSummary, publicId: string, claimerId: string): GameSummary {
  const { name, category, status, winDirection, playedAt, headline } = summary;
  const placings = summary.placings.map(({ columnId, label, number, color, claimedBy, total, place }) => ({
    columnId,
    label,
    number,
    color,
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
