import { type GameSummary, publicSummary, shelfIdOf, summarize } from '@game-night/core';
import type { CodeClaimRow } from '../db/schema';
import { postSummaryIfChanged } from './feed';
import { type GameRecord, replayOfGame, requireGame } from './games';
import { isMember } from './groups';
import { lockLog } from './logs';
import type { Reader, Writer } from './store';
import { newId } from './tokens';

// Someone who claims a column by live code keeps the public result on their shelf, and gains no other right.

export function findCodeClaim({ db }: Reader, publicId: string): Promise<CodeClaimRow | undefined> {
  return db.selectFrom('codeClaims').selectAll().where('publicId', '=', publicId).executeTakeFirst();
}

export async function recordCodeClaim(writer: Writer, gameId: string, userId: string): Promise<void> {
  await writer.db
    .insertInto('codeClaims')
    .values({ gameId, userId, publicId: newId(writer.random), dismissed: 0 })
    .onConflict((conflict) => conflict.columns(['gameId', 'userId']).doNothing())
    .execute();
}

export async function dismissCodeClaim(writer: Writer, claim: CodeClaimRow): Promise<void> {
  const { gameId, userId, publicId } = claim;
  await lockLog(writer, gameId);
  await writer.db.updateTable('codeClaims').set({ dismissed: 1 }).where('publicId', '=', publicId).execute();
  await postSummaryIfChanged(writer, shelfIdOf(userId), publicId, null);
}

/** Gives or takes back each claimer's copy. Those who can read the game itself would count it twice. */
export async function postToClaimers(
  writer: Writer,
  game: Pick<GameRecord, 'id' | 'homeId'>,
  summary: GameSummary | null,
): Promise<void> {
  const claims = await writer.db
    .selectFrom('codeClaims')
    .select(['userId', 'publicId'])
    .where('gameId', '=', game.id)
    .where('dismissed', '=', 0)
    .orderBy('userId')
    .execute();
  for (const { userId, publicId } of claims) {
    const isOwed =
      summary?.status === 'finished' &&
      summary.placings.some(({ claimedBy }) => claimedBy === userId) &&
      !(await isMember(writer, game.homeId, userId));
    const copy = isOwed ? publicSummary(summary, publicId, userId) : null;
    await postSummaryIfChanged(writer, shelfIdOf(userId), publicId, copy);
  }
}

/** For after a user has joined or left a group. */
export async function reviewCodeClaims(writer: Writer, groupId: string, userId: string): Promise<void> {
  const claimed = await writer.db
    .selectFrom('codeClaims')
    .innerJoin('games', 'games.id', 'codeClaims.gameId')
    .select('gameId')
    .where('userId', '=', userId)
    .where('homeId', '=', groupId)
    .execute();
  for (const { gameId } of claimed) {
    await lockLog(writer, gameId);
    const game = await requireGame(writer, gameId);
    await postToClaimers(writer, game, summarize((await replayOfGame(writer, game)).game()));
  }
}
