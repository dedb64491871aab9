import type { Player } from '../model/group';
import { nameKey } from '../model/names';

interface Circle {
  players: readonly Player[];
  player(playerId: string): Player | undefined;
}

/** The people that someone knows from their groups. An account is one of them, however many it is in. */
export class Acquaintances {
  private readonly byUser = new Map<string, Player>();
  private readonly all: Player[];

  constructor(private readonly circles: readonly Circle[]) {
    const players = circles.flatMap((circle) => circle.players);
    // By group, so that every device and the server pick the same player for an account.
    players.sort((a, b) => (a.groupId < b.groupId ? -1 : Number(a.groupId > b.groupId)));
    for (const player of players) {
      if (player.linkedUserId && !this.byUser.has(player.linkedUserId))
        this.byUser.set(player.linkedUserId, player);
    }
    this.all = players.filter((player) => this.once(player) === player);
  }

  besides(userId: string): Player[] {
    return this.all.filter(({ linkedUserId }) => linkedUserId !== userId);
  }

  player(playerId: string): Player | undefined {
    for (const circle of this.circles) {
      const player = circle.player(playerId);
      if (player) return this.once(player);
    }
    return undefined;
  }

  playerOfUser(userId: string): Player | undefined {
    return this.byUser.get(userId);
  }

  /** No one, where two of them have the name. */
  named(name: string, besidesUserId: string): Player | undefined {
    const key = nameKey(name);
    const [only, second] = this.besides(besidesUserId).filter((player) => nameKey(player.name) === key);
    return second ? undefined : only;
  }

  private once(player: Player): Player {
    return this.byUser.get(player.linkedUserId ?? '') ?? player;
  }
}
