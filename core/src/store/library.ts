import * as z from 'zod';
import { checkColumnLimit } from '../game/access';
import type { Roster } from '../group/roster';
import { checkGroupLimits } from '../group/replay';
import type { Cancel, Clock } from '../live/channel';
import { GUEST_ID, type User } from '../model/account';
import { type GameInfo, gameInfoSchema, type Sound } from '../model/game';
import { type GameEntry, gameEntrySchema } from '../model/gameEntries';
import { type GroupInfo, isShelfId, SHELF_SELF, shelfIdOf } from '../model/group';
import { type GroupEntry, groupEntrySchema } from '../model/groupEntries';
import { LIMITS } from '../model/limits';
import { type Draft, type Logged, nextStamp, type Stamped } from '../model/log';
import { parseOrRefuse, Refusal } from '../model/refusal';
import { formatNumber } from '../model/wording';
import { Disk, type Storage } from './disk';
import type { GameLog } from './gameLog';
import { Games } from './games';
import { GROUP_FOLDER, GroupLog, type GroupView } from './groupLog';
import { listJournals } from './journal';
import type { Log } from './log';
import { Preferences } from './preferences';
import { SummaryIndex } from './summaryIndex';
import { Signal, Watchable } from './watchable';

export interface LibraryPlatform {
  storage: Storage;
  clock: Clock;
  /** Random, and long enough never to repeat. */
  newId(): string;
}

const NOTICES = 'notices';
const noticesSchema = z.array(z.string());

/** All that one account on one server, or the guest, has on this device. It works without a network. */
export class Library {
  readonly games: Games;
  readonly groupLogs = new Map<string, GroupLog>();
  /** By id, the shelf included. */
  readonly groups = new Watchable<ReadonlyMap<string, GroupView>>(() => this.readGroups());
  /** Things that happened out of sight and that the user should be told once. */
  readonly notices = new Watchable(() => this.preferences.get(NOTICES, noticesSchema) ?? []);
  /** A log has something for the server. Fired after the attempt to store it. */
  readonly written = new Signal<[logId: string]>();
  readonly watchersChanged = new Signal<[GameLog]>();
  readonly sounded = new Signal<[gameId: string, Sound]>();

  private constructor(
    readonly platform: LibraryPlatform,
    readonly disk: Disk,
    readonly preferences: Preferences,
    index: SummaryIndex,
    readonly deviceId: string,
    public user: User,
  ) {
    this.games = new Games(index, disk, platform.clock, user.id, this.rosterOf);
  }

  static async open(
    platform: LibraryPlatform,
    prefix: string,
    deviceId: string,
    user: User,
  ): Promise<Library> {
    const disk = await Disk.open(platform.storage, platform.clock, prefix);
    const [preferences, index] = await Promise.all([Preferences.open(disk), SummaryIndex.open(disk)]);
    const library = new Library(platform, disk, preferences, index, deviceId, user);
    const { ids, orphans } = listJournals(disk, GROUP_FOLDER);
    await disk.remove(orphans);
    const groupLogs = ids.map((id) => library.groupLog(id));
    await Promise.all(groupLogs.map((log) => log.load()));
    if (groupLogs.some((log) => log.wasDamaged)) {
      library.notify(
        'Some group data on this device could not be read. It was set aside, and its games are kept.',
      );
    }
    library.setUser(user);
    // A crash can remove a group but leave what was read of its games.
    for (const id of [...index.cursors.keys()].filter((id) => !library.groupLogs.get(id)?.state.info)) {
      index.forgetGroup(id, library.games.isHeld);
      index.cursors.delete(id);
    }
    await library.games.resume();
    return library;
  }

  get isGuest(): boolean {
    return this.user.id === GUEST_ID;
  }

  get shelfId(): string {
    return shelfIdOf(this.user.id);
  }

  readonly rosterOf = (groupId: string | null): Roster | undefined =>
    this.groupLogs.get(groupId ?? this.shelfId)?.group?.roster;

