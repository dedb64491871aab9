import { GUEST_NAME } from '../model/account';
import { colorAt, withDistinctColors } from '../model/colors';
import type { Player } from '../model/group';
import type { Roster } from './roster';

/** What a log says of one column: who was seated there, and who has claimed it. */
export interface SeatFacts {
  label?: string;
  teamName?: string;
  color?: string;
  playerId?: string | null;
  partnerIds?: readonly string[];
  claim?: { userId: string; label: string; color: string | undefined };
}

export interface Occupant<Seat> {
  seat: Seat;
  /** Empty for a column that nothing names. */
  name: string;
  color: string;
  /** Everyone on the roster who gets the column's result. */
  players: readonly Player[];
  /** The accounts that sit here, by claim or through the roster. */
  userIds: readonly string[];
}

export function teamNameOf(players: readonly { name: string }[]): string {
  return players.map(({ name }) => name).join(' & ');
}

/** By id where the roster has them, and else by name. An outsider's own name never finds an account. */
function seatedIn(seat: SeatFacts, roster: Roster | undefined): Player[] {
  const { label, teamName, playerId, partnerIds = [], claim } = seat;
  const seated = [playerId, ...partnerIds].flatMap((id) => (id && roster?.player(id)) || []);
  if (seated.length > 0) return [...new Set(seated)];
  const typed = teamName || label;
  if (typed) return [(playerId ? roster?.named(typed) : roster?.everNamed(typed)) ?? []].flat();
  const outsider = claim && !roster?.playerOfUser(claim.userId) ? roster?.named(claim.label) : undefined;
  return outsider && !outsider.linkedUserId ? [outsider] : [];
}

/**
 * Who is in each column of a table today: the one answer, for cards, results and stats alike. A member's claim
 * speaks first, then the seated player as merges and links leave them, and a typed name last. During play a
 * claimed column still shows a name that the table made up for it.
 */
export function occupantsOf<Seat extends SeatFacts>(
  seats: readonly Seat[],
  roster: Roster | undefined,
  isInPlay = false,
): Occupant<Seat>[] {
  const table = seats.map((seat) => ({
    seat,
    seated: seatedIn(seat, roster),
    claimer: seat.claim && roster?.playerOfUser(seat.claim.userId),
  }));
  const claimers = new Set(table.map(({ claimer }) => claimer));

  function showsClaimer(seat: Seat, seated: readonly Player[], claimer: Player): boolean {
    const isMadeUp = isInPlay && seated.length === 0 && seat.label !== seat.claim?.label;
    const namesAnother = table.some((other) => other.seat !== seat && other.seated.includes(claimer));
    return !isMadeUp && !namesAnother && claimer.name !== GUEST_NAME;
  }

  const occupants = table.map(({ seat, seated, claimer }, position): Occupant<Seat> => {
    const { teamName, partnerIds = [], claim } = seat;
    const isTeam = partnerIds.length > 0;
    // A person sits in one column, so one who claims another leaves only their name behind.
    const staying = seated.filter((player) => player === claimer || !claimers.has(player));
    const players = !claimer ? staying : isTeam ? [...new Set([...staying, claimer])] : [claimer];
    const seatedName = (seated.length > (isTeam ? 1 : 0) && teamNameOf(seated)) || seat.label;
    const lendsName = claimer && !isTeam && showsClaimer(seat, seated, claimer);
    const userIds = [claim?.userId, ...players.map(({ linkedUserId }) => linkedUserId)];
    return {
      seat,
      name: teamName || (lendsName ? claimer.name : seatedName) || claimer?.name || claim?.label || '',
      color: players[0]?.color ?? claim?.color ?? seat.color ?? colorAt(position),
      players,
      userIds: [...new Set(userIds.filter((id) => id !== undefined))],
    };
  });
  const people = occupants.filter(({ players, userIds }) => players.length + userIds.length > 0);
  return withDistinctColors(occupants, people);
}
