import { type Cancel, CLOSE_CODES, type Sound } from '@game-night/core';
import { readLiveBoard } from '../store/liveBoard';
import { BoardFeed } from './boardFeed';
import type { Connection } from './connection';
import type { Hub } from './hub';
import { outgoing, type Outgoing } from './peer';

/** The spectators of one live code on this node. They follow the code from game to game. */
export class Audience {
  readonly feed: BoardFeed;
  homeId: string | undefined;
  private readonly spectators = new Set<Connection>();
  private cancelExpiry: Cancel | undefined;

  constructor(
    private readonly hub: Hub,
    readonly code: string,
    public gameId: string,
  ) {
    this.feed = new BoardFeed(hub.tools.clock, () => this.render());
  }

  add(spectator: Connection): void {
    this.spectators.add(spectator);
    this.feed.add(spectator.peer);
  }

  remove(spectator: Connection): void {
    this.spectators.delete(spectator);
    this.feed.remove(spectator.peer);
    if (this.spectators.size > 0) return;
    this.cancelExpiry?.();
    this.hub.dropAudience(this);
  }

  sound(sound: Sound): void {
    const message = outgoing({ type: 'sound', sound });
    for (const { peer } of this.spectators) if (!peer.isBehind) peer.send(message);
  }

  end(closeCode: number = CLOSE_CODES.noBroadcast): void {
    for (const spectator of this.spectators) spectator.close(closeCode);
  }

  private async render(): Promise<Outgoing | undefined> {
    const { store, clock } = this.hub.tools;
    try {
      const { gameId, homeId, expiresAt, board } = await store.read((reader) =>
        readLiveBoard(reader, this.code),
      );
      if (this.spectators.size === 0) return undefined;
      this.homeId = homeId;
      if (gameId !== this.gameId) {
        this.hub.moveAudience(this, gameId);
        // The new game's notices went unheard while this board was being read.
        this.feed.refresh();
      }
      this.cancelExpiry?.();
      this.cancelExpiry = clock.after(Math.max(expiresAt - clock.now(), 0), () => this.feed.refresh());
      return outgoing({ type: 'board', board });
    } catch (error) {
      this.end(this.hub.closeCodeFor(error));
      return undefined;
    }
  }
}
