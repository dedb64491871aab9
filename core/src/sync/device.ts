import { apiClient, type Call, readServerAddress, type Transport } from '../api/client';
import type { RouteInput, RouteName, RouteReply } from '../api/routes';
import type { Game } from '../game/types';
import type { Cancel } from '../live/channel';
import { GUEST_ID, type Profile, profileSchema, type User } from '../model/account';
import { parseOrRefuse, Refusal } from '../model/refusal';
import { Disk, Saver } from '../store/disk';
import { borrowName } from '../store/guestName';
import { adoptGuestData, hasOwnData } from '../store/handover';
import { Library, type LibraryPlatform } from '../store/library';
import { followProfile } from '../store/players';
import { Preferences } from '../store/preferences';
import { Watchable } from '../store/watchable';
import { ACCOUNT_LANE } from './context';
import {
  type Account,
  accountPrefix,
  DEVICE_PREFIX,
  type DeviceRecord,
  GUEST_PREFIX,
  readDeviceRecord,
  RECORD_KEY,
  STORAGE_FORMAT,
} from './deviceRecord';
import { Syncer } from './syncer';

export interface DevicePlatform extends LibraryPlatform {
  transport: Transport;
  /** Secure storage for one secret; null clears it. */
  vault: { get(): Promise<string | null>; set(secret: string | null): Promise<void> };
  defaultServer: string;
}

export interface DeviceState {
  /** `lapsed`: the server refused the token. The account's games stay playable, and sync at the next sign-in. */
  mode: 'guest' | 'signedIn' | 'lapsed';
  user: User;
  server: string;
  library: Library;
  syncer: Syncer | undefined;
  /** The user has yet to say whether this device's guest games should join their account. */
  offersGuestData: boolean;
}

const MOVE_RETRY_MS = 5_000;

export const SIGN_IN_TO_SHARE = 'Sign in to share live';

/** The app's root: who is using the device, their library, and its link to the server. */
export class Device {
  readonly state = new Watchable<DeviceState>(() => ({
    mode: this.syncer ? 'signedIn' : this.record.account ? 'lapsed' : 'guest',
    user: this.library.user,
    server: this.server,
    library: this.library,
    syncer: this.syncer,
    offersGuestData: this.record.guestData === 'offered',
  }));
  private syncer: Syncer | undefined;
  private cancelMoveRetry: Cancel | undefined;
  private readonly saver: Saver;
  private transition: Promise<unknown> = Promise.resolve();

  private constructor(
    readonly platform: DevicePlatform,
    private readonly disk: Disk,
    /** Shared by everyone who uses the device. */
    readonly preferences: Preferences,
    private record: DeviceRecord,
    private library: Library,
  ) {
    this.saver = new Saver(disk, () => disk.set(RECORD_KEY, JSON.stringify(this.record)));
  }

  static async open(platform: DevicePlatform): Promise<Device> {
    const disk = await Disk.open(platform.storage, platform.clock, DEVICE_PREFIX);
    const record = await readDeviceRecord(disk, platform.newId);
    const [preferences, library] = await Promise.all([Preferences.open(disk), openLibrary(platform, record)]);
    const device = new Device(platform, disk, preferences, record, library);
    if (!disk.has(RECORD_KEY) || record.format < STORAGE_FORMAT)
      await device.update({ format: STORAGE_FORMAT });
    if (record.account) {
      // A locked keychain must not keep the user from their games.
      const secret = await platform.vault.get().catch(() => null);
      // The secret names its account, since a crash or a reinstall can leave someone else's behind.
      const owner = accountPrefix(record.account);
      if (secret?.startsWith(owner)) device.connect(record.account, secret.slice(owner.length));
    }
    void device.resumeGuestMove();
    return device;
  }

  get server(): string {
    return this.record.account?.server ?? this.record.server ?? this.platform.defaultServer;
  }

  /** Calls a route that needs no token, on this device's server or on the one that a link names. */
  callOpen(server = this.server): Call {
    return apiClient(this.platform.transport, server);
  }

  /**
   * Makes a change that needs the server, and so is never queued. The log that it is about is sent first and
   * read again after; with null, the account's groups are.
   */
  async online<Name extends RouteName>(
    logId: string | null,
    name: Name,
    input: RouteInput<Name>,
  ): Promise<RouteReply<Name>> {
    const { syncer } = this;
    if (!syncer) throw new Refusal('signed_out', SIGN_IN_TO_SHARE);
    if (logId !== null) await syncer.lanes.finish(logId);
    const reply = await syncer.call(name, input);
    // The change is made; if this pass fails, its retry will show it.
    await syncer.lanes.finish(logId ?? ACCOUNT_LANE).catch(() => undefined);
    return reply;
  }

  async signUp(body: RouteInput<'signUp'>['body']): Promise<void> {
    const { server } = this;
    await this.enter(
      server,
      await this.callOpen(server)('signUp', { body: { color: this.record.guest.color, ...body } }),
    );
  }

  async logIn(body: RouteInput<'logIn'>['body']): Promise<void> {
    const { server } = this;
    await this.enter(server, await this.callOpen(server)('logIn', { body }));
  }

  /** Hides the account's data, unsent work included, until it signs in again. */
  signOut(): Promise<void> {
    return this.inTurn(async () => {
      this.syncer?.endSession();
      await this.leave();
    });
  }

