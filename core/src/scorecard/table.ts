import type { Column, Game } from '../game/types';
import type { Group } from '../group/replay';
import type { User } from '../model/account';
import { withOwnSeatFirst } from '../model/colors';
import type { GameSummary } from '../model/game';
import { gameKey } from '../model/names';
import { listed } from '../model/wording';
import type { GameResult } from '../stats/results';

/** The column that a user claimed, or else the first where the roster seats them. */
export function ownColumnId(columns: readonly Column[], userId: string): string | undefined {
  const claimed = columns.find((column) => column.claimedBy === userId);
  return (claimed ?? columns.find((column) => column.userIds.includes(userId)))?.id;
}

/** The user's column first, in a colour that is theirs alone; the rest keep the stored order. */
export function displayColumns(
  columns: readonly Column[],
  user: Pick<User, 'id' | 'color'>,
): readonly Column[] {
  const ownId = ownColumnId(columns, user.id);
  const own = columns.find(({ id }) => id === ownId);
  return own ? withOwnSeatFirst(columns, own, user.color) : columns;
}

/** The stored order with one column moved a seat; undefined when it is already at that end. */
export function movedOrder(columns: readonly Column[], columnId: string, by: -1 | 1): string[] | undefined {
  const ids = columns.map(({ id }) => id);
  const from = ids.indexOf(columnId);
  if (from < 0 || ids[from + by] === undefined) return undefined;
  ids.splice(from + by, 0, ...ids.splice(from, 1));
  return ids;
}

/** What to call the keeper on a device that follows. */
export function keeperName({ keeper }: Game, userId: string, group: Group | undefined): string {
  if (keeper.userId === userId) return 'Your other device';
  return group?.roster.playerOfUser(keeper.userId)?.name ?? (keeper.label || 'Someone else');
}

/** "You won", "Ana won" or "Ana and Ben tied", by the names that the players have today. */
export function resultHeadline({ lines }: GameResult, userId: string): string {
  const winners = lines.filter(({ place }) => place === 1);
  const [first] = winners;
  if (!first) return 'No result';
  if (winners.length > 1) return `${listed(winners.map(({ name }) => name))} tied`;
  const isOwn = first.people.length === 1 && first.people[0]?.userId === userId;
  return `${isOwn ? 'You' : first.name} won`;
}

/** Whether a game's name, or a player's, holds what was typed. */
export function gameMatches(game: GameResult | { summary: GameSummary }, typed: string): boolean {
  const key = gameKey(typed);
  if (!key) return true;
  const players =
    'lines' in game ? game.lines.map(({ name }) => name) : game.summary.placings.map(({ label }) => label);
  return [game.summary.name, ...players].some((name) => gameKey(name).includes(key));
}
