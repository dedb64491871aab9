import { ownColumnId, Refusal } from '@game-night/core';
import { beginBroadcast, endBroadcast, requireBroadcast } from '../store/broadcasts';
import { claimFor } from '../store/claims';
import { recordCodeClaim } from '../store/codeClaims';
import { type GameRecord, gameWithRoster, lockGame, replayOfGame, requireGame } from '../store/games';
import { isMember } from '../store/groups';
import { readLiveBoard } from '../store/liveBoard';
import { lockLog } from '../store/logs';
import type { Writer } from '../store/store';
import type { Handlers } from './types';

async function lockForBroadcast(writer: Writer, gameId: string, userId: string): Promise<GameRecord> {
  const game = await lockGame(writer, gameId, userId);
  if (game.createdBy === userId || (await replayOfGame(writer, game)).keeper.userId === userId) return game;
  throw new Refusal('forbidden', "Only the scorekeeper or the game's creator can start or stop a broadcast.");
}

export const broadcastHandlers = {
  startBroadcast: ({ store, user, params, body }) =>
    store.write(async (writer) => {
      const game = await lockForBroadcast(writer, params.id, user.id);
      return { code: game.code ?? (await beginBroadcast(writer, game, user.id, body?.carryCode)) };
    }),

  stopBroadcast: ({ store, user, params }) =>
    store.write(async (writer) => {
      const { id, code } = await lockForBroadcast(writer, params.id, user.id);
      await endBroadcast(writer, id);
      return { code };
    }),

  getLive: ({ store, limits, address, params }) =>
    limits.codes.guess(address, 'not_found', () =>
      store.read(async (reader) => ({ board: await readLiveBoard(reader, params.code) })),
    ),

  getOwnColumn: ({ store, limits, address, user, params }) =>
    limits.codes.guess(address, 'not_found', () =>
      store.read(async (reader) => {
        const { gameId } = await requireBroadcast(reader, params.code);
        const game = await requireGame(reader, gameId);
        const { columns } = await gameWithRoster(reader, game);
        const isInGroup = await isMember(reader, game.homeId, user.id);
        const claimed = columns.some(({ claimedBy }) => claimedBy === user.id);
        const ownId = claimed || isInGroup ? ownColumnId(columns, user.id) : undefined;
        return { columnId: ownId ?? null, claimed };
      }),
    ),

  async claimByCode({ store, limits, address, user, params, body }) {
    const { gameId } = await limits.codes.guess(address, 'not_found', () =>
      store.read((reader) => requireBroadcast(reader, params.code)),
    );
    await store.write(async (writer) => {
      await lockLog(writer, gameId);
      if ((await requireBroadcast(writer, params.code)).gameId !== gameId) {
        throw new Refusal('conflict', 'The broadcast has moved on to another game.');
      }
      const game = await requireGame(writer, gameId);
      const isOutsider = !(await isMember(writer, game.homeId, user.id));
      if (isOutsider && body.columnId !== null) await recordCodeClaim(writer, gameId, user.id);
      await claimFor(writer, game, user, body.columnId);
    });
    return {};
  },
} satisfies Partial<Handlers>;
