import {
  checkClaim,
  checkColumnLimit,
  type GameEntry,
  type GameReplay,
  isMove,
  Refusal,
  summarize,
} from '@game-night/core';
import { endBroadcast, endOrphanedBroadcasts, renewBroadcast } from './broadcasts';
import { postToClaimers } from './codeClaims';
import { postSummary } from './feed';
import { type GameRecord, homeOf, mayKeep, replayOfGame } from './games';
import { deleteLogs, insertEntries, withoutRepeats } from './logs';
import type { Writer } from './store';

// Each function here takes a game whose log the transaction has locked.

export const MAY_NOT_TAKE_OVER =
  "Only the game's creator, the group's owner or someone seated in the game can take over scoring.";

/** Posts the game's summary to all who keep one. */
export async function announceGame(writer: Writer, game: GameRecord): Promise<void> {
  const summary = summarize((await replayOfGame(writer, game)).game());
  const finished = summary.status === 'finished' ? 1 : 0;
  if (finished !== game.finished) {
    game.finished = finished;
    await writer.db.updateTable('games').set({ finished }).where('id', '=', game.id).execute();
  }
  await postSummary(writer, game.homeId, game.id, summary);
  await postToClaimers(writer, game, summary);
}

async function checkEntries(
  writer: Writer,
  game: GameRecord,
  replay: GameReplay,
  authorId: string,
  entries: readonly GameEntry[],
): Promise<void> {
  const home = entries.some(({ kind }) => kind === 'claim') ? await homeOf(writer, game) : undefined;
  const seated = home && replay.game(home.roster);
  const begun = new Set<number>();
  for (const entry of entries) {
    const { id, kind, term = 0 } = entry;
    if (kind === 'claim') {
      // A batch that takes the game over speaks for its keeper from there on.
      if (seated && entry.columnId && begun.size === 0)
        checkClaim(seated, home, authorId, entry.columnId, id);
      continue;
    }
    const keeperId = begun.has(term) ? authorId : replay.keeperOfTerm(term);
    if (kind === 'takeover') {
      if (keeperId !== undefined) throw new Refusal('conflict', 'That term has already begun.', id);
      begun.add(term);
    } else if (keeperId !== authorId) {
      throw new Refusal('not_keeper', 'Someone else keeps this score. Take over scoring first.', id);
    }
  }
  checkColumnLimit(() => replay.game(), entries);
}

/** Stores the entries that the game lacks. `isLive` says that a lone entry was tapped just now. */
export async function appendToGame(
  writer: Writer,
  game: GameRecord,
  authorId: string,
  given: readonly GameEntry[],
  isLive = false,
): Promise<void> {
  const entries = await withoutRepeats(writer, game, authorId, given);
  if (entries.length === 0) return;
  const store = async (part: readonly GameEntry[]): Promise<void> => {
    const replay = await replayOfGame(writer, game);
    await checkEntries(writer, game, replay, authorId, part);
    const completed = part.map((entry) => replay.completed(entry));
    await insertEntries(writer, game, authorId, completed, isLive && given.length === 1);
  };

  // What comes before a take-over goes in first, since it may be the claim that seats its author.
  const takeover = entries.find(({ kind }) => kind === 'takeover');
  const cut = takeover ? entries.indexOf(takeover) : entries.length;
  await store(entries.slice(0, cut));
  if (takeover) {
    if (!(await mayKeep(writer, game, authorId)))
      throw new Refusal('not_keeper', MAY_NOT_TAKE_OVER, takeover.id);
    await store(entries.slice(cut));
  }

  const wasFinished = game.finished;
  if (wasFinished || !entries.every(isMove)) await announceGame(writer, game);
  if (!wasFinished || !game.finished) await renewBroadcast(writer, game);
}

export async function rehomeGame(writer: Writer, game: GameRecord, homeId: string): Promise<void> {
  if (homeId === game.homeId) return;
  await writer.db.updateTable('games').set({ homeId }).where('id', '=', game.id).execute();
  writer.notify({ type: 'readersChanged', logId: game.id });
  writer.notify({ type: 'logChanged', logId: game.id });
  writer.notify({ type: 'rosterChanged', groupId: game.homeId });
  await postSummary(writer, game.homeId, game.id, null);
  await announceGame(writer, { ...game, homeId });
  await endOrphanedBroadcasts(writer, homeId);
}

/** Erases games of one home, but leaves its feed to the caller. */
export async function eraseGames(writer: Writer, homeId: string, ids: string[]): Promise<void> {
  const { db } = writer;
  const gamesIn = (table: 'broadcasts' | 'codeClaims'): Promise<{ gameId: string }[]> =>
    db.selectFrom(table).select('gameId').distinct().where('gameId', 'in', ids).execute();
  await deleteLogs(writer, ids);
  for (const { gameId } of await gamesIn('broadcasts')) await endBroadcast(writer, gameId);
  for (const { gameId } of await gamesIn('codeClaims')) {
    await postToClaimers(writer, { id: gameId, homeId }, null);
  }
  await db.deleteFrom('codeClaims').where('gameId', 'in', ids).execute();
  await db.deleteFrom('games').where('id', 'in', ids).execute();
}

export async function eraseGame(writer: Writer, { id, homeId }: GameRecord): Promise<void> {
  await postSummary(writer, homeId, id, null);
  await eraseGames(writer, homeId, [id]);
}