  setUser(user: User): void {
    this.user = user;
    const { id: userId, displayName, color } = user;
    const shelf = this.groupLog(this.shelfId);
    const members = [{ displayName, color, userId, playerId: SHELF_SELF }];
    const blank = {
      id: shelf.id,
      name: 'My games',
      ownerId: userId,
      members,
      inviteToken: null,
      createdAt: 0,
    };
    shelf.receiveInfo({ ...(shelf.state.info ?? blank), members });
    for (const log of this.groupLogs.values()) log.reread();
  }

  /** Keeps a game loaded and live until the returned function is called. */
  watchGame(id: string): Cancel {
    const log = this.games.log(id);
    log.watchers += 1;
    log.load().catch(() => log.park('This device could not read the game. Close the app and open it again.'));
    this.watchersChanged.emit(log);
    return () => {
      log.watchers -= 1;
      this.watchersChanged.emit(log);
    };
  }

  /** Returns its id. The game is usable at once. */
  createGame(setup: Pick<GameInfo, 'gameType' | 'groupId' | 'season'>): string {
    const { deviceId, platform } = this;
    const info = parseOrRefuse(gameInfoSchema, {
      ...setup,
      id: platform.newId(),
      playedAt: nextStamp(platform.clock.now(), 0),
      createdBy: this.user.id,
      deviceId,
      broadcastCode: null,
    });
    void this.announce(info.id, this.games.log(info.id).record([{ state: { info } }]));
    return info.id;
  }

  /**
   * Adds entries to a loaded game as one step of Undo, in the present term or an earlier one that this user
   * kept. Throws a `Refusal`, storing nothing, if any is out of bounds.
   */
  appendGame(
    id: string,
    drafts: readonly Draft<GameEntry>[],
    step?: string,
    earlierTerm?: number,
  ): Promise<boolean> {
    const log = this.games.log(id);
    const { replay } = log;
    if (!replay || log.isRemoved) throw new Refusal('not_found', 'This game is no longer on this device.');
    const term = earlierTerm ?? replay.keeper.term;
    if (replay.keeperOfTerm(term) !== this.user.id && drafts.some((draft) => draft.kind !== 'claim')) {
      throw new Refusal('not_keeper', 'Someone else is keeping this score now.');
    }
    const shared = {
      term: term || undefined,
      step: step ?? (drafts.length > 1 ? this.platform.newId() : undefined),
    };
    const entries = this.stamp(log, gameEntrySchema, drafts, shared).map((entry) => replay.completed(entry));
    checkColumnLimit(() => replay.game(), entries);
    const saved = log.record(entries.map((entry) => ({ entry })));
    for (const entry of entries) {
      const sound = replay.soundOf(entry.id);
      if (sound) this.sounded.emit(id, sound);
    }
    return this.announce(id, saved);
  }

  /** Puts a game of this user's into a group, or with null takes it out. */
  async moveGame(id: string, groupId: string | null): Promise<void> {
    const log = await this.games.load(id);
    const { info } = log.state;
    if (!info) throw new Refusal('not_found', 'Open this game first, so that this device has it.');
    const state = this.isGuest ? { info: { ...info, groupId } } : { move: { groupId } };
    await this.announce(id, log.record([{ state }]));
    await this.games.settle();
  }

  /** The game goes at once; the server is told when it can be. */
  async deleteGame(id: string): Promise<void> {
    const log = await this.games.load(id);
    if (this.isGuest) return this.games.forget(log);
    await Promise.all([this.announce(id, log.record([{ state: { deleted: true } }])), this.games.settle()]);
  }