  async deleteAccount(password: string): Promise<void> {
    const { library, syncer } = this;
    if (!syncer) throw new Refusal('signed_out', 'Sign in to delete your account.');
    await syncer.deleteAccount(password);
    await this.inTurn(async () => {
      if (this.library === library) await this.leave();
      await library.disk.remove(library.disk.keysUnder(''));
    });
  }

  async updateProfile(changes: Partial<Profile>): Promise<void> {
    const { library } = this;
    const before = library.user;
    const profile = parseOrRefuse(profileSchema, { ...before, ...changes });
    if (!this.record.account) await this.updateGuest(profile);
    else if (this.syncer) await this.online(null, 'updateMe', { body: profile });
    else throw new Refusal('signed_out', 'Sign in again to change your name or colour.');
    followProfile(library, before, profile);
  }

  /** Keeps a guest's name in step with their claim in a game. */
  async followClaim(game: Game): Promise<void> {
    const displayName = borrowName(this.library, game);
    if (displayName) await this.updateGuest({ ...this.record.guest, displayName });
  }

  /** Null goes back to the server that the app was built for. */
  async setServer(typed: string | null): Promise<void> {
    if (this.record.account) throw new Refusal('conflict', 'Sign out before you change the server.');
    await this.update({ server: typed === null ? null : readServerAddress(typed) });
  }

  async answerGuestData(isAdded: boolean): Promise<void> {
    await this.update({ guestData: isAdded && this.record.account ? 'moving' : null });
    await this.resumeGuestMove();
  }

  /** The network or the foreground is back. */
  wake(): void {
    this.syncer?.wake();
  }

  noteOffline(): void {
    this.syncer?.noteOffline();
  }

  async close(): Promise<void> {
    this.cancelMoveRetry?.();
    this.disconnect();
    await Promise.all([this.library.close(), this.disk.close()]);
  }

  private updateGuest(guest: Profile): Promise<void> {
    this.library.setUser({ ...guest, id: GUEST_ID });
    return this.update({ guest });
  }

  /** A move that storage cuts short is tried again until it is whole. */
  private resumeGuestMove(): Promise<void> {
    return this.inTurn(async () => {
      if (this.record.guestData !== 'moving') return;
      try {
        await this.withGuestLibrary((guest) => adoptGuestData(guest, this.library));
        await this.update({ guestData: null });
      } catch {
        this.library.notify('Some guest games could not be stored in your account yet. Free some space.');
        this.cancelMoveRetry = this.platform.clock.after(MOVE_RETRY_MS, () => void this.resumeGuestMove());
      }
    });
  }

  private enter(server: string, { token, user }: RouteReply<'logIn'>): Promise<void> {
    return this.inTurn(async () => {
      const account = { user, server };
      const owner = accountPrefix(account);
      this.disconnect();
      await this.platform.vault.set(owner + token);
      if (!this.record.account || accountPrefix(this.record.account) !== owner) {
        const hasGuestData = this.library.isGuest
          ? hasOwnData(this.library)
          : await this.withGuestLibrary(hasOwnData);
        await this.switchTo({ account, guestData: hasGuestData ? 'offered' : null });
      }
      this.connect(account, token);
    });
  }

  private async leave(): Promise<void> {
    this.disconnect();
    await this.platform.vault.set(null);
    if (this.record.account) await this.switchTo({ account: null, guestData: null });
  }

  private async switchTo(changes: Pick<DeviceRecord, 'account' | 'guestData'>): Promise<void> {
    const previous = this.library;
    this.library = await openLibrary(this.platform, { ...this.record, ...changes });
    await Promise.all([this.update(changes), previous.close()]);
  }

  private connect(account: Account, token: string): void {
    const { library } = this;
    const syncer = new Syncer(
      library,
      this.platform.transport,
      { server: account.server, token },
      {
        signedOut: () => {
          if (this.syncer !== syncer) return;
          this.disconnect();
          // A sign-in that is waiting its turn stores its own token afterwards.
          this.inTurn(async () => this.syncer ?? this.platform.vault.set(null)).catch(() => undefined);
        },
        userChanged: (user) => {
          if (JSON.stringify(user) === JSON.stringify(library.user)) return;
          library.setUser(user);
          void this.update({ account: { ...account, user } });
        },
      },
    );
    this.syncer = syncer;
    this.state.invalidate();
  }

  private disconnect(): void {
    this.syncer?.stop();
    this.syncer = undefined;
    this.state.invalidate();
  }

  private async withGuestLibrary<Result>(
    work: (guest: Library) => Result | Promise<Result>,
  ): Promise<Result> {
    const guest = await openLibrary(this.platform, { ...this.record, account: null });
    try {
      return await work(guest);
    } finally {
      await guest.close();
    }
  }

  private async update(changes: Partial<DeviceRecord>): Promise<void> {
    this.record = { ...this.record, ...changes };
    this.state.invalidate();
    await this.saver.save();
  }

  /** Changes of account run one at a time. */
  private inTurn<Result>(change: () => Promise<Result>): Promise<Result> {
    const result = this.transition.then(change);
    this.transition = result.catch(() => undefined);
    return result;
  }
}

function openLibrary(platform: DevicePlatform, { account, guest, deviceId }: DeviceRecord): Promise<Library> {
  return account
    ? Library.open(platform, accountPrefix(account), deviceId, account.user)
    : Library.open(platform, GUEST_PREFIX, deviceId, { ...guest, id: GUEST_ID });
}
