import {
  type ClientMessage,
  clientMessageSchema,
  gameEntrySchema,
  groupEntrySchema,
  idSchema,
  readLiveCode,
  Refusal,
  type ServerMessage,
} from '@game-night/core';
import * as z from 'zod';
import { authenticate } from '../store/accounts';
import { requireBroadcast } from '../store/broadcasts';
import { lockGame } from '../store/games';
import { appendToGame } from '../store/gameWrites';
import { appendToGroup, lockGroup } from '../store/groups';
import { hashToken } from '../store/tokens';
import { bodyOf, parseInput, parseJson } from '../validation';
import type { Audience } from './audience';
import type { Hub } from './hub';
import { outgoing, type Peer } from './peer';
import { aboutLog, type LogName, type Topic } from './topic';

interface SignedIn {
  userId: string;
  /** With those that are still being checked, so that a removal meanwhile reaches them. */
  topics: Set<Topic>;
}

const PONG = outgoing({ type: 'pong' });
const ANSWERED = Promise.resolve();
const namesLog = z.object({ gameId: idSchema.optional(), groupId: idSchema.optional() });
const hasGameEntry = z.object({ entry: gameEntrySchema });
const hasGroupEntry = z.object({ entry: groupEntrySchema });

function logOf({ gameId, groupId }: z.infer<typeof namesLog>): LogName {
  if (gameId && !groupId) return { kind: 'game', id: gameId };
  if (groupId && !gameId) return { kind: 'group', id: groupId };
  throw new Refusal('invalid', 'Name one log, by gameId or by groupId.');
}

/** One socket's conversation. Spectators come by the thousand, so it holds little. */
export class Connection {
  /** Settles when every message received so far has been handled. */
  answered: Promise<void> = ANSWERED;
  isClosed = false;
  private tokenHash: string | undefined;
  private signedIn: SignedIn | undefined;
  private audience: Audience | undefined;

  constructor(
    private readonly hub: Hub,
    readonly peer: Peer,
    readonly address: string,
  ) {
    const closeCode = hub.admit(this);
    if (closeCode) this.close(closeCode);
  }

  get hasSaidHello(): boolean {
    return this.tokenHash !== undefined || this.audience !== undefined;
  }

  /** Messages are handled one at a time, in order. Never rejects. */
  receive(text: string): Promise<void> {
    if (!this.hub.isStopping) this.answered = this.answered.then(() => this.answer(text));
    return this.answered;
  }

  send(message: ServerMessage): void {
    if (!this.isClosed) this.peer.send(outgoing(message));
  }

  close(code: number): void {
    if (this.isClosed) return;
    this.closed();
    this.peer.close(code);
  }

  /** The transport calls this when the socket is gone. */
  closed(): void {
    if (this.isClosed) return;
    this.isClosed = true;
    const { hub, tokenHash, signedIn } = this;
    hub.release(this);
    this.audience?.remove(this);
    if (tokenHash) hub.bySession.delete(tokenHash, this);
    if (signedIn) hub.byUser.delete(signedIn.userId, this);
    for (const topic of signedIn?.topics ?? []) this.leave(topic);
  }

  leave(topic: Topic): void {
    this.signedIn?.topics.delete(topic);
    topic.unsubscribe(this);
  }

  recheckTopics(): void {
    for (const topic of this.signedIn?.topics ?? []) topic.recheck();
  }

  /** Catches a session that ended without a notice: by expiry, or by an admin command on SQLite. */
  async recheckSession(): Promise<void> {
    if (!this.tokenHash) return;
    await authenticate(this.hub.tools.store, this.tokenHash).catch((error: unknown) =>
      this.close(this.hub.closeCodeFor(error)),
    );
  }

  private async answer(text: string): Promise<void> {
    if (this.isClosed) return;
    let json: unknown;
    try {
      json = parseJson(text);
      await this.handle(parseInput(clientMessageSchema, json));
    } catch (error) {
      if (!(error instanceof Refusal) || error.code === 'unavailable' || error.code === 'signed_out') {
        return this.close(this.hub.closeCodeFor(error));
      }
      // Naming a log without an entry says that there is no subscription, which a malformed message leaves as it was.
      const isMalformed = error.status === 400 && error.entryId === undefined;
      this.send({ type: 'error', ...bodyOf(error), ...(!isMalformed && namesLog.safeParse(json).data) });
    }
  }

  private async handle(message: ClientMessage): Promise<void> {
    if (message.type === 'ping') return this.peer.isBehind ? undefined : this.peer.send(PONG);
    if (message.type === 'hello') return this.hello(message);
    if (!this.signedIn) throw new Refusal('forbidden', 'Say hello with a session token first.');
    const { userId, topics } = this.signedIn;
    const log = logOf(message);
    if (message.type === 'entry') {
      const head = await this.append(log, userId, message);
      return this.send({ type: 'ack', ...aboutLog(log), entryId: message.entry.id, head });
    }
    const topic = this.hub.topicFor(log);
    if (message.type === 'unsubscribe') return this.leave(topic);
    topics.add(topic);
    try {
      await topic.subscribe(this, userId, message.lean ?? false);
      // An earlier subscription to the same log may have been ended while this one waited its turn.
      if (!this.isClosed) topics.add(topic);
    } catch (error) {
      this.leave(topic);
      throw error;
    }
  }

  private async hello({ token, code }: Extract<ClientMessage, { type: 'hello' }>): Promise<void> {
    if (this.hasSaidHello) throw new Refusal('invalid', 'A socket says hello only once.');
    if (token !== undefined && code === undefined) return this.signIn(hashToken(token));
    if (token !== undefined || code === undefined)
      throw new Refusal('invalid', 'Say hello with a token or a code.');
    await this.watch(code).catch((error: unknown) => this.close(this.hub.closeCodeFor(error)));
  }

  private async signIn(tokenHash: string): Promise<void> {
    // Listed before the check, so that a sign-out during it is not missed.
    this.tokenHash = tokenHash;
    this.hub.bySession.add(tokenHash, this);
    const { user } = await authenticate(this.hub.tools.store, tokenHash);
    if (this.isClosed) return;
    this.signedIn = { userId: user.id, topics: new Set() };
    this.hub.byUser.add(user.id, this);
    this.send({ type: 'ready' });
  }

  private async watch(typed: string): Promise<void> {
    const { hub } = this;
    const { code, gameId } = await hub.tools.limits.codes.guess(this.address, 'not_found', async () => {
      const watched = hub.findAudience(readLiveCode(typed)?.code ?? '');
      if (watched) return { code: watched.code, gameId: watched.view.gameId };
      return hub.tools.store.read((reader) => requireBroadcast(reader, typed));
    });
    if (this.isClosed) return;
    this.audience = hub.audienceFor(code, gameId);
    this.audience.add(this);
  }

  private append({ kind, id }: LogName, userId: string, message: unknown): Promise<number> {
    return this.hub.tools.store.write(async (writer) => {
      if (kind === 'game') {
        const game = await lockGame(writer, id, userId);
        await appendToGame(writer, game, userId, [parseInput(hasGameEntry, message).entry], true);
        return game.head;
      }
      const group = await lockGroup(writer, id, userId);
      await appendToGroup(writer, group, userId, [parseInput(hasGroupEntry, message).entry]);
      return group.head;
    });
  }
}
