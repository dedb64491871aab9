import { playerIdsIn } from '../game/summary';
import type { Game } from '../game/types';
import { newcomerColor, seatOf } from '../group/seats';
import type { Profile } from '../model/account';
import { freeColor } from '../model/colors';
import type { Seat } from '../model/gameEntries';
import type { Player } from '../model/group';
import type { GroupEntry } from '../model/groupEntries';
import { LIMITS } from '../model/limits';
import type { Draft } from '../model/log';
import { cleanName } from '../model/names';
import type { Library } from './library';

// A group here is named by its id, and the shelf by null.

/** Adds a player while there is room. With `into`, their id is another for someone who is there already. */
function enrol(
  library: Library,
  groupId: string | null,
  { id: playerId, name, color }: Pick<Player, 'id' | 'name' | 'color'>,
  into?: Player,
): void {
  if ((library.rosterOf(groupId)?.size ?? Infinity) >= LIMITS.players) return;
  const drafts: Draft<GroupEntry>[] = [{ kind: 'player', playerId, name, color }];
  if (into) drafts.push({ kind: 'merge', playerId, into: into.id });
  void library.appendGroup(groupId ?? library.shelfId, drafts);
}

/** The player of that name, added if they are new and there is room. */
export function ensurePlayer(library: Library, groupId: string | null, name: string): Player | undefined {
  const roster = library.rosterOf(groupId);
  if (roster && !roster.named(name)) {
    enrol(library, groupId, {
      id: library.platform.newId(),
      name,
      color: freeColor(undefined, roster.players),
    });
  }
  return library.rosterOf(groupId)?.named(name);
}

/**
 * A seat for a typed name: the roster's player of that name, or a new one, who has an id from now on but joins
 * the roster only at Finish, so that a slip leaves nothing behind. `others` are at the table too.
 */
export function seatNamed(
  library: Library,
  groupId: string | null,
  typed: string,
  others: readonly { color?: string }[],
): Seat {
  const roster = library.rosterOf(groupId);
  const label = cleanName(typed);
  const player = roster?.named(label);
  if (player) return seatOf([player]);
  if (!label) return { label, playerId: null, partnerIds: [] };
  return { label, color: newcomerColor(roster, others), playerId: library.platform.newId(), partnerIds: [] };
}

/** Adds a game's new names to its roster. The game's own log stays as it is. */
export function enrolPlayers(library: Library, { columns, info: { groupId } }: Game): void {
  for (const { label: name, color, playerId, partnerIds, teamName, claimedBy } of columns) {
    const roster = library.rosterOf(groupId);
    const isMember = claimedBy !== null && roster?.playerOfUser(claimedBy);
    if (!roster || !name || teamName || partnerIds.length > 0 || isMember) continue;
    if (playerId ? roster.player(playerId) : roster.everNamed(name)) continue;
    enrol(library, groupId, { id: playerId ?? library.platform.newId(), name, color }, roster.named(name));
  }
}

/** Before a group leaves the device, the shelf takes on those of its players who sit in the user's own games. */
export function keepAcquaintances(library: Library, groupId: string): void {
  const roster = library.rosterOf(groupId);
  const seatedIds = library.games
    .idsIn(null)
    .flatMap((id) => library.games.index.rows.get(id)?.summary ?? [])
    .flatMap(playerIdsIn);
  for (const id of new Set(seatedIds)) {
    const shelf = library.rosterOf(null);
    const player = roster?.player(id);
    if (!player || shelf?.has(id)) continue;
    const isOwn = player.linkedUserId === library.user.id;
    enrol(library, null, { ...player, id }, isOwn ? shelf?.playerOfUser(library.user.id) : undefined);
  }
}

/** Where a group knows the user by the name or colour of their profile, a change to that carries over. */
export function followProfile(
  library: Library,
  before: Profile,
  { displayName: name, color }: Profile,
): void {
  for (const { group } of library.groups.get().values()) {
    const own = group.id === library.shelfId ? undefined : group.roster.playerOfUser(library.user.id);
    const isFree = (group.roster.named(name) ?? own) === own;
    const changes = {
      ...(name !== before.displayName && own?.name === before.displayName && isFree && { name }),
      ...(color !== before.color && { color }),
    };
    if (own && Object.keys(changes).length > 0) {
      void library.appendGroup(group.id, [{ kind: 'player', playerId: own.id, ...changes }]);
    }
  }
}
