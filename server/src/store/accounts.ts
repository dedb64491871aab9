import { Refusal, shelfIdOf, type User } from '@game-night/core';
import { milliseconds } from 'date-fns/milliseconds';
import { prepared } from '../db/prepared';
import type { UserRow } from '../db/schema';
import { lockLog } from './logs';
import type { Reader, Store, Writer } from './store';
import { hashToken, newToken } from './tokens';

const SESSION_MS = milliseconds({ days: 400 });
/** A session in use is extended at most this often, so that reads stay reads. */
const RENEW_AFTER_MS = milliseconds({ days: 30 });

export interface Session {
  tokenHash: string;
  user: UserRow;
}

export function signedOut(): Refusal {
  return new Refusal('signed_out', 'You are signed out. Sign in again.');
}

export function userOf({ id, displayName, color, email }: UserRow): User {
  return { id, displayName, color, email };
}

export function findUser({ db }: Reader, by: 'id' | 'email', value: string): Promise<UserRow | undefined> {
  return db.selectFrom('users').selectAll().where(by, '=', value).executeTakeFirst();
}

/** Keeps the account from being changed or deleted until the transaction ends. */
export async function lockUser(writer: Writer, userId: string): Promise<UserRow> {
  await lockLog(writer, shelfIdOf(userId));
  const user = await findUser(writer, 'id', userId);
  if (!user) throw signedOut();
  return user;
}

const selectSession = prepared((db, tokenHash: string) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .selectAll('users')
    .select('expiresAt')
    .where('tokenHash', '=', tokenHash),
);

export async function authenticate(store: Store, tokenHash: string): Promise<Session> {
  const { user, isDue } = await store.read(async ({ db, now }) => {
    const [found] = await selectSession(db, tokenHash);
    if (!found || found.expiresAt <= now) throw signedOut();
    return { user: found, isDue: found.expiresAt < now + SESSION_MS - RENEW_AFTER_MS };
  });
  if (isDue) {
    const renewal = store.write(({ db, now }) =>
      db
        .updateTable('sessions')
        .set({ expiresAt: now + SESSION_MS })
        .where('tokenHash', '=', tokenHash)
        .execute(),
    );
    // The store has reported the failure, and a full disk should not stop people from reading.
    await renewal.catch(() => {});
  }
  return { tokenHash, user };
}

export async function startSession({ db, now, random }: Writer, userId: string): Promise<string> {
  const token = newToken(random);
  await db
    .insertInto('sessions')
    .values({ tokenHash: hashToken(token), userId, expiresAt: now + SESSION_MS })
    .execute();
  return token;
}

export async function endSession(writer: Writer, tokenHash: string): Promise<void> {
  await writer.db.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
  writer.notify({ type: 'sessionEnded', tokenHash });
}

export async function endSessionsOf(writer: Writer, userId: string, spared?: string): Promise<void> {
  const sessions = await writer.db
    .selectFrom('sessions')
    .select('tokenHash')
    .where('userId', '=', userId)
    .execute();
  for (const { tokenHash } of sessions) if (tokenHash !== spared) await endSession(writer, tokenHash);
}

/** Ends every session of the account but the spared one. */
export async function setPassword(
  writer: Writer,
  userId: string,
  passwordHash: string,
  spared?: string,
): Promise<void> {
  await writer.db.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
  await endSessionsOf(writer, userId, spared);
}
