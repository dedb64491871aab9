import { NO_LIVE_GAME, readLiveCode, Refusal } from '@game-night/core';
import { milliseconds } from 'date-fns/milliseconds';
import { prepared } from '../db/prepared';
import type { BroadcastRow } from '../db/schema';
import type { GameRecord } from './games';
import type { Reader, Writer } from './store';
import { newCode } from './tokens';

const AFTER_FINISH_MS = milliseconds({ hours: 24 });
const IDLE_MS = milliseconds({ days: 7 });
/** An expiry is moved only by this much or more, so that most scores leave it alone. */
const RENEWAL_STEP_MS = milliseconds({ minutes: 10 });

function expiryOf({ now }: Reader, game: GameRecord): number {
  return now + (game.finished ? AFTER_FINISH_MS : IDLE_MS);
}

export function noLiveGame(): Refusal {
  return new Refusal('not_found', NO_LIVE_GAME);
}

const selectBroadcast = prepared((db, code: string, now: number) =>
  db.selectFrom('broadcasts').selectAll().where('code', '=', code).where('expiresAt', '>', now),
);

/** Unknown, stopped and expired codes are refused alike. */
export async function requireBroadcast({ db, now }: Reader, typed: string): Promise<BroadcastRow> {
  const [broadcast] = await selectBroadcast(db, readLiveCode(typed)?.code ?? '', now);
  if (!broadcast) throw noLiveGame();
  return broadcast;
}

export async function renewBroadcast(writer: Writer, game: GameRecord): Promise<void> {
  const expiresAt = expiryOf(writer, game);
  if (game.code === null || Math.abs(expiresAt - (game.expiresAt ?? 0)) < RENEWAL_STEP_MS) return;
  await writer.db.updateTable('broadcasts').set({ expiresAt }).where('gameId', '=', game.id).execute();
  writer.notify({ type: 'codeChanged', code: game.code });
}

/** Ends a game's broadcast, and clears away an expired one. */
export async function endBroadcast(writer: Writer, gameId: string): Promise<void> {
  const ended = await writer.db
    .deleteFrom('broadcasts')
    .where('gameId', '=', gameId)
    .returning('code')
    .executeTakeFirst();
  if (!ended) return;
  writer.notify({ type: 'codeEnded', code: ended.code });
  writer.notify({ type: 'logChanged', logId: gameId });
}

/** Ends the broadcasts of a home's games whose starters can no longer read them. */
export async function endOrphanedBroadcasts(writer: Writer, homeId: string): Promise<void> {
  const { db } = writer;
  const orphans = await db
    .selectFrom('broadcasts')
    .innerJoin('games', 'games.id', 'broadcasts.gameId')
    .select('gameId')
    .where('homeId', '=', homeId)
    .where('startedBy', 'not in', db.selectFrom('members').select('userId').where('groupId', '=', homeId))
    .execute();
  for (const { gameId } of orphans) await endBroadcast(writer, gameId);
}

async function carry(writer: Writer, next: BroadcastRow): Promise<boolean> {
  const own = writer.db
    .deleteFrom('broadcasts')
    .where('code', '=', next.code)
    .where('startedBy', '=', next.startedBy)
    .where('expiresAt', '>', writer.now);
  const previous = await own.returning('gameId').executeTakeFirst();
  if (!previous) return false;
  await writer.db.insertInto('broadcasts').values(next).execute();
  writer.notify({ type: 'codeChanged', code: next.code });
  writer.notify({ type: 'logChanged', logId: previous.gameId });
  return true;
}

/** Gives a locked game a code: the carried one if it is the user's own and unexpired, or else a new one. */
export async function beginBroadcast(
  writer: Writer,
  game: GameRecord,
  startedBy: string,
  carryCode = '',
): Promise<string> {
  await endBroadcast(writer, game.id);
  writer.notify({ type: 'logChanged', logId: game.id });
  const broadcast = { gameId: game.id, startedBy, expiresAt: expiryOf(writer, game) };
  const carried = readLiveCode(carryCode)?.code;
  if (carried && (await carry(writer, { ...broadcast, code: carried }))) return carried;
  for (;;) {
    const inserted = await writer.db
      .insertInto('broadcasts')
      .values({ ...broadcast, code: newCode(writer.random) })
      .onConflict((conflict) => conflict.column('code').doNothing())
      .returning('code')
      .executeTakeFirst();
    if (inserted) return inserted.code;
  }
}
