import { inArrivalOrder } from '../game/terms';
import type { Game, LoggedGameEntry } from '../game/types';
import type { LoggedGroupEntry } from '../group/replay';
import { seatOf } from '../group/seats';
import { GUEST_ID, GUEST_NAME } from '../model/account';
import { SETUP_STEP } from '../model/gameEntries';
import { isShelfId } from '../model/group';
import { type Logged, nextStamp, type Stamped } from '../model/log';
import { Refusal } from '../model/refusal';
import type { GameLog } from './gameLog';
import type { GroupLog } from './groupLog';
import type { Library } from './library';
import type { Log } from './log';
import { keepAcquaintances } from './players';
import { LOST_CURSOR } from './summaryIndex';

/** Adds what a log lacks as this user's unsent work, so repeating it after a crash adds nothing twice. */
async function copyInto<Entry extends Stamped, Info>(
  library: Library,
  target: Log<Entry, Info>,
  info: Info,
  entries: readonly Logged<Entry>[],
): Promise<void> {
  const records = entries
    .filter((entry) => !target.entries.has(entry.id))
    .map((entry) => ({
      entry: { ...entry, authorId: library.user.id, seq: undefined, receivedAt: undefined },
    }));
  const changes = target.state.info ? records : [{ state: { info } }, ...records];
  const saved = target.record(changes);
  if (!(await (changes.length > 0 ? library.announce(target.id, saved) : saved))) {
    throw new Refusal('unavailable', 'This device’s storage is full. Free some space and try again.');
  }
}

/** The same on each of a user's devices, so that their copies become one game. */
export function personalCopyId(gameId: string, userId: string): string {
  return `${gameId.slice(-40)}-${userId.slice(-16)}`;
}

/** A claim is always its author's, so another's cannot come into a copy. Who it said sat there can. */
function seatsClaimedByOthers({ user, deviceId }: Library, log: GameLog, game: Game): LoggedGameEntry[] {
  const updatedAt = nextStamp(0, log.newestStamp);
  const stamp = { updatedAt, deviceId, authorId: user.id, term: game.keeper.term, step: SETUP_STEP };
  return game.columns
    .filter(({ claimedBy }) => claimedBy !== null && claimedBy !== user.id)
    .map(({ id: columnId, label, name, players }) => {
      const seat = players.length > 0 ? seatOf(players) : { label: label || name };
      return { ...stamp, ...seat, id: `seat-${columnId}`.slice(0, 64), kind: 'column', columnId };
    });
}

/**
 * Replaces a game that the user can no longer reach with a copy of their own, unsent entries included. It has
 * the same terms and reviews in the same order of arrival, so that it replays to the same board.
 */
async function keepPersonalCopy(library: Library, log: GameLog): Promise<string | undefined> {
  const { deviceId } = library;
  const userId = library.user.id;
  const copy = await library.games.load(personalCopyId(log.id, userId));
  const { game } = log.view.get();
  if (!game) return undefined;
  copy.gone = undefined;
  const info = {
    ...game.info,
    id: copy.id,
    groupId: null,
    createdBy: userId,
    deviceId,
    broadcastCode: null,
  };
  const seats = seatsClaimedByOthers(library, log, game);
  const held = (): LoggedGameEntry[] =>
    inArrivalOrder([...log.entries.values(), ...log.sync.refused.map(({ entry }) => entry)])
      .filter(({ kind, authorId }) => kind !== 'claim' || authorId === userId)
      .map((entry) => (entry.kind === 'takeover' ? { ...entry, deviceId } : entry));
  // The user may go on scoring while the copy is being stored.
  do await copyInto(library, copy, info, [...held(), ...seats]);
  while (held().some((entry) => !copy.entries.has(entry.id)));
  return copy.id;
}

/** Removes a game from the device. Says whether a personal copy was kept, as it is of their own work. */
export async function releaseGame(library: Library, log: GameLog, keepsOwnWork: boolean): Promise<boolean> {
  const copyId = keepsOwnWork && log.isOwnWork ? await keepPersonalCopy(library, log) : undefined;
  await library.games.forget(log, copyId);
  return copyId !== undefined;
}

/** The logs on this device that are in a group, or on their way into or out of it. */
export function gamesHeldIn({ games }: Library, groupId: string): string[] {
  const leaving = [...games.opened.values()].filter((log) => log.state.info?.groupId === groupId);
  const ids = new Set([...games.idsIn(groupId), ...leaving.map((log) => log.id)]);
  return [...ids].filter((id) => games.isHeld(id) || games.opened.has(id));
}

/** Removes a group and its games from the device. Returns how many were kept as personal copies. */
export async function releaseGroup(library: Library, group: GroupLog): Promise<number> {
  const { games } = library;
  // If this is cut short and the membership comes back, the games that were dropped must be read again.
  games.index.cursors.set(group.id, LOST_CURSOR);
  let kept = 0;
  for (const id of gamesHeldIn(library, group.id)) {
    const log = await games.load(id);
    const hadNotArrived = log.state.info && log.state.info.groupId !== group.id;
    if (hadNotArrived) await library.announce(id, log.record([{ state: { move: null } }]));
    else if (await releaseGame(library, log, !library.isGuest)) kept += 1;
  }
  keepAcquaintances(library, group.id);
  games.index.forgetGroup(group.id, games.isHeld);
  games.index.cursors.delete(group.id);
  await games.settle();
  await group.erase();
  return kept;
}

export function hasOwnData(library: Library): boolean {
  const hasGroupData = [...library.groupLogs.values()].some((log) => log.entries.size > 0);
  return hasGroupData || library.games.index.rows.size > 0;
}

/**
 * Moves the guest's groups and games to an account, whose user the guest's "me" becomes. Each is removed
 * only after its copy is stored, so running this again finishes a move that was cut short.
 */
export async function adoptGuestData(guest: Library, account: Library): Promise<void> {
  const { id: userId, displayName, color } = account.user;
  const isGuestsName = (name: string | undefined): boolean =>
    name === guest.user.displayName || name === GUEST_NAME;

  for (const { id, state, entries } of guest.groupLogs.values()) {
    if (!state.info) continue;
    const members = state.info.members.map((member) => ({ ...member, displayName, color, userId }));
    const isOwnPlayer = (playerId: string): boolean => members.some((member) => member.playerId === playerId);
    const renamed = [...entries.values()].map((entry): LoggedGroupEntry => {
      const isOwnName = entry.kind === 'player' && isOwnPlayer(entry.playerId) && isGuestsName(entry.name);
      return isOwnName ? { ...entry, name: displayName } : entry;
    });
    const target = account.groupLog(isShelfId(id) ? account.shelfId : id);
    await copyInto(account, target, { ...state.info, ownerId: userId, members }, renamed);
  }

  for (const id of guest.games.storedIds) {
    const log = await guest.games.load(id);
    if (!log.info) continue;
    const roster = guest.rosterOf(log.info.groupId);
    const renamed = [...log.entries.values()].map((entry): LoggedGameEntry => {
      if (entry.kind === 'claim') return { ...entry, label: displayName, color };
      if (entry.kind !== 'column' || !isGuestsName(entry.label)) return entry;
      const isOwnSeat = roster?.named(entry.label ?? '')?.linkedUserId === GUEST_ID;
      return isOwnSeat ? { ...entry, label: displayName } : entry;
    });
    await copyInto(account, await account.games.load(id), { ...log.info, createdBy: userId }, renamed);
    await guest.games.forget(log);
  }
  await account.games.settle();
  for (const log of guest.groupLogs.values()) await log.erase();
}
