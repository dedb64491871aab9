import {
  type Game,
  type GameInfo,
  GameReplay,
  type Group,
  isShelfId,
  type LoggedGameEntry,
  mayTakeOver,
} from '@game-night/core';
import { prepared } from '../db/prepared';
import type { GameRow, LogRow } from '../db/schema';
import { noAccess, replayOfHome, requireGroup } from './groups';
import { absenceOf, lockLog } from './logs';
import type { Reader, Writer } from './store';

export interface GameRecord extends GameRow, LogRow {
  /** Its unexpired live code. */
  code: string | null;
  expiresAt: number | null;
}

const selectGame = prepared((db, id: string, now: number, userId: string | null) =>
  db
    .selectFrom('games')
    .innerJoin('logs', 'logs.id', 'games.id')
    .leftJoin('broadcasts', (join) => join.onRef('gameId', '=', 'games.id').on('expiresAt', '>', now))
    .leftJoin('members', (join) => join.onRef('groupId', '=', 'homeId').on('userId', '=', userId))
    .selectAll(['games', 'logs'])
    .select(['code', 'expiresAt', 'userId as memberId'])
    .where('games.id', '=', id),
);

/** With a null user, anyone may read it. */
async function findGameFor(reader: Reader, id: string, userId: string | null): Promise<GameRecord> {
  const [game] = await selectGame(reader.db, id, reader.now, userId);
  if (!game) throw await absenceOf(reader, 'game', id);
  if (game.memberId !== userId) throw noAccess('game');
  return game;
}

export function requireGame(reader: Reader, id: string): Promise<GameRecord> {
  return findGameFor(reader, id, null);
}

export function readableGame(reader: Reader, id: string, userId: string): Promise<GameRecord> {
  return findGameFor(reader, id, userId);
}

export async function lockGame(writer: Writer, id: string, userId: string): Promise<GameRecord> {
  await lockLog(writer, id);
  return readableGame(writer, id, userId);
}

export function gameInfoOf(game: GameRecord): GameInfo {
  const { id, homeId, season, playedAt, createdBy, deviceId, code } = game;
  const gameType = JSON.parse(game.gameType) as GameInfo['gameType'];
  const groupId = isShelfId(homeId) ? null : homeId;
  return { id, gameType, groupId, season, playedAt, createdBy, deviceId, broadcastCode: code };
}

const replays = new WeakMap<object, { replay: GameReplay; added: number }>();

/** Shared with other requests, so read what you need from it before the next query. */
export async function replayOfGame(reader: Reader, game: GameRecord): Promise<GameReplay> {
  const entries = (await reader.logs.entriesOf(game)) as readonly LoggedGameEntry[];
  const info = gameInfoOf(game);
  const { replay, added } = replays.get(entries) ?? { replay: new GameReplay(info), added: 0 };
  replay.info = info;
  for (const entry of entries.slice(added)) replay.add(entry);
  replays.set(entries, { replay, added: entries.length });
  return replay;
}

export async function homeOf(reader: Reader, { homeId }: GameRecord): Promise<Group> {
  return replayOfHome(reader, await requireGroup(reader, homeId));
}

/** The game with its players as its home's roster knows them today. */
export async function gameWithRoster(reader: Reader, game: GameRecord): Promise<Game> {
  const { roster } = await homeOf(reader, game);
  return (await replayOfGame(reader, game)).game(roster);
}

export async function mayKeep(reader: Reader, game: GameRecord, userId: string): Promise<boolean> {
  const { ownerId } = await requireGroup(reader, game.homeId);
  return mayTakeOver(await gameWithRoster(reader, game), userId, ownerId);
}
