import { randomBytes } from 'node:crypto';
import { emailSchema, parseOrRefuse } from '@game-night/core';
import { type Location, openExistingDatabase, withDatabase } from '../db/open';
import { argon2Passwords } from '../passwords';
import { findUser, lockUser, setPassword } from '../store/accounts';
import { Store } from '../store/store';
import { newCode } from '../store/tokens';

/** The password is made here, so that none is left in a shell's history. */
export async function resetPassword(location: Location, typedEmail: string): Promise<string> {
  const email = parseOrRefuse(emailSchema, typedEmail);
  const password = Array.from({ length: 3 }, () => newCode(randomBytes).toLowerCase()).join('-');
  const passwordHash = await argon2Passwords.hash(password);
  const isFound = await withDatabase(openExistingDatabase(location), (database) =>
    new Store({ database }).write(async (writer) => {
      const user = await findUser(writer, 'email', email);
      if (user) await setPassword(writer, (await lockUser(writer, user.id)).id, passwordHash);
      return user !== undefined;
    }),
  );
  if (!isFound) throw new Error(`No account has the email ${email}.`);
  return `The new password for ${email} is ${password}\nIts sessions have ended. The password can be changed in Settings.`;
}
