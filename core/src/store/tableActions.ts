import type { Game } from '../game/types';
import { findGameTypeNamed } from '../group/gameTypes';
import { nameSchema, type WinDirection } from '../model/fields';
import { type GameEntry, type Seat, seatSchema, SETUP_STEP } from '../model/gameEntries';
import { type GameType, QUICK_GAME } from '../model/gameType';
import { LIMITS } from '../model/limits';
import type { Draft } from '../model/log';
import { gameKey } from '../model/names';
import { parseOrRefuse, Refusal } from '../model/refusal';
import { isScorecard } from '../scorecard/cells';
import { isFlaggedIn, rememberFlagging } from './flagging';
import type { Library } from './library';
import { enrolPlayers } from './players';

export interface GameSetup {
  /** Null for a quick game. */
  gameType: GameType | null;
  groupId: string | null;
  seats: readonly Seat[];
  season?: string | null;
  winDirection?: WinDirection;
}

export const QUICK_SETUP: GameSetup = { gameType: null, groupId: null, seats: [{}, {}, {}, {}] };

/** Column ids are public and need only differ within a game. */
export function newColumnId(library: Library): string {
  return library.platform.newId().slice(0, 6);
}

/** Returns the new game's id. */
export function startGame(library: Library, setup: GameSetup): string {
  const { gameType, groupId, season = null, winDirection } = setup;
  if (setup.seats.length > LIMITS.columns) {
    throw new Refusal('over_limit', `A game has at most ${LIMITS.columns} columns.`);
  }
  const drafts = setup.seats.map((seat): Draft<GameEntry> => {
    return { ...parseOrRefuse(seatSchema, seat), kind: 'column', columnId: newColumnId(library) };
  });
  if (winDirection && winDirection !== (gameType ?? QUICK_GAME).winDirection) {
    drafts.push({ kind: 'direction', winDirection });
  }
  if (gameType && !isFlaggedIn(library, gameType.name)) drafts.push({ kind: 'flagging', on: false });
  if (gameType && groupId) shareGameType(library, groupId, gameType);
  const id = library.createGame({ gameType, groupId, season });
  void library.appendGame(id, drafts, SETUP_STEP);
  void library.games.settle();
  return id;
}

/** Lists a type in a group, or on the shelf for null, unless one of that name is there or built in. */
export function shareGameType(library: Library, groupId: string | null, gameType: GameType): GameType {
  const home = library.groups.get().get(groupId ?? library.shelfId)?.group;
  if (!home) return gameType;
  const listed = findGameTypeNamed([home], gameType.name);
  if (listed) return listed;
  // Its own id, or it would overwrite an earlier copy that has since been renamed.
  const copy = { ...gameType, id: library.platform.newId() };
  void library.appendGroup(home.id, [{ kind: 'gameType', gameType: copy }]);
  return copy;
}

/** A name turns a quick game into a listed type, or counts it as the type that has that name. */
export function finishGame(
  library: Library,
  game: Game,
  { name, tieBreak }: { name?: string; tieBreak?: string[] },
): Promise<boolean> {
  let listedName: string | undefined;
  if (!game.info.gameType && name?.trim() && gameKey(name) !== gameKey(QUICK_GAME.name)) {
    const { winDirection } = game;
    const typed = parseOrRefuse(nameSchema, name);
    const type = { ...QUICK_GAME, name: typed, winDirection, builtIn: false };
    listedName = shareGameType(library, game.info.groupId, type).name;
    if (isScorecard(game) && !game.detail.flagging) rememberFlagging(library, listedName, false);
  }
  const finish = {
    kind: 'finish',
    name: listedName ?? (name === undefined ? undefined : ''),
    tieBreak,
  } as const;
  const saved = library.appendGame(game.id, [finish], SETUP_STEP);
  enrolPlayers(library, game);
  void library.games.settle();
  return saved;
}

export function reopenGame(library: Library, gameId: string): Promise<boolean> {
  const saved = library.appendGame(gameId, [{ kind: 'reopen' }]);
  void library.games.settle();
  return saved;
}

/** Returns its id. Its creator is its owner and its first player. */
export function createGroup(
  library: Library,
  typedName: string,
  playerName = library.user.displayName,
): string {
  const { id: userId, displayName, color } = library.user;
  const [name, ownName] = [parseOrRefuse(nameSchema, typedName), parseOrRefuse(nameSchema, playerName)];
  const [id, playerId] = [library.platform.newId(), library.platform.newId()];
  const createdAt = Math.min(library.platform.clock.now(), LIMITS.stamp);
  const members = [{ displayName, color, userId, playerId }];
  void library.putGroupInfo({ id, name, ownerId: userId, members, inviteToken: null, createdAt });
  void library.appendGroup(id, [{ kind: 'player', playerId, name: ownName, color }]);
  return id;
}