  groupLog(id: string): GroupLog {
    const known = this.groupLogs.get(id);
    if (known) return known;
    const log = new GroupLog(id, this.user.id, this.disk, () => ({
      viewer: this.user,
      circles: isShelfId(id) ? this.circles : [],
    }));
    log.isLoaded = !this.disk.has(`${GROUP_FOLDER}/${id}`);
    this.groupLogs.set(id, log);
    log.changed.subscribe(() => {
      if (!isShelfId(id)) this.groupLogs.get(this.shelfId)?.reread();
      this.groups.invalidate();
      const groupId = isShelfId(id) ? null : id;
      for (const game of this.games.opened.values())
        if (game.info?.groupId === groupId) game.view.invalidate();
    });
    return log;
  }

  /** Stores a group that the server does not have, or a guest's change to one. */
  putGroupInfo(info: GroupInfo): Promise<boolean> {
    return this.announce(info.id, this.groupLog(info.id).record([{ state: { info } }]));
  }

  /** Adds entries to a group or the shelf. Throws a `Refusal`, storing nothing, if any is out of bounds. */
  appendGroup(id: string, drafts: readonly Draft<GroupEntry>[]): Promise<boolean> {
    const log = this.groupLogs.get(id);
    if (!log?.group) throw new Refusal('not_found', 'This group is no longer on this device.');
    const entries = this.stamp(log, groupEntrySchema, drafts, {});
    checkGroupLimits(log.group, entries);
    return this.announce(id, log.record(entries.map((entry) => ({ entry }))));
  }

  /** Sends a refused entry again, or lets it go. */
  resolveRefused(logId: string, entryId: string, choice: 'retry' | 'discard'): void {
    const log = this.groupLogs.get(logId) ?? this.games.log(logId);
    void this.announce(logId, log.record([choice === 'retry' ? { retry: entryId } : { discard: entryId }]));
  }

  /** How many entries, on all logs, the server has yet to confirm. */
  countWaiting(): number {
    const logs = [...this.groupLogs.values(), ...this.games.opened.values()];
    return logs.reduce((count, log) => count + Math.max(log.unsent.size, log.owesServer ? 1 : 0), 0);
  }

  notify(notice: string): void {
    this.setNotices([...new Set([...this.notices.get(), notice])]);
  }

  dismissNotice(notice: string): void {
    this.setNotices(this.notices.get().filter((other) => other !== notice));
  }

  async close(): Promise<void> {
    await this.games.settle();
    await this.disk.close();
  }

  /** Sends even what could not be stored, since the server may then be its only safe place. */
  async announce(logId: string, saved: Promise<boolean>): Promise<boolean> {
    const isSaved = await saved;
    this.written.emit(logId);
    return isSaved;
  }

  private get circles(): Roster[] {
    const groups = [...this.groupLogs.values()].flatMap((log) =>
      isShelfId(log.id) ? [] : (log.group ?? []),
    );
    return groups.map(({ roster }) => roster);
  }

  private setNotices(notices: string[]): void {
    void this.preferences.set(NOTICES, notices);
    this.notices.invalidate();
  }

  private readGroups(): Map<string, GroupView> {
    const views = new Map<string, GroupView>();
    for (const [id, { group, sync }] of this.groupLogs) if (group) views.set(id, { ...sync, group });
    return views;
  }

  private stamp<Entry extends Stamped, Info>(
    log: Log<Entry, Info>,
    schema: z.ZodType<Entry>,
    drafts: readonly object[],
    shared: object,
  ): Logged<Entry>[] {
    if (log.entries.size + drafts.length > LIMITS.logEntries) {
      throw new Refusal(
        'over_limit',
        `A game or group holds at most ${formatNumber(LIMITS.logEntries)} entries.`,
      );
    }
    const { deviceId, platform } = this;
    const first = nextStamp(platform.clock.now(), log.newestStamp);
    return drafts.map((draft, index) => ({
      ...parseOrRefuse(schema, {
        ...draft,
        ...shared,
        id: platform.newId(),
        updatedAt: first + index,
        deviceId,
      }),
      authorId: this.user.id,
    }));
  }
}
