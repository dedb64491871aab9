import {
  builtInType,
  type GameEntry,
  type GameType,
  LIMITS,
  publicBoard,
  QUICK_GAME,
  Refusal,
  shelfIdOf,
  type Stored,
} from '@game-night/core';
import { claimFor } from '../store/claims';
import { dismissCodeClaim, findCodeClaim } from '../store/codeClaims';
import {
  gameInfoOf,
  gameWithRoster,
  lockGame,
  mayKeep,
  readableGame,
  replayOfGame,
  requireGame,
} from '../store/games';
import { announceGame, appendToGame, eraseGame, MAY_NOT_TAKE_OVER, rehomeGame } from '../store/gameWrites';
import { isMember, lockGroup, requireGroup } from '../store/groups';
import { idTaken, insertLog, isCreated, lockLog, readLog, serverStamp } from '../store/logs';
import type { Handlers } from './types';

/** An entry that comes by REST counts as a live tap if its stamp is this close to the server's clock. */
const LIVE_WITHIN_MS = 5_000;

function typeFrom(given: string | GameType | null | undefined): GameType | null {
  if (typeof given !== 'string') return given ?? null;
  if (given === QUICK_GAME.id) return null;
  const type = builtInType(given);
  if (!type) throw new Refusal('invalid', `There is no built-in game "${given}".`);
  return type;
}

export const gameHandlers = {
  createGame: ({ store, user, body }) =>
    store.write(async (writer) => {
      const { id, season = null, playedAt = writer.now, deviceId = null } = body;
      if (await isCreated(writer, 'game', id)) {
        if ((await requireGame(writer, id)).createdBy !== user.id) throw idTaken();
        return { game: gameInfoOf(await readableGame(writer, id, user.id)) };
      }
      if (await findCodeClaim(writer, id)) throw idTaken();
      const gameType = JSON.stringify(typeFrom(body.gameType));
      const home = await lockGroup(writer, body.groupId ?? shelfIdOf(user.id), user.id);
      await insertLog(writer, 'game', id);
      await writer.db
        .insertInto('games')
        .values({
          id,
          homeId: home.id,
          createdBy: user.id,
          gameType,
          season,
          playedAt,
          deviceId,
          finished: 0,
        })
        .execute();
      const game = await requireGame(writer, id);
      await announceGame(writer, game);
      return { game: gameInfoOf(game) };
    }),

  getGame: ({ store, user, params }) =>
    store.read(async (reader) => {
      const game = await readableGame(reader, params.id, user.id);
      return { board: publicBoard(await gameWithRoster(reader, game)) };
    }),

  async deleteGame({ store, user, params }) {
    await store.erase(async (writer) => {
      const claim = await findCodeClaim(writer, params.id);
      if (claim?.userId === user.id) return dismissCodeClaim(writer, claim);
      const game = await lockGame(writer, params.id, user.id);
      if (game.createdBy !== user.id)
        throw new Refusal('forbidden', "Only the game's creator can delete it.");
      await eraseGame(writer, game);
    });
    return {};
  },

  async moveGame({ store, user, params, body: { groupId } }) {
    await store.write(async (writer) => {
      const game = await lockGame(writer, params.id, user.id);
      const shelfId = shelfIdOf(game.createdBy);
      if (game.createdBy === user.id) {
        return rehomeGame(writer, game, (await lockGroup(writer, groupId ?? shelfId, user.id)).id);
      }
      if (groupId !== null || (await requireGroup(writer, game.homeId)).ownerId !== user.id) {
        throw new Refusal('forbidden', "Only a game's creator can move it. The group's owner can remove it.");
      }
      await lockLog(writer, shelfId);
      if (await isMember(writer, game.homeId, game.createdBy)) await rehomeGame(writer, game, shelfId);
      else await eraseGame(writer, game);
    });
    return {};
  },

  appendGameEntries: ({ store, user, params, body: { entries } }) =>
    store.write(async (writer) => {
      const game = await lockGame(writer, params.id, user.id);
      const isLive = entries.every(({ updatedAt }) => Math.abs(updatedAt - writer.now) <= LIVE_WITHIN_MS);
      await appendToGame(writer, game, user.id, entries, isLive);
      return { head: game.head };
    }),

  readGameEntries: ({ store, user, params, query }) =>
    store.read(async (reader) => {
      const game = await readableGame(reader, params.id, user.id);
      return { ...(await readLog<Stored<GameEntry>>(reader, game, query)), info: gameInfoOf(game) };
    }),

  takeOver: ({ store, user, params, body: { deviceId } }) =>
    store.write(async (writer) => {
      const game = await lockGame(writer, params.id, user.id);
      if (!(await mayKeep(writer, game, user.id))) throw new Refusal('forbidden', MAY_NOT_TAKE_OVER);
      // From the clock, so that a restored server does not hand out a term that a device already holds.
      const term = Math.max((await replayOfGame(writer, game)).keeper.term + 1, writer.now);
      if (term > LIMITS.stamp) throw new Refusal('over_limit', 'This game cannot be taken over again.');
      await appendToGame(writer, game, user.id, [
        { ...serverStamp(writer, game), kind: 'takeover', term, deviceId, label: user.displayName },
      ]);
      return { term };
    }),

  claimColumn: ({ store, user, params, body }) =>
    store.write(async (writer) => {
      await claimFor(writer, await lockGame(writer, params.id, user.id), user, body.columnId);
      return {};
    }),
} satisfies Partial<Handlers>;
