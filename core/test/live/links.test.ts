import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { CODE_LENGTH, CODE_LETTERS, inviteUrl, liveUrl, readInvite, readLiveCode } from '../../src/live';

const codes = fc.string({
  unit: fc.constantFrom(...CODE_LETTERS),
  minLength: CODE_LENGTH,
  maxLength: CODE_LENGTH,
});
const origins = fc.oneof(
  fc.domain().map((host) => `https://${host}`),
  fc.tuple(fc.ipV4(), fc.integer({ min: 1, max: 65_535 })).map(([host, port]) => `http://${host}:${port}`),
  fc.constant('http://[::1]:3000'),
);
const ids = fc.stringMatching(/^[\w-]{1,64}$/);

describe('a live code', () => {
  test('reads the same in any case and with any spacing', () => {
    const fillers = fc.array(fc.constantFrom('', ' ', '-', '\u00a0', '\u200b', '\n'), { minLength: 7 });
    fc.assert(
      fc.property(codes, fillers, fc.nat(63), (code, filler, cases) => {
        const letters = [...code].map((letter, at) => (cases & (1 << at) ? letter.toLowerCase() : letter));
        const typed = letters.map((letter, at) => filler[at] + letter).join('') + filler[6];
        expect(readLiveCode(typed)).toEqual({ code, origin: undefined });
      }),
    );
  });

  test('comes back out of its link, with the server, whatever message surrounds it', () => {
    fc.assert(
      fc.property(codes, origins, (code, origin) => {
        const link = liveUrl(origin, code);
        for (const text of [
          link,
          link.toUpperCase(),
          `Follow https://other.example live: ${link}. See you!`,
        ]) {
          expect(readLiveCode(text)).toEqual({ code, origin });
        }
      }),
    );
  });

  test('reads full-width letters, and the address of the Watch screen', () => {
    expect(readLiveCode('ＫＸＭＰＲＴ')?.code).toBe('KXMPRT');
    expect(readLiveCode('http://localhost:3000/app/watch/KXMPRT')).toEqual({
      code: 'KXMPRT',
      origin: 'http://localhost:3000',
    });
  });

  test.each([
    '',
    'KXMPR',
    'KXMPRTA',
    'KXMPRO',
    'KXMPR1',
    'https://a.example/live?code=KXMPRT7',
    'https://a.example',
  ])('%j is none', (typed) => expect(readLiveCode(typed)).toBeUndefined());

  test.each(['javascript:alert(1)//?code=KXMPRT', 'https://a.example@b.example/live?code=KXMPRT'])(
    '%j names no server',
    (typed) => expect(readLiveCode(typed)).toEqual({ code: 'KXMPRT', origin: undefined }),
  );

  test('is six allowed letters or nothing, whatever is typed', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (typed) => {
        expect(readLiveCode(typed)?.code ?? 'ABCDEF').toMatch(/^[A-HJ-NP-Z]{6}$/);
      }),
    );
  });
});

test('an invite comes back out of its link, whose token is in the fragment', () => {
  fc.assert(
    fc.property(origins, ids, ids, (origin, groupId, inviteToken) => {
      const link = inviteUrl(origin, groupId, inviteToken);
      expect(link.split('#')[0]).toBe(`${origin}/app/invite`);
      expect(readInvite(`Join https://other.example: ${link} tonight`)).toEqual({
        groupId,
        inviteToken,
        origin,
      });
      expect(readLiveCode(link)).toBeUndefined();
    }),
  );
});
