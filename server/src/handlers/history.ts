import {
  finishedResults,
  isShelfId,
  ownResults,
  playerStats,
  playerStatSchema,
  Refusal,
  type Roster,
} from '@game-night/core';
import { listSummaries, type Position, readFeed } from '../store/feed';
import { type GroupRecord, groupsOf, readableGroup, replayOfHome } from '../store/groups';
import type { Reader } from '../store/store';
import { signedOut } from '../store/accounts';
import type { Handlers } from './types';

const GAMES_PER_PAGE = 100;

/** One group, or without its id all of the user's. */
async function groupsInScope(reader: Reader, userId: string, groupId?: string): Promise<GroupRecord[]> {
  const groups = groupId ? [await readableGroup(reader, groupId, userId)] : await groupsOf(reader, userId);
  // Even the shelf is gone, so the account was deleted just now.
  if (groups.length === 0) throw signedOut();
  return groups;
}

function readPosition(next: string): Position {
  const [, playedAt, id] = /^(\d{1,15})\.([\w-]+)$/.exec(next) ?? [];
  if (!id) throw new Refusal('invalid', '"before" takes the "next" of an earlier page.');
  return { playedAt: Number(playedAt), id };
}

export const historyHandlers = {
  listGames: ({ store, user, query: { groupId, before, limit = GAMES_PER_PAGE } }) =>
    store.read(async (reader) => {
      const groupIds = (await groupsInScope(reader, user.id, groupId)).map(({ id }) => id);
      const page = { before: before ? readPosition(before) : undefined, limit: limit + 1 };
      const found = await listSummaries(reader, groupIds, page);
      const games = found.slice(0, limit);
      const last = found.length > limit ? games.at(-1) : undefined;
      return { games, next: last ? `${last.playedAt}.${last.id}` : null };
    }),

  readGameChanges: ({ store, user, params, query }) =>
    store.read(async (reader) => readFeed(reader, await readableGroup(reader, params.id, user.id), query)),

  getStats: ({ store, user, query: { groupId } }) =>
    store.read(async (reader) => {
      const groups = await groupsInScope(reader, user.id, groupId);
      const rosters = new Map<string | null, Roster>();
      for (const group of groups) {
        rosters.set(isShelfId(group.id) ? null : group.id, (await replayOfHome(reader, group)).roster);
      }
      const groupIds = groups.map(({ id }) => id);
      const results = finishedResults(await listSummaries(reader, groupIds), (id) => rosters.get(id));
      const stats = playerStats(groupId ? results : ownResults(results, user.id));
      // Parsing drops the fields that only the app's own screens use.
      return { stats: stats.map((stat) => playerStatSchema.parse(stat)) };
    }),
} satisfies Partial<Handlers>;
