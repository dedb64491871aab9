import type { GameSummary, RouteReply } from '@game-night/core';
import type { GroupRow } from '../db/schema';
import type { Cursor } from './logs';
import type { Reader, Writer } from './store';
import { newId } from './tokens';

const PAGE = 500;
const LARGEST_PAGE = 2_000;

function parseSummary(body: string): GameSummary {
  return JSON.parse(body) as GameSummary;
}

/** Tells a group's members how a game now stands; null says that it has left the group. */
export async function postSummary(
  writer: Writer,
  groupId: string,
  gameId: string,
  summary: GameSummary | null,
): Promise<void> {
  const { db } = writer;
  // The group's row stays locked until the commit, so counts become visible in order.
  const group = await db
    .updateTable('groups')
    .set((set) => ({ changeCount: set('changeCount', '+', 1) }))
    .where('id', '=', groupId)
    .returning('changeCount')
    .executeTakeFirst();
  if (!group) return;
  const count = group.changeCount;
  const latest = { count, playedAt: summary?.playedAt ?? 0, body: summary && JSON.stringify(summary) };
  await db
    .insertInto('summaries')
    .values({ groupId, gameId, ...latest })
    .onConflict((conflict) => conflict.columns(['groupId', 'gameId']).doUpdateSet(latest))
    .execute();
  await db
    .insertInto('feedMarks')
    .values({ groupId, count, id: newId(writer.random) })
    .execute();
  writer.notify({ type: 'logChanged', logId: groupId });
}

export async function postSummaryIfChanged(
  writer: Writer,
  groupId: string,
  gameId: string,
  summary: GameSummary | null,
): Promise<void> {
  const posted = await writer.db
    .selectFrom('summaries')
    .select('body')
    .where('groupId', '=', groupId)
    .where('gameId', '=', gameId)
    .executeTakeFirst();
  if ((posted?.body ?? 'null') !== JSON.stringify(summary))
    await postSummary(writer, groupId, gameId, summary);
}

async function markAt({ db }: Reader, groupId: string, count: number): Promise<string | undefined> {
  const mark = await db
    .selectFrom('feedMarks')
    .select('id')
    .where('groupId', '=', groupId)
    .where('count', '=', count)
    .executeTakeFirst();
  return mark?.id;
}

export async function readFeed(
  reader: Reader,
  group: GroupRow,
  { after = 0, afterId, limit = PAGE }: Cursor,
): Promise<RouteReply<'readGameChanges'>> {
  const reset = after > 0 && afterId !== undefined && (await markAt(reader, group.id, after)) !== afterId;
  const size = Math.min(limit, LARGEST_PAGE);
  const rows = await reader.db
    .selectFrom('summaries')
    .select(['gameId', 'count', 'body'])
    .where('groupId', '=', group.id)
    .where('count', '>', reset ? 0 : after)
    .orderBy('count')
    .limit(size + 1)
    .execute();
  const page = rows.slice(0, size);
  const reached = page.at(-1)?.count ?? group.changeCount;
  return {
    changes: page.map(({ gameId, body }) => ({ gameId, summary: body === null ? null : parseSummary(body) })),
    cursor: { after: reached, afterId: await markAt(reader, group.id, reached) },
    more: rows.length > size,
    reset,
  };
}

export interface Position {
  playedAt: number;
  id: string;
}

/** The games of some groups, newest first. */
export async function listSummaries(
  { db }: Reader,
  groupIds: string[],
  page?: { before: Position | undefined; limit: number },
): Promise<GameSummary[]> {
  let query = db
    .selectFrom('summaries')
    .select('body')
    .where('groupId', 'in', groupIds)
    .where('body', 'is not', null)
    .$narrowType<{ body: string }>()
    .orderBy('playedAt', 'desc')
    .orderBy('gameId', 'desc');
  if (page) query = query.limit(page.limit);
  if (page?.before) {
    const { playedAt, id } = page.before;
    query = query.where((where) =>
      where(where.refTuple('playedAt', 'gameId'), '<', where.tuple(playedAt, id)),
    );
  }
  return (await query.execute()).map(({ body }) => parseSummary(body));
}
