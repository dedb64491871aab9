import { colorAt } from '../model/colors';
import { type GroupInfo, isShelfId, type Player, SHELF_SELF } from '../model/group';
import type { GroupEntry } from '../model/groupEntries';
import { nameKey } from '../model/names';

/** How a column or a placing names the people in it. */
export interface Occupants {
  label: string;
  playerId?: string | null;
  partnerIds?: readonly string[];
  claimedBy?: string | null;
}

/** A group's players, and the one place that says who a player is: merges first, then the account link. */
export class Roster {
  /** Without those merged into another, in the order that they were added. */
  readonly players: readonly Player[];
  private readonly known = new Map<string, Player>();
  private readonly mergedInto = new Map<string, string>();
  private readonly byName = new Map<string, Player>();
  private readonly byUser = new Map<string, Player>();

  /** Takes the group's entries in replay order. */
  constructor(
    private readonly info: GroupInfo,
    entries: readonly GroupEntry[],
  ) {
    const isShelf = isShelfId(info.id);
    for (const { displayName, color } of isShelf ? info.members : []) {
      this.known.set(SHELF_SELF, {
        id: SHELF_SELF,
        name: displayName,
        color,
        retired: false,
        groupId: info.id,
      });
    }
    for (const entry of entries) {
      if (entry.kind === 'player') this.changePlayer(entry);
      if (entry.kind !== 'merge') continue;
      if (entry.into === null) this.mergedInto.delete(entry.playerId);
      else this.merge(entry.playerId, entry.into);
    }
    if (isShelf) this.mergeNamesakes();

    for (const { userId, playerId } of info.members) {
      const player = this.player(playerId);
      if (!player) continue;
      player.linkedUserId ??= userId;
      this.byUser.set(userId, player);
    }
    this.players = [...this.known.values()].filter(({ id }) => !this.mergedInto.has(id));
    // A merged player's name still finds the one they became, unless someone else now has it.
    for (const player of [...this.players, ...this.known.values()].reverse()) {
      this.byName.set(nameKey(player.name), this.player(player.id) ?? player);
    }
  }

  /** Every player ever added, merged ones too. */
  get size(): number {
    return this.known.size;
  }

  /** The player that an id counts as today. */
  player(playerId: string): Player | undefined {
    return this.known.get(this.lineOf(playerId).at(-1) ?? playerId);
  }

  named(name: string): Player | undefined {
    return this.byName.get(nameKey(name));
  }

  playerOfUser(userId: string): Player | undefined {
    return this.byUser.get(userId);
  }

  /** The players who were merged into this one, as they were before. */
  mergedPlayers(playerId: string): Player[] {
    return [...this.known.values()].filter(({ id }) => id !== playerId && this.player(id)?.id === playerId);
  }

  /** Everyone who gets a column's result. A member's claim speaks first, and a typed name last. */
  playersIn({ label, playerId, partnerIds = [], claimedBy }: Occupants): Player[] {
    const claimer = claimedBy ? this.byUser.get(claimedBy) : undefined;
    const seated = [playerId, ...partnerIds].flatMap((id) => (id && this.player(id)) || []);
    if (partnerIds.length > 0 && seated.length > 0)
      return [...new Set(claimer ? [...seated, claimer] : seated)];
    const player = claimer ?? seated[0] ?? (label ? this.named(label) : undefined);
    return player ? [player] : [];
  }

  private changePlayer(entry: Extract<GroupEntry, { kind: 'player' }>): void {
    const before = this.known.get(entry.playerId);
    const name = entry.name ?? before?.name;
    if (name === undefined) return;
    this.known.set(entry.playerId, {
      id: entry.playerId,
      name,
      color: entry.color ?? before?.color ?? colorAt(this.known.size),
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

  private merge(playerId: string, into: string): void {
    const line = this.lineOf(into);
    if (!this.known.has(playerId) || !this.known.has(into) || line.includes(playerId)) return;
    const isAccountOf = (id: string | undefined): boolean =>
      this.info.members.some((member) => id !== undefined && this.lineOf(member.playerId).includes(id));
    // Two accounts are two people, whatever a merge made before one of them joined says.
    if (isAccountOf(playerId) && isAccountOf(line.at(-1))) return;
    this.mergedInto.set(playerId, into);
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
