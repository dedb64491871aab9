import { playerIdsIn } from '../game/summary';
import type { Group } from '../group/replay';
import type { Roster } from '../group/roster';
import type { GameSummary } from '../model/game';
import type { Player } from '../model/group';
import type { GroupEntryOf } from '../model/groupEntries';
import { nameKey } from '../model/names';
import { Refusal } from '../model/refusal';
import { counted } from '../model/wording';
import { type GameResult, personOf } from '../stats/results';
import type { Library } from '../store/library';
import { splitNames } from '../toolbox/draws';

/** Sorts typed names into the new ones, each once, and the players whom the rest already name. */
export function sortTypedNames(roster: Roster, typed: string): { fresh: string[]; existing: Player[] } {
  const fresh = new Map<string, string>();
  const existing = new Set<Player>();
  for (const name of splitNames(typed)) {
    const player = roster.named(name);
    if (player) existing.add(player);
    else if (!fresh.has(nameKey(name))) fresh.set(nameKey(name), name);
  }
  return { fresh: [...fresh.values()], existing: [...existing] };
}

/** Adds all of the names, or throws a `Refusal` and adds none. */
export function addPlayers(library: Library, groupId: string, names: readonly string[]): void {
  void library.appendGroup(
    groupId,
    names.map((name) => ({ kind: 'player', playerId: library.platform.newId(), name })),
  );
}

export type PlayerChanges = Pick<GroupEntryOf<'player'>, 'name' | 'color' | 'retired'>;

/** Writes only what differs, so that another member's change to another field survives. */
export function changePlayer(library: Library, player: Player, changes: PlayerChanges): void {
  const changed = <Key extends keyof PlayerChanges>(key: Key): PlayerChanges[Key] =>
    changes[key] === player[key] ? undefined : changes[key];
  const fields = { name: changed('name'), color: changed('color'), retired: changed('retired') };
  if (Object.values(fields).every((value) => value === undefined)) return;
  void library.appendGroup(player.groupId, [{ kind: 'player', playerId: player.id, ...fields }]);
}

/** Like `changePlayer`, but refuses a new name that another player has. */
export function editPlayer(library: Library, roster: Roster, player: Player, changes: PlayerChanges): void {
  const key = nameKey(changes.name ?? player.name);
  const holder = roster.players.find(({ id, name }) => id !== player.id && nameKey(name) === key);
  if (holder && key !== nameKey(player.name)) {
    const advice = canMerge(player, holder) ? ', or merge the two if they are one person' : '';
    throw new Refusal('conflict', `${holder.name} is already on the roster. Add an initial${advice}.`);
  }
  changePlayer(library, player, changes);
}

/** Two accounts are two people. */
export function canMerge(player: Player, other: Player): boolean {
  return player.id !== other.id && !(player.linkedUserId && other.linkedUserId);
}

/** Why the two may not be one person, or what a merge would hand to an account. */
export function mergeWarnings(results: readonly GameResult[], player: Player, into: Player): string[] {
  const hasPlayed = ({ lines }: GameResult, one: Player): boolean =>
    lines.some(({ people }) => people.some(({ key }) => key === personOf(one).key));
  const meetings = results.filter((result) => hasPlayed(result, player) && hasPlayed(result, into)).length;
  const member = [player, into].find(({ linkedUserId }) => linkedUserId);
  return [
    meetings > 0 && `They have played in ${counted(meetings, 'game')} together, so they may be two people.`,
    member && `${member.name} has an account, which will get the results of both.`,
  ].filter((warning) => typeof warning === 'string');
}

/** On a shelf, `into` can be a player of one of the user's groups. */
export function mergePlayers(library: Library, player: Player, into: Player): void {
  void library.appendGroup(player.groupId, [{ kind: 'merge', playerId: player.id, into: into.id }]);
}

export function undoMerge(library: Library, merged: Player): void {
  void library.appendGroup(merged.groupId, [{ kind: 'merge', playerId: merged.id, into: null }]);
}

/**
 * Players who share a name, as when two members add someone apart, or a shelf has someone who is in a group too.
 * The group's player, the account, or the first added, stays.
 */
export function namesakesIn(roster: Roster): { player: Player; into: Player }[] {
  const weight = ({ id, linkedUserId }: Player): number => (linkedUserId ? 2 : roster.has(id) ? 0 : 1);
  const keptByName = new Map<string, Player>();
  return [...roster.players]
    .sort((a, b) => weight(b) - weight(a))
    .flatMap((player) => {
      const into = keptByName.get(nameKey(player.name));
      if (!into) keptByName.set(nameKey(player.name), player);
      return into && roster.has(player.id) && canMerge(player, into) ? [{ player, into }] : [];
    });
}

export function matchingName<Named extends { name: string }>(all: readonly Named[], query: string): Named[] {
  const key = nameKey(query);
  return all.filter(({ name }) => nameKey(name).includes(key));
}

/** The reader first, then by name, and the retired last. */
export function inRosterOrder(players: readonly Player[], userId: string): Player[] {
  const rank = (player: Player): number => (player.retired ? 2 : player.linkedUserId === userId ? 0 : 1);
  return [...players].sort((a, b) => rank(a) - rank(b) || a.name.localeCompare(b.name));
}

export function activePlayers(roster: Roster): Player[] {
  return roster.players.filter((player) => !player.retired);
}

const RECENT_GAMES = 20;

/** The active players: those of the latest games first, in their seats' order. Give summaries newest first. */
export function recentPlayers(roster: Roster, summaries: readonly GameSummary[]): Player[] {
  const seated = summaries
    .slice(0, RECENT_GAMES)
    .flatMap(playerIdsIn)
    .flatMap((id) => roster.player(id) ?? []);
  return [...new Set([...seated, ...roster.players])].filter((player) => !player.retired);
}

export type PlayerRole = 'Owner' | 'Member' | 'No account';

export function roleOf(group: Group, { linkedUserId }: Player): PlayerRole {
  if (!linkedUserId) return 'No account';
  return linkedUserId === group.ownerId ? 'Owner' : 'Member';
}
