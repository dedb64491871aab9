import { ALREADY_CLAIMED, type Column, LIMITS, Refusal, type User } from '@game-night/core';
import { type GameRecord, replayOfGame, requireGame } from './games';
import { appendToGame } from './gameWrites';
import { lockLog, serverStamp } from './logs';
import type { Writer } from './store';

function claimedColumnId(columns: readonly Column[], userId: string): string | null {
  return columns.find(({ claimedBy }) => claimedBy === userId)?.id ?? null;
}

/** Takes a game whose log the transaction has locked. */
export async function claimFor(
  writer: Writer,
  game: GameRecord,
  user: User,
  columnId: string | null,
): Promise<void> {
  const { columns } = (await replayOfGame(writer, game)).game();
  if (claimedColumnId(columns, user.id) === columnId) return;
  if (columnId !== null) {
    const wanted = columns.find(({ id }) => id === columnId);
    if (!wanted) throw new Refusal('conflict', 'That column is not in this game.');
    if (wanted.claimedBy !== null) throw new Refusal('conflict', ALREADY_CLAIMED);
  }
  await writeClaim(writer, game, user, columnId);
}

function writeClaim(writer: Writer, game: GameRecord, user: User, columnId: string | null): Promise<void> {
  return appendToGame(writer, game, user.id, [
    { ...serverStamp(writer, game), kind: 'claim', columnId, label: user.displayName, color: user.color },
  ]);
}

/** No roster knows someone who claimed by live code, so their claims carry each new name and colour. */
export async function restateCodeClaims(writer: Writer, user: User): Promise<void> {
  const claimed = writer.db.selectFrom('codeClaims').select('gameId').where('userId', '=', user.id);
  for (const { gameId } of await claimed.orderBy('gameId').execute()) {
    await lockLog(writer, gameId);
    const game = await requireGame(writer, gameId);
    const { columns } = (await replayOfGame(writer, game)).game();
    const held = claimedColumnId(columns, user.id);
    if (held !== null && game.head < LIMITS.logEntries) await writeClaim(writer, game, user, held);
  }
}
