import { type Cancel, CLOSE_CODES, isRefusal } from '@game-night/core';
import type { EntriesNotice } from '../db/notices';
import { requireBroadcast } from '../store/broadcasts';
import type { Reader } from '../store/store';
import { BoardFeed } from './boardFeed';
import type { Connection } from './connection';
import { GameView } from './gameView';
import type { Hub } from './hub';
import { outgoing, type Outgoing } from './peer';

/** The spectators of one live code on this node. They follow the code from game to game. */
export class Audience {
  view: GameView;
  private readonly feed: BoardFeed;
  private readonly spectators = new Set<Connection>();
  private isCodeChecked = false;
  private cancelExpiry: Cancel | undefined;

  constructor(
    private readonly hub: Hub,
    readonly code: string,
    gameId: string,
  ) {
    this.view = new GameView(gameId);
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

  entriesAdded(notice: EntriesNotice): void {
    this.view.entriesAdded(notice);
    this.feed.refresh();
    if (notice.freshId) void this.playSound(notice.freshId);
  }

  /** Reads the code, the game and its roster again. */
  reload(): void {
    this.isCodeChecked = false;
    this.view.forget();
    this.feed.refresh();
  }

  end(closeCode: number = CLOSE_CODES.noBroadcast): void {
    for (const spectator of this.spectators) spectator.close(closeCode);
  }

  private async playSound(entryId: string): Promise<void> {
    const sound = await this.hub.soundOf(this.view, entryId);
    if (!sound) return;
    const message = outgoing({ type: 'sound', sound });
    for (const { peer } of this.spectators) if (!peer.isBehind) peer.send(message);
  }

  private async checkCode(reader: Reader): Promise<void> {
    this.isCodeChecked = true;
    const { gameId, expiresAt } = await requireBroadcast(reader, this.code);
    if (this.spectators.size === 0) return;
    if (gameId !== this.view.gameId) this.hub.moveAudience(this, gameId);
    const { clock } = this.hub.tools;
    this.cancelExpiry?.();
    this.cancelExpiry = clock.after(Math.max(expiresAt - clock.now(), 0), () => this.reload());
  }

  private async render(): Promise<Outgoing | undefined> {
    try {
      return await this.hub.tools.store.read(async (reader) => {
        // After a notice during the check, the game just found may no longer be the code's.
        while (!this.isCodeChecked) await this.checkCode(reader);
        return outgoing({ type: 'board', board: await this.view.board(reader) });
      });
    } catch (error) {
      this.end(isRefusal(error, 'deleted') ? CLOSE_CODES.noBroadcast : this.hub.closeCodeFor(error));
      return undefined;
    }
  }
}
