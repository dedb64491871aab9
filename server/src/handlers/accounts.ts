import { colorAt, isShelfId, listed, Refusal, SHELF_SELF, shelfIdOf } from '@game-night/core';
import type { UserRow } from '../db/schema';
import {
  endSession,
  endSessionsOf,
  findUser,
  lockUser,
  setPassword,
  signedOut,
  startSession,
  userOf,
} from '../store/accounts';
import { restateCodeClaims } from '../store/claims';
import { groupsOf, insertGroup, notifyMembersChanged } from '../store/groups';
import { lockLog } from '../store/logs';
import { addMember, endMembership, eraseGroup } from '../store/membership';
import type { Writer } from '../store/store';
import { newId } from '../store/tokens';
import type { Call, Handlers } from './types';

function wrongCredentials(): Refusal {
  return new Refusal('wrong_credentials', 'That email and password do not match an account.');
}

function confirmPassword({ limits, passwords, address, user, body }: Call<'deleteAccount'>): Promise<void> {
  return limits.passwords.guess(`${address} ${user.email}`, 'wrong_password', async () => {
    if (await passwords.verify(user.passwordHash, body.password)) return;
    throw new Refusal('wrong_password', 'That is not your password.');
  });
}

/** Hashing is slow and runs outside the transaction, so the password may have changed meanwhile. */
async function stillHasPassword(writer: Writer, user: UserRow): Promise<boolean> {
  return (await lockUser(writer, user.id)).passwordHash === user.passwordHash;
}

export const accountHandlers = {
  async signUp({ store, limits, passwords, address, body }) {
    await limits.signups.count(address);
    const { email, displayName, color = colorAt(0) } = body;
    const passwordHash = await passwords.hash(body.password);
    return store.write(async (writer) => {
      if (await findUser(writer, 'email', email)) {
        throw new Refusal('email_taken', 'That email already has an account. Sign in instead.');
      }
      const user = { id: newId(writer.random), email, passwordHash, displayName, color };
      await writer.db.insertInto('users').values(user).execute();
      const shelf = { id: shelfIdOf(user.id), name: 'My games', ownerId: user.id, inviteToken: null };
      await insertGroup(writer, shelf);
      await addMember(writer, shelf.id, user.id, SHELF_SELF);
      return { token: await startSession(writer, user.id), user: userOf(user) };
    });
  },

  async logIn({ store, limits, passwords, address, body: { email, password } }) {
    const user = await limits.passwords.guess(`${address} ${email}`, 'wrong_credentials', async () => {
      const found = await store.read((reader) => findUser(reader, 'email', email));
      if (!found || !(await passwords.verify(found.passwordHash, password))) throw wrongCredentials();
      return found;
    });
    return store.write(async (writer) => {
      if (!(await stillHasPassword(writer, user))) throw wrongCredentials();
      return { token: await startSession(writer, user.id), user: userOf(user) };
    });
  },

  async logOut({ store, tokenHash }) {
    await store.write((writer) => endSession(writer, tokenHash));
    return {};
  },

  getMe: async ({ user }) => ({ user: userOf(user) }),

  updateMe: ({ store, user: { id }, body }) =>
    store.write(async (writer) => {
      const user = await lockUser(writer, id);
      const profile = { displayName: body.displayName ?? user.displayName, color: body.color ?? user.color };
      await writer.db.updateTable('users').set(profile).where('id', '=', id).execute();
      for (const group of await groupsOf(writer, id)) notifyMembersChanged(writer, group.id);
      const isChanged = profile.displayName !== user.displayName || profile.color !== user.color;
      if (isChanged) await restateCodeClaims(writer, { id, ...profile });
      writer.notify({ type: 'accountChanged', userId: id });
      return { user: userOf({ ...user, ...profile }) };
    }),

  async changePassword(call) {
    const { store, passwords, user, tokenHash, body } = call;
    await confirmPassword(call);
    const passwordHash = await passwords.hash(body.newPassword);
    await store.write(async (writer) => {
      if (!(await stillHasPassword(writer, user))) throw signedOut();
      await setPassword(writer, user.id, passwordHash, tokenHash);
    });
    return {};
  },

  async deleteAccount(call) {
    const { id } = call.user;
    await confirmPassword(call);
    await call.store.erase(async (writer) => {
      await lockUser(writer, id);
      for (const group of await groupsOf(writer, id)) await lockLog(writer, group.id);
      const groups = (await groupsOf(writer, id)).filter((group) => !isShelfId(group.id));
      const owned = groups.filter(({ ownerId }) => ownerId === id).map(({ name }) => `“${name}”`);
      if (owned.length > 0) {
        throw new Refusal('conflict', `Pass on or delete ${listed(owned)} before you delete your account.`);
      }
      await endSessionsOf(writer, id);
      await writer.db.deleteFrom('codeClaims').where('userId', '=', id).execute();
      for (const group of groups) await endMembership(writer, group.id, id);
      await eraseGroup(writer, shelfIdOf(id));
      await writer.db.deleteFrom('users').where('id', '=', id).execute();
    });
    return {};
  },
} satisfies Partial<Handlers>;
