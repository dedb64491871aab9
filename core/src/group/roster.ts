import { GUEST_NAME, type User } from '../model/account';
import { freeColor } from '../model/colors';
import { type GroupInfo, isShelfId, type Player, SHELF_SELF } from '../model/group';
import type { GroupEntry } from '../model/groupEntries';
import { nameKey } from '../model/names';
import { Acquaintances } from './acquaintances';

/** What a roster's reader brings to it. */
export interface RosterContext {
  /** Their own player takes their colour, and their name if it was given none. */
  viewer?: User;
  /** For a shelf, the rosters of its owner's groups, whose players can sit in its games too. */
  circles?: readonly Roster[];
}

/** A group's players, and who each id or name stands for today: merges first, then the account link. */
export class Roster {
  /** Without those merged into another, in the order that they were added. */
  readonly players: readonly Player[];
  private readonly known = new Map<string, Player>();
  private readonly mergedInto = new Map<string, string>();
  /** The retired player whom each merge brought back, until someone retires or restores them outright. */
  private readonly revivals = new Map<string, string>();
  private readonly byName = new Map<string, Player>();
  private readonly idsByFormerName = new Map<string, string>();
  private readonly byUser = new Map<string, Player>();
  private readonly acquaintances: Acquaintances;

  /** Takes the group's entries in replay order. */
  constructor(
    private readonly info: GroupInfo,
    entries: readonly GroupEntry[],
    { viewer, circles = [] }: RosterContext = {},
  ) {
    const isShelf = isShelfId(info.id);
    for (const { displayName: name, color } of isShelf ? info.members : []) {
      this.known.set(SHELF_SELF, { id: SHELF_SELF, name, color, retired: false, groupId: info.id });
    }
    this.acquaintances = new Acquaintances(circles);
    for (const entry of entries) {
      if (entry.kind === 'player') this.changePlayer(entry);
      if (entry.kind !== 'merge') continue;
      if (entry.into === null) this.part(entry.playerId);
      else this.merge(entry.playerId, entry.into);
    }
    if (isShelf) this.mergeNamesakes();

    for (const { userId, playerId } of info.members) {
      const player = this.player(playerId);
      if (!player) continue;
      player.linkedUserId ??= userId;
      this.byUser.set(userId, player);
    }
    const own = [...this.known.values()].filter((player) => this.player(player.id) === player);
    this.players = [...own, ...this.acquaintances.besides(info.ownerId)];
    if (viewer) this.dress(viewer, own);
    // A merged player's name still finds the one they became, unless someone else now has it.
    for (const player of [...own, ...this.known.values()].reverse()) {
      this.byName.set(nameKey(player.name), this.player(player.id) ?? player);
    }
  }

  /** Every player ever added, merged ones too. */
  get size(): number {
    return this.known.size;
  }

  /** Whether it was added here, rather than known from a group. */
  has(playerId: string): boolean {
    return this.known.has(playerId);
  }

  /** The player that an id counts as today. */
  player(playerId: string): Player | undefined {
    for (const id of this.lineOf(playerId).reverse()) {
      const player = this.known.get(id) ?? this.asKnownHere(this.acquaintances.player(id));
      if (player) return player;
    }
    return undefined;
  }

  named(name: string): Player | undefined {
    return this.byName.get(nameKey(name)) ?? this.acquaintances.named(name, this.info.ownerId);
  }

  /** For a seat that holds a name and no id. */
  everNamed(name: string): Player | undefined {
    const key = nameKey(name);
    return this.byName.get(key) ?? this.player(this.idsByFormerName.get(key) ?? '');
  }

  playerOfUser(userId: string): Player | undefined {
    return this.byUser.get(userId) ?? this.acquaintances.playerOfUser(userId);
  }

  /** The players who were merged into this one, as they were before. */
  mergedPlayers(playerId: string): Player[] {
    return [...this.known.values()].filter(({ id }) => id !== playerId && this.player(id)?.id === playerId);
  }

  /** Whoever a shelf's owner is in a group, here they are its owner. */
  private asKnownHere(player: Player | undefined): Player | undefined {
    return player?.linkedUserId === this.info.ownerId ? this.known.get(SHELF_SELF) : player;
  }

  /** Whoever had the viewer's colour takes the one that the roster gave the viewer. */
  private dress({ id, displayName, color }: User, players: readonly Player[]): void {
    const own = this.byUser.get(id);
    if (!own) return;
    const spare = own.color === color ? freeColor(undefined, players) : own.color;
    for (const player of players) if (player.color === color) player.color = spare;
    own.color = color;
    if (own.name === GUEST_NAME) own.name = displayName;
  }

  private changePlayer(entry: Extract<GroupEntry, { kind: 'player' }>): void {
    const { playerId: id } = entry;
    const before = this.known.get(id);
    const name = entry.name ?? before?.name;
    if (name === undefined) return;
    if (before && before.name !== name) this.idsByFormerName.set(nameKey(before.name), id);
    for (const [merged, revived] of entry.retired === undefined ? [] : this.revivals) {
      if (revived === id) this.revivals.delete(merged);
    }
    this.known.set(id, {
      id,
      name,
      color: entry.color ?? before?.color ?? freeColor(undefined, [...this.known.values()]),
      retired: entry.retired ?? before?.retired ?? false,
      groupId: this.info.id,
    });
  }

  /** A player's id, then each that it was merged into. */
  private lineOf(playerId: string): string[] {
    const line = [playerId];
    for (let id = this.mergedInto.get(playerId); id !== undefined; id = this.mergedInto.get(id))
      line.push(id);
    return line;
  }

  /** The merged player is retired only if both were. */
  private merge(playerId: string, intoId: string): void {
    const line = this.lineOf(intoId);
    const [player, into] = [this.known.get(playerId), this.player(intoId)];
    if (!player || !into || line.includes(playerId)) return;
    const isAccountOf = (id: string | undefined): boolean =>
      this.info.members.some((member) => id !== undefined && this.lineOf(member.playerId).includes(id));
    // Two accounts are two people, whatever a merge made before one of them joined says.
    if (isAccountOf(playerId) && isAccountOf(line.at(-1))) return;
    // Who an account is in a group is for that group to say.
    if (isAccountOf(playerId) && into.groupId !== this.info.id) return;
    this.part(playerId);
    this.mergedInto.set(playerId, intoId);
    if (player.retired || !into.retired || into.groupId !== this.info.id) return;
    into.retired = false;
    this.revivals.set(playerId, into.id);
  }

  private part(playerId: string): void {
    const revived = this.known.get(this.revivals.get(playerId) ?? '');
    if (revived) revived.retired = true;
    this.revivals.delete(playerId);
    this.mergedInto.delete(playerId);
  }

  /** A shelf has no roster screen to offer a merge, so one name is one person there. */
  private mergeNamesakes(): void {
    const firstByName = new Map<string, string>();
    for (const { id, name } of this.known.values()) {
      const key = nameKey(name);
      const first = firstByName.get(key);
      if (first === undefined) firstByName.set(key, id);
      else if (!this.mergedInto.has(id)) this.merge(id, first);
    }
  }
}
