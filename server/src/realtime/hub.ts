import { CLOSE_CODES, Refusal, type RefusalCode, type Sound } from '@game-night/core';
import type { NoticeListener } from '../db/database';
import type { LogKind } from '../db/schema';
import type { Notice } from '../db/notices';
import type { RateLimits } from '../rateLimits';
import type { ServerClock, Store } from '../store/store';
import { Audience } from './audience';
import type { Connection } from './connection';
import { GameView } from './gameView';
import { GOING_AWAY, TRY_AGAIN_LATER } from './peer';
import { SetMap } from './setMap';
import { type LogName, Topic } from './topic';

export interface HubTools {
  store: Store;
  clock: ServerClock;
  limits: RateLimits;
  reportError(error: unknown): void;
}

const CLOSE_CODE_OF: Partial<Record<RefusalCode, number>> = {
  signed_out: CLOSE_CODES.signedOut,
  not_found: CLOSE_CODES.noBroadcast,
  rate_limited: CLOSE_CODES.rateLimited,
};

/** This node's sockets, and the way from a commit's notices to them. */
export class Hub implements NoticeListener {
  readonly bySession = new SetMap<Connection>();
  readonly byUser = new SetMap<Connection>();
  private readonly byAddress = new SetMap<Connection>();
  private readonly topics: Record<LogKind, Map<string, Topic>> = { game: new Map(), group: new Map() };
  private readonly audiences = new Map<string, Audience>();
  /** A game has two for a moment, when a new code is watched before the old one's end is heard. */
  private readonly audiencesByGame = new SetMap<Audience>();
  private isHearing = false;
  isStopping = false;

  constructor(readonly tools: HubTools) {}

  /** Returns a close code if the socket cannot be served. */
  admit(connection: Connection): number | undefined {
    if (this.isStopping || !this.isHearing) return TRY_AGAIN_LATER;
    const open = this.byAddress.get(connection.address).size;
    if (open >= this.tools.limits.settings.socketsPerAddress) return CLOSE_CODES.rateLimited;
    this.byAddress.add(connection.address, connection);
    return undefined;
  }

  release(connection: Connection): void {
    this.byAddress.delete(connection.address, connection);
  }

  closeCodeFor(error: unknown): number {
    if (error instanceof Refusal) return CLOSE_CODE_OF[error.code] ?? TRY_AGAIN_LATER;
    this.tools.reportError(error);
    return TRY_AGAIN_LATER;
  }

  topicFor(log: LogName): Topic {
    const topic = this.topics[log.kind].get(log.id) ?? new Topic(this, log);
    this.topics[log.kind].set(log.id, topic);
    return topic;
  }

  dropTopic(topic: Topic): void {
    const topics = this.topics[topic.log.kind];
    if (topics.get(topic.log.id) === topic) topics.delete(topic.log.id);
  }

  findAudience(code: string): Audience | undefined {
    return this.audiences.get(code);
  }

  audienceFor(code: string, gameId: string): Audience {
    const audience = this.audiences.get(code) ?? new Audience(this, code, gameId);
    this.audiences.set(code, audience);
    this.audiencesByGame.add(audience.view.gameId, audience);
    return audience;
  }

  moveAudience(audience: Audience, gameId: string): void {
    this.audiencesByGame.delete(audience.view.gameId, audience);
    audience.view = new GameView(gameId);
    this.audiencesByGame.add(gameId, audience);
  }

  dropAudience(audience: Audience): void {
    this.audiences.delete(audience.code);
    this.audiencesByGame.delete(audience.view.gameId, audience);
  }

  /** A sound is worth nothing later, and the store has reported any failure. */
  soundOf(view: GameView, entryId: string): Promise<Sound | undefined> {
    return this.tools.store.read((reader) => view.soundOf(reader, entryId)).catch(() => undefined);
  }

  notified(notice: Notice): void {
    switch (notice.type) {
      case 'entries':
        this.tools.store.entriesAdded(notice);
        this.topicOf(notice.logId)?.entriesAdded(notice);
        for (const audience of this.audiencesByGame.get(notice.logId)) audience.entriesAdded(notice);
        return;
      case 'logChanged':
        return this.topicOf(notice.logId)?.changed();
      case 'readersChanged':
        return this.topicOf(notice.logId)?.recheck();
      case 'rosterChanged':
        for (const watched of [...this.topics.game.values(), ...this.audiences.values()]) {
          if (watched.view.mayBelongTo(notice.groupId)) watched.reload();
        }
        return;
      case 'accountChanged':
        return this.byUser.get(notice.userId).forEach((connection) => connection.send({ type: 'changed' }));
      case 'membershipEnded':
        return this.byUser.get(notice.userId).forEach((connection) => connection.recheckTopics());
      case 'sessionEnded':
        return this.bySession
          .get(notice.tokenHash)
          .forEach((connection) => connection.close(CLOSE_CODES.signedOut));
      case 'codeChanged':
        return this.audiences.get(notice.code)?.reload();
      case 'codeEnded':
        return this.audiences.get(notice.code)?.end();
    }
  }

  /** A node that cannot hear would miss removals, so it serves no sockets. */
  hearingChanged(isHearing: boolean): void {
    this.isHearing = isHearing;
    if (!isHearing) for (const connection of this.byAddress.values()) connection.close(TRY_AGAIN_LATER);
  }

  async stop(): Promise<void> {
    this.isStopping = true;
    const connections = this.byAddress.values();
    await Promise.all(connections.map((connection) => connection.answered));
    for (const connection of connections) connection.close(GOING_AWAY);
  }

  private topicOf(logId: string): Topic | undefined {
    return this.topics.game.get(logId) ?? this.topics.group.get(logId);
  }
}
