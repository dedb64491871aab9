import { createHash, timingSafeEqual } from 'node:crypto';
import { CODE_LENGTH, CODE_LETTERS } from '@game-night/core';

export type RandomBytes = (count: number) => Buffer;

export function newId(random: RandomBytes): string {
  return random(12).toString('base64url');
}

/** Hex, because chat apps cut a link short at a trailing hyphen or underscore. */
export function newToken(random: RandomBytes): string {
  return random(20).toString('hex');
}

export function newCode(random: RandomBytes): string {
  const letter = (): string => CODE_LETTERS.charAt(random(6).readUIntBE(0, 6) % CODE_LETTERS.length);
  return Array.from({ length: CODE_LENGTH }, letter).join('');
}

export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

export function isSameToken(a: string, b: string): boolean {
  return timingSafeEqual(Buffer.from(hashToken(a)), Buffer.from(hashToken(b)));
}
