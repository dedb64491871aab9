import { type Board, publicBoard, type Roster, type Sound } from '@game-night/core';
import type { EntriesNotice } from '../db/notices';
import { type GameRecord, homeOf, replayOfGame, requireGame } from '../store/games';
import type { Reader } from '../store/store';

interface Known {
  game?: GameRecord;
  roster?: Roster;
}

/** A watched game, kept current by notices so that showing a score takes no query. */
export class GameView {
  /** Replaced rather than emptied, so that a read which a notice overtook is not kept. */
  private known: Known = {};

  constructor(readonly gameId: string) {}

  mayBelongTo(groupId: string): boolean {
    return (this.known.game?.homeId ?? groupId) === groupId;
  }

  forget(): void {
    this.known = {};
  }

  entriesAdded({ after, count, headId, size }: EntriesNotice): void {
    const { game } = this.known;
    if (!game) this.forget();
    else if (game.head < after + count) this.known.game = { ...game, head: after + count, headId, size };
  }

  async board(reader: Reader): Promise<Board> {
    const { known } = this;
    const game = await this.gameIn(known, reader);
    known.roster ??= (await homeOf(reader, game)).roster;
    return publicBoard((await replayOfGame(reader, game)).game(known.roster));
  }

  async soundOf(reader: Reader, entryId: string): Promise<Sound | undefined> {
    return (await replayOfGame(reader, await this.gameIn(this.known, reader))).soundOf(entryId);
  }

  private async gameIn(known: Known, reader: Reader): Promise<GameRecord> {
    const game = known.game ?? (await requireGame(reader, this.gameId));
    // Of two reads at once, the first to end may since have been brought further.
    return (known.game ??= game);
  }
}
