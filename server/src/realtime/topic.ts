import { isRefusal, type Refusal, type ServerMessage } from '@game-night/core';
import type { EntriesNotice } from '../db/notices';
import type { LogKind } from '../db/schema';
import { readableGame, requireGame } from '../store/games';
import { noAccess, readableGroup, requireGroup } from '../store/groups';
import { selectEntries } from '../store/logCache';
import type { Reader } from '../store/store';
import { bodyOf } from '../validation';
import { BoardFeed } from './boardFeed';
import type { Connection } from './connection';
import { GameView } from './gameView';
import type { Hub } from './hub';
import { outgoing, type Outgoing } from './peer';

/** A lean subscriber fetches a larger batch by REST, in one piece. */
const LEAN_BATCH = 20;

export interface LogName {
  kind: LogKind;
  id: string;
}

export function aboutLog({ kind, id }: LogName): { gameId?: string; groupId?: string } {
  return kind === 'game' ? { gameId: id } : { groupId: id };
}

/**
 * The subscribers of one log on this node. Its jobs run one at a time in commit order, so that no entry
 * overtakes the removal that came before it.
 */
export class Topic {
  /** Of use only where the log is a game's. */
  readonly view: GameView;
  private readonly feed: BoardFeed;
  private readonly subscribers = new Map<Connection, { userId: string; lean: boolean }>();
  private queue: Promise<unknown> = Promise.resolve();
  private jobs = 0;

  constructor(
    private readonly hub: Hub,
    readonly log: LogName,
  ) {
    this.view = new GameView(log.id);
    this.feed = new BoardFeed(hub.tools.clock, () => this.enqueue(() => this.render()));
  }

  /** Throws the refusal if the user may not read the log. */
  async subscribe(connection: Connection, userId: string, lean: boolean): Promise<void> {
    const { kind, id } = this.log;
    await this.inTurn(async () => {
      await this.read<unknown>((reader) =>
        (kind === 'game' ? readableGame : readableGroup)(reader, id, userId),
      );
      if (connection.isClosed) return;
      this.subscribers.set(connection, { userId, lean });
      connection.send({ type: 'subscribed', ...aboutLog(this.log) });
      if (kind === 'game' && !lean) this.feed.add(connection.peer);
      else this.feed.remove(connection.peer);
    });
  }

  unsubscribe(connection: Connection): void {
    this.subscribers.delete(connection);
    this.feed.remove(connection.peer);
    this.dropIfIdle();
  }

  entriesAdded(notice: EntriesNotice): void {
    const { after, count, entries, freshId } = notice;
    this.view.entriesAdded(notice);
    void this.enqueue(async () => {
      const isLarge = count > LEAN_BATCH;
      const changed = outgoing({ type: 'changed', ...aboutLog(this.log) });
      const areAllLean = [...this.subscribers.values()].every(({ lean }) => lean);
      const added =
        isLarge && areAllLean
          ? []
          : (entries ?? (await this.read(({ db }) => selectEntries(db, this.log.id, after, after + count))));
      const messages = added.map((entry) => outgoing({ type: 'entry', ...aboutLog(this.log), entry }));
      for (const [{ peer }, { lean }] of this.subscribers) {
        for (const message of isLarge && lean ? [changed] : messages) peer.send(message);
      }
    });
    this.feed.refresh();
    if (freshId) void this.enqueue(() => this.playSound(freshId));
  }

  /** Reads the game and its roster again. */
  reload(): void {
    this.view.forget();
    this.feed.refresh();
  }

  changed(): void {
    void this.enqueue(async () => this.tell({ type: 'changed', ...aboutLog(this.log) }));
  }

  /** Ends the subscriptions of those who may no longer read the log. */
  recheck(): void {
    const { kind, id } = this.log;
    void this.enqueue(async () => {
      const members = await this.read(async (reader) => {
        const homeId =
          kind === 'game' ? (await requireGame(reader, id)).homeId : (await requireGroup(reader, id)).id;
        return reader.db.selectFrom('members').select('userId').where('groupId', '=', homeId).execute();
      });
      const readers = new Set(members.map(({ userId }) => userId));
      for (const [connection, { userId }] of this.subscribers) {
        if (!readers.has(userId)) this.expel(connection, noAccess(kind));
      }
    });
  }

  private async render(): Promise<Outgoing> {
    const board = await this.read((reader) => this.view.board(reader));
    return outgoing({ type: 'board', gameId: this.log.id, board });
  }

  private async playSound(entryId: string): Promise<void> {
    const sound = await this.hub.soundOf(this.view, entryId);
    if (sound) this.tell({ type: 'sound', gameId: this.log.id, entryId, sound });
  }

  private read<T>(work: (reader: Reader) => Promise<T>): Promise<T> {
    return this.hub.tools.store.read(work);
  }

  private tell(message: ServerMessage): void {
    const serialised = outgoing(message);
    for (const { peer } of this.subscribers.keys()) peer.send(serialised);
  }

  private expel(connection: Connection, refusal: Refusal): void {
    connection.leave(this);
    connection.send({ type: 'error', ...bodyOf(refusal), ...aboutLog(this.log) });
  }

  private inTurn<T>(job: () => Promise<T>): Promise<T> {
    this.jobs += 1;
    const done = this.queue.then(job).finally(() => {
      this.jobs -= 1;
      this.dropIfIdle();
    });
    this.queue = done.catch(() => {});
    return done;
  }

  /** If a job fails, its subscribers have missed something, so they must not stay as they are. */
  private enqueue<T>(job: () => Promise<T>): Promise<T | undefined> {
    return this.inTurn(async () => {
      try {
        return this.subscribers.size > 0 ? await job() : undefined;
      } catch (error) {
        for (const connection of this.subscribers.keys()) {
          if (isRefusal(error, 'deleted', 'not_found')) this.expel(connection, error);
          else connection.close(this.hub.closeCodeFor(error));
        }
        return undefined;
      }
    });
  }

  private dropIfIdle(): void {
    if (this.jobs === 0 && this.subscribers.size === 0) this.hub.dropTopic(this);
  }
}
