import type { Column, Game } from '../game/types';
import type { Roster } from '../group/roster';
import { seatNamed } from '../group/seats';
import type { Seat } from '../model/gameEntries';
import type { Player } from '../model/group';
import { cleanName, nameKey } from '../model/names';

const MAX_SUGGESTED = 8;

/** A side or a partnership has a name of its own, and keeps its players when that changes. */
export function isTeam({ type }: Game, column: Column | undefined): boolean {
  return type.category === 'sideline' || Boolean(column?.teamName || column?.partnerIds.length);
}

/** The fields that give a column a typed name; none when it has that name already. */
export function renamedSeat(
  game: Game,
  column: Column | undefined,
  roster: Roster | undefined,
  typed: string,
): Seat {
  const name = cleanName(typed);
  if (name === (column?.isNamed ? column.name : '')) return {};
  return isTeam(game, column) ? { teamName: name } : seatNamed(roster, name);
}

/** Another column that has this name, whatever its case, accents or spaces. */
export function namesakeColumn(
  game: Game,
  columnId: string | undefined,
  roster: Roster | undefined,
  typed: string,
): Column | undefined {
  const key = nameKey(typed);
  const player = roster?.named(typed);
  return game.columns.find((column) => {
    if (!key || column.id === columnId || !column.isNamed) return false;
    return nameKey(column.name) === key || (!!player && roster?.playersIn(column).includes(player));
  });
}

/** Other players who have no column yet, and whose name holds what is typed. The user claims theirs. */
export function suggestPlayersToSeat(
  { columns }: Game,
  roster: Roster | undefined,
  userId: string,
  typed: string,
): Player[] {
  const seated = new Set(columns.flatMap((column) => roster?.playersIn(column) ?? []));
  const key = nameKey(typed);
  return (roster?.players ?? [])
    .filter((player) => player.linkedUserId !== userId)
    .filter((player) => !player.retired && !seated.has(player) && nameKey(player.name).includes(key))
    .slice(0, MAX_SUGGESTED);
}
