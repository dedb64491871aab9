import { hash, verify } from '@node-rs/argon2';

export interface Passwords {
  hash(password: string): Promise<string>;
  verify(passwordHash: string, password: string): Promise<boolean>;
}

/** The library's defaults: argon2id with 19 MiB and two passes. */
export const argon2Passwords: Passwords = { hash, verify };
