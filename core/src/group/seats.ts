import type { Game } from '../game/types';
import { freeColor } from '../model/colors';
import type { Seat } from '../model/gameEntries';
import type { Player } from '../model/group';
import { LIMITS } from '../model/limits';
import { teamNameOf } from './occupants';
import type { Roster } from './roster';

/** A seat for one player, or for partners who share a column. */
export function seatOf(players: readonly Player[]): Seat {
  const [first, ...partners] = players;
  return {
    label: [...teamNameOf(players)].slice(0, LIMITS.nameLength).join(''),
    color: first?.color,
    playerId: first?.id ?? null,
    partnerIds: partners.map((player) => player.id),
  };
}

/** One that no one at the table has, nor if possible anyone on the roster, since the player will keep it. */
export function newcomerColor(roster: Roster | undefined, others: readonly { color?: string }[]): string {
  return freeColor(freeColor(undefined, [...(roster?.players ?? []), ...others]), others);
}

/** Whether the people of a column go on to the next game: not if they sat out, or have been retired. */
export function playsOn({
  sittingOut,
  players,
}: {
  sittingOut?: boolean;
  players: readonly Player[];
}): boolean {
  return !sittingOut && !(players.length > 0 && players.every(({ retired }) => retired));
}

/** The same table again, without its spare columns and those who have left it. */
export function seatsOf(game: Game): Seat[] {
  const seated = game.columns.filter((column) => !column.isSpare && playsOn(column));
  return (seated.length > 0 ? seated : game.columns).map((column) => {
    const { name, isNamed, label, color, playerId, partnerIds, players, teamName } = column;
    const typed = {
      label: isNamed && !teamName ? name : label,
      color,
      playerId,
      partnerIds: [...partnerIds],
    };
    return { ...(players.length > 0 ? seatOf(players) : typed), teamName: teamName || undefined };
  });
}
