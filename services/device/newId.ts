import { getRandomValues } from 'expo-crypto';

const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_';
/** 84 random bits, in less than half the storage of a UUID. */
const LENGTH = 14;

export function newId(): string {
  return Array.from(getRandomValues(new Uint8Array(LENGTH)), (byte) => LETTERS[byte % LETTERS.length]).join(
    '',
  );
}
