import type { Kysely } from 'kysely';

/** SQLite has no boolean type. */
export type Flag = 0 | 1;
export type LogKind = 'game' | 'group';

export interface UserRow {
  id: string;
  email: string;
  passwordHash: string;
  displayName: string;
  color: string;
}

export interface SessionRow {
  tokenHash: string;
  userId: string;
  expiresAt: number;
}

/** One for each game and group. It outlives them, so that a deleted id stays deleted. */
export interface LogRow {
  id: string;
  kind: LogKind;
  head: number;
  headId: string | null;
  newestStamp: number;
  /** The bytes of all its entries as JSON. */
  size: number;
  deleted: Flag;
}

export interface EntryRow {
  logId: string;
  seq: number;
  id: string;
  authorId: string;
  /** The whole stored entry as JSON. */
  body: string;
}

export interface GameRow {
  id: string;
  /** Its group, or else its creator's shelf. */
  homeId: string;
  createdBy: string;
  /** JSON. */
  gameType: string;
  season: string | null;
  playedAt: number;
  deviceId: string | null;
  finished: Flag;
}

export interface GroupRow {
  id: string;
  name: string;
  ownerId: string;
  inviteToken: string | null;
  createdAt: number;
  changeCount: number;
}

export interface MemberRow {
  groupId: string;
  userId: string;
  playerId: string;
  joinedAt: number;
}

/** The latest that a group's feed says of a game. */
export interface SummaryRow {
  groupId: string;
  gameId: string;
  count: number;
  playedAt: number;
  /** JSON, or null once the game has left the group. */
  body: string | null;
}

/** A random id for each count of a feed, which a restored database would not repeat. */
export interface FeedMarkRow {
  groupId: string;
  count: number;
  id: string;
}

export interface BroadcastRow {
  code: string;
  gameId: string;
  startedBy: string;
  expiresAt: number;
}

/** Someone who claimed a column by live code, and the id under which they keep the result. */
export interface CodeClaimRow {
  gameId: string;
  userId: string;
  publicId: string;
  dismissed: Flag;
}

export interface Tables {
  users: UserRow;
  sessions: SessionRow;
  logs: LogRow;
  entries: EntryRow;
  games: GameRow;
  groups: GroupRow;
  members: MemberRow;
  summaries: SummaryRow;
  feedMarks: FeedMarkRow;
  broadcasts: BroadcastRow;
  codeClaims: CodeClaimRow;
  /** Games whose summaries a migration has outdated. */
  staleSummaries: { gameId: string };
}

export type Db = Kysely<Tables>;
