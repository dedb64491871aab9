import type { Game } from '../game/types';
import type { Seat } from '../model/gameEntries';
import type { Player } from '../model/group';
import { LIMITS } from '../model/limits';
import { cleanName } from '../model/names';
import type { Roster } from './roster';

/** A seat for one player, or for partners who share a column. */
export function seatOf(players: readonly Player[]): Seat {
  const [first, ...partners] = players;
  const names = players.map((player) => player.name).join(' & ');
  return {
    label: [...names].slice(0, LIMITS.nameLength).join(''),
    color: first?.color,
    playerId: first?.id ?? null,
    partnerIds: partners.map((player) => player.id),
  };
}

/** A seat for a typed name: the roster's player of that name, or just the name until Finish adds them. */
export function seatNamed(roster: Roster | undefined, typed: string): Seat {
  const player = roster?.named(typed);
  return player ? seatOf([player]) : { label: cleanName(typed), playerId: null, partnerIds: [] };
}

/** The same table again, without its spare columns. */
export function seatsOf(game: Game): Seat[] {
  const seated = game.columns.filter((column) => !column.isSpare);
  return (seated.length > 0 ? seated : game.columns).map((column) => ({
    label: column.isNamed && !column.teamName ? column.name : column.label,
    color: column.color,
    playerId: column.playerId,
    partnerIds: [...column.partnerIds],
    teamName: column.teamName || undefined,
  }));
}
