import { apiClient, type Call, type Transport, unreachable } from '../api/client';
import type { Cancel } from '../live/channel';
import type { User } from '../model/account';
import { groupInfoSchema } from '../model/group';
import { isRefusal } from '../model/refusal';
import type { Library } from '../store/library';
import { Watchable } from '../store/watchable';
import { ACCOUNT_LANE, type SyncContext } from './context';
import { syncGame } from './gameLane';
import { syncGroup } from './groupLane';
import { Lanes } from './lanes';
import { Subscriptions } from './subscriptions';

export interface Session {
  server: string;
  token: string;
}

export interface SyncerEvents {
  /** The server refused this session's token. */
  signedOut(): void;
  userChanged(user: User): void;
}

export type Connection = 'connecting' | 'online' | 'offline';

/** When the network comes back, a request older than this is taken to have left on the dead one. */
const STALE_REQUEST_MS = 1_000;

/** Keeps one library in step with the server for one session. Both are fixed, so they cannot cross. */
export class Syncer implements SyncContext {
  readonly connection = new Watchable<Connection>(() => this.lastContact);
  readonly lanes: Lanes;
  private lastContact: Connection = 'connecting';
  private readonly subscriptions: Subscriptions;
  private readonly request: Call;
  private readonly inFlight = new Map<() => void, number>();
  private readonly cancels: Cancel[];
  private isStopped = false;

  constructor(
    readonly library: Library,
    transport: Transport,
    { server, token }: Session,
    private readonly events: SyncerEvents,
  ) {
    const { games, groupLogs, platform } = library;
    this.request = apiClient(transport, server, token);
    this.lanes = new Lanes(
      {
        run: (id) => this.subscriptions.around(id, () => this.pass(id)),
        isUrgent: (id) =>
          id === ACCOUNT_LANE || groupLogs.has(id) || (games.opened.get(id)?.watchers ?? 0) > 0,
      },
      platform.clock,
    );
    this.subscriptions = new Subscriptions(
      this,
      {
        connected: () => this.checkEverything(),
        // Where sockets are blocked, each failed attempt becomes a poll.
        lost: () => this.kickLive(),
        signedOut: events.signedOut,
        accountChanged: () => this.lanes.kick(ACCOUNT_LANE),
      },
      (socketEvents) => transport.openSocket(server, socketEvents),
      token,
    );
    this.cancels = [
      library.written.subscribe((id) => {
        const game = games.opened.get(id);
        if (!game || !this.subscriptions.sendLive(game)) this.lanes.kick(id);
      }),
      library.watchersChanged.subscribe((log) => {
        this.subscriptions.update(log.id);
        if (log.watchers === 1) this.lanes.kick(log.id);
      }),
    ];
    this.checkEverything();
  }

  readonly call: Call = async (name, input) => {
    if (this.isStopped) throw unreachable();
    let abandon = (): void => undefined;
    const abandoned = new Promise<never>((_, reject) => (abandon = () => reject(unreachable())));
    this.inFlight.set(abandon, this.library.platform.clock.now());
    try {
      const reply = await Promise.race([this.request(name, input), abandoned]);
      if (this.isStopped) throw unreachable();
      this.noteContact('online');
      return reply;
    } catch (error) {
      if (isRefusal(error, 'signed_out') && !this.isStopped) this.events.signedOut();
      this.noteContact(isRefusal(error, 'unavailable') ? 'offline' : 'online');
      throw error;
    } finally {
      this.inFlight.delete(abandon);
    }
  };

  /** The network or the foreground is back. */
  wake(): void {
    const staleBefore = this.library.platform.clock.now() - STALE_REQUEST_MS;
    for (const [abandon, sentAt] of this.inFlight) if (sentAt < staleBefore) abandon();
    this.subscriptions.wake();
    this.checkEverything();
  }

  /** The network has gone, so no answer that is on its way says otherwise. */
  noteOffline(): void {
    for (const abandon of this.inFlight.keys()) abandon();
    this.subscriptions.abandon();
    this.noteContact('offline');
  }

  private noteContact(connection: Connection): void {
    if (connection === this.lastContact) return;
    this.lastContact = connection;
    this.connection.invalidate();
  }

  /** Tells the server if it can be reached. Signing out does not wait for that. */
  endSession(): void {
    this.request('logOut', {}).catch(() => undefined);
  }

  /** Outlives `stop`, since the server ends this session before it answers. */
  async deleteAccount(password: string): Promise<void> {
    await this.request('deleteAccount', { body: { password } });
  }

  stop(): void {
    this.isStopped = true;
    this.lanes.stop();
    this.subscriptions.stop();
    for (const cancel of [...this.cancels, ...this.inFlight.keys()]) cancel();
  }

  private checkEverything(): void {
    this.lanes.wake();
    this.kickLive();
    for (const log of this.library.games.opened.values()) if (log.journal.isPending) this.lanes.kick(log.id);
  }

  private kickLive(): void {
    const { games, groupLogs } = this.library;
    const watched = [...games.opened.values()].filter((log) => log.watchers > 0);
    for (const { id } of [...watched, ...groupLogs.values()]) {
      this.subscriptions.update(id);
      this.lanes.kick(id);
    }
    this.lanes.kick(ACCOUNT_LANE);
  }

  private pass(id: string): Promise<void> {
    if (id === ACCOUNT_LANE) return this.syncAccount();
    const group = this.library.groupLogs.get(id);
    return group ? syncGroup(this, group) : syncGame(this, id);
  }

  private async syncAccount(): Promise<void> {
    const [{ user }, { groups }] = await Promise.all([this.call('getMe', {}), this.call('listGroups', {})]);
    this.events.userChanged(user);
    for (const group of groups) {
      const log = this.library.groupLog(group.id);
      if (log.state.info && log.sync.parkedBecause === undefined) continue;
      log.receiveInfo(groupInfoSchema.parse(group));
      this.lanes.kick(group.id);
    }
  }
}
