import type { Column, Game } from '../game/types';
import type { Roster } from '../group/roster';
import type { Seat } from '../model/gameEntries';
import type { Player } from '../model/group';
import { cleanName, nameKey } from '../model/names';
import type { Library } from '../store/library';
import { seatNamed } from '../store/players';

const MAX_SUGGESTED = 8;

/** A side or a partnership has a name of its own, and keeps its players when that changes. */
export function isTeam({ type }: Game, column: Column | undefined): boolean {
  return type.category === 'sideline' || Boolean(column?.teamName || column?.partnerIds.length);
}

/** The column's player, where the typed name is theirs in another spelling: "José" for "Jose". */
export function respelledPlayer(column: Column | undefined, typed: string): Player | undefined {
  const [player, partner] = column && !column.teamName ? column.players : [];
  const name = cleanName(typed);
  return !partner && player && player.name !== name && nameKey(player.name) === nameKey(name)
    ? player
    : undefined;
}

/** The fields that give a column a typed name; none when it has that name already. */
export function renamedSeat(library: Library, game: Game, column: Column | undefined, typed: string): Seat {
  const name = cleanName(typed);
  if (name === (column?.isNamed ? column.name : '')) return {};
  if (respelledPlayer(column, name)) return { label: name };
  if (isTeam(game, column)) return { teamName: name };
  const others = game.columns.filter((other) => other !== column && other.isNamed);
  return seatNamed(library, game.info.groupId, name, others);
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
    return nameKey(column.name) === key || column.players.some(({ id }) => id === player?.id);
  });
}

/** Other players who have no column yet, and whose name holds what is typed. The user claims theirs. */
export function suggestPlayersToSeat(
  { columns }: Game,
  roster: Roster | undefined,
  userId: string,
  typed: string,
): Player[] {
  const seated = new Set(columns.flatMap(({ players }) => players.map(({ id }) => id)));
  const key = nameKey(typed);
  return (roster?.players ?? [])
    .filter((player) => player.linkedUserId !== userId)
    .filter((player) => !player.retired && !seated.has(player.id) && nameKey(player.name).includes(key))
    .slice(0, MAX_SUGGESTED);
}
