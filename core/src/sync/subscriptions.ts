import { type ServerMessage, serverMessageSchema } from '../api/messages';
import { type Cancel, Channel, type ChannelOptions } from '../live/channel';
import { CLOSE_CODES } from '../live/closeCodes';
import type { GameEntry } from '../model/gameEntries';
import type { GroupEntry } from '../model/groupEntries';
import type { Stored } from '../model/log';
import type { GameLog } from '../store/gameLog';
import type { SyncContext } from './context';

export interface SubscriptionEvents {
  connected(): void;
  lost(): void;
  signedOut(): void;
  accountChanged(): void;
}

/** A subscription is `checked` once a pass has proved that the log here is a prefix of the server's. */
interface Subscription {
  stage: 'asked' | 'subscribed' | 'checked';
  /** Entries sent on this socket that have not come back. */
  inFlight: Set<string>;
}

const ACKNOWLEDGE_MS = 1_000;
const RESUBSCRIBE_MS = 2_000;
const LIVE_ENTRIES = 8;
const LIVE_ENTRY_LENGTH = 16_000;

/** The socket's side of sync. It only makes things quicker: every gap or doubt goes to the log's lane. */
export class Subscriptions {
  private readonly channel: Channel;
  private readonly active = new Map<string, Subscription>();
  private readonly timers = new Map<string, Cancel>();
  private isReady = false;

  constructor(
    private readonly context: SyncContext,
    private readonly events: SubscriptionEvents,
    openSocket: ChannelOptions['openSocket'],
    token: string,
  ) {
    this.channel = new Channel({
      clock: context.library.platform.clock,
      openSocket,
      hello: { type: 'hello', token },
      received: (text) => this.receive(text),
      lost: (code) => {
        this.isReady = false;
        this.active.clear();
        if (code === CLOSE_CODES.signedOut) events.signedOut();
        else events.lost();
      },
    });
  }

  wake(): void {
    this.channel.wake();
  }

  abandon(): void {
    this.channel.abandon();
  }

  stop(): void {
    this.channel.stop();
    for (const cancel of this.timers.values()) cancel();
  }

  /** Subscribes to a log that is wanted and that the server has, and drops any other. */
  update(id: string): void {
    const { groupLogs, games } = this.context.library;
    const log = groupLogs.get(id) ?? games.opened.get(id);
    const isWatched = groupLogs.has(id) || (games.opened.get(id)?.watchers ?? 0) > 0;
    const isWanted = isWatched && log?.state.uploaded === true && log.sync.parkedBecause === undefined;
    if (!this.isReady || isWanted === this.active.has(id)) return;
    const about = groupLogs.has(id) ? { groupId: id } : { gameId: id };
    if (isWanted) this.active.set(id, { stage: 'asked', inFlight: new Set() });
    else this.active.delete(id);
    this.channel.send(
      isWanted ? { type: 'subscribe', ...about, lean: true } : { type: 'unsubscribe', ...about },
    );
  }

  /** Wraps a lane's pass, whose success vouches for a subscription that was made before it began. */
  async around(id: string, pass: () => Promise<void>): Promise<void> {
    const subscription = this.active.get(id);
    const wasSubscribed = subscription?.stage === 'subscribed';
    await pass();
    if (wasSubscribed) subscription.stage = 'checked';
    this.update(id);
  }

  /** Sends a few fresh entries by socket, and says whether it could. The lane follows up if they stay unconfirmed. */
  sendLive(log: GameLog): boolean {
    const subscription = this.active.get(log.id);
    const isPlain =
      log.unsent.size > 0 && log.unsent.size <= LIVE_ENTRIES && !log.state.move && !log.isRemoved;
    if (subscription?.stage !== 'checked' || !isPlain || !this.context.lanes.isIdle(log.id)) return false;
    const fresh = [...log.unsent.values()].filter(({ id }) => !subscription.inFlight.has(id));
    if (JSON.stringify(fresh).length > LIVE_ENTRY_LENGTH) return false;
    for (const entry of fresh) {
      subscription.inFlight.add(entry.id);
      this.channel.send({ type: 'entry', gameId: log.id, entry });
    }
    if (!this.timers.has(log.id)) this.followUp(log);
    return true;
  }

  private followUp(log: GameLog): void {
    const awaited = [...log.unsent.keys()];
    this.later(log.id, ACKNOWLEDGE_MS, () => {
      if (awaited.some((id) => log.unsent.has(id))) {
        this.context.lanes.kick(log.id);
        this.channel.wake();
      } else if (log.unsent.size > 0) {
        this.followUp(log);
      }
    });
  }

  private later(key: string, milliseconds: number, run: () => void): void {
    this.timers.get(key)?.();
    const fire = (): void => {
      this.timers.delete(key);
      run();
    };
    this.timers.set(key, this.context.library.platform.clock.after(milliseconds, fire));
  }

  private receive(text: string): void {
    const message = serverMessageSchema.safeParse(JSON.parse(text)).data;
    if (!message || message.type === 'pong' || message.type === 'board' || message.type === 'ack') return;
    if (message.type === 'ready') {
      this.isReady = true;
      this.active.clear();
      return this.events.connected();
    }
    const id = message.gameId ?? ('groupId' in message ? message.groupId : undefined);
    if (id !== undefined) this.receiveAbout(id, message);
    else if (message.type === 'changed') this.events.accountChanged();
  }

  private receiveAbout(id: string, message: ServerMessage): void {
    const { library, lanes } = this.context;
    const subscription = this.active.get(id);
    if (!subscription) return;
    const game = library.games.opened.get(id);

    if (message.type === 'sound') {
      // The device that made the tap has already played it.
      const isOwn = game?.entries.get(message.entryId ?? '')?.deviceId === library.deviceId;
      if (!isOwn) library.sounded.emit(id, message.sound);
      return;
    }
    if (message.type === 'entry' && subscription.stage === 'checked') {
      subscription.inFlight.delete(message.entry.id);
      const follows = message.gameId
        ? game?.receive([message.entry as Stored<GameEntry>])
        : library.groupLogs.get(id)?.receive([message.entry as Stored<GroupEntry>]);
      if (follows) return;
    }
    if (message.type === 'subscribed') subscription.stage = 'subscribed';
    if (message.type === 'error' && message.entryId === undefined) {
      this.active.delete(id);
      const isLostAccess = message.error === 'forbidden' || message.error === 'deleted';
      if (!isLostAccess) return this.later(`${id}/again`, RESUBSCRIBE_MS, () => lanes.kick(id));
    }
    lanes.kick(id);
  }
}
