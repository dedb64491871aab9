import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  boardSchema,
  BUILT_IN_TYPES,
  type ChipsDetail,
  GameReplay,
  gameTypeSchema,
  LIMITS,
  publicBoard,
  replayGame,
} from '../../src';
import { dart, entryAt, gameInfoOf, NEXT, point, repeat, TestGame, typeOf } from '../support';
import { anyDraft, DRAFT_COLUMNS } from '../support/anyDraft';

const RUNS = { numRuns: 25 };
const anyPlay = fc.array(anyDraft, { maxLength: 150, size: 'max' });
const anySeats = fc.subarray(DRAFT_COLUMNS);

describe.each(BUILT_IN_TYPES)('$name', (type) => {
  it('replays any entries into a valid public board', () => {
    fc.assert(
      fc.property(anySeats, anyPlay, (names, drafts) => {
        const { game } = new TestGame(type, names).play(...drafts);
        boardSchema.parse(publicBoard(game));
        for (const row of game.rows) expect(row.cells).toHaveLength(game.columns.length);
      }),
      RUNS,
    );
  });

  it('is unchanged by an entry followed by its undo', () => {
    fc.assert(
      fc.property(anySeats, anyPlay, anyDraft, (names, drafts, last) => {
        const played = new TestGame(type, names).play(...drafts);
        const before = played.game;
        expect(played.play(last).undo().game).toEqual({ ...before, head: before.head + 2 });
      }),
      RUNS,
    );
  });

  it('never changes a game that it has handed out', () => {
    fc.assert(
      fc.property(anySeats, anyPlay, anyPlay, (names, drafts, later) => {
        const played = new TestGame(type, names).play(...drafts);
        const handedOut = played.game;
        const copy = structuredClone(handedOut);
        played.play(...later);
        expect(handedOut).toEqual(copy);
      }),
      RUNS,
    );
  });

  it('comes to the same game entry by entry as at once, in any order of arrival', () => {
    const arrivals = fc
      .tuple(anySeats, fc.array(anyDraft, { maxLength: 40, size: 'max' }))
      .map(([names, drafts]) => new TestGame(type, names).play(...drafts).entries)
      .chain((entries) =>
        fc.oneof(fc.constant(entries), fc.shuffledSubarray(entries, { minLength: entries.length })),
      );
    fc.assert(
      fc.property(arrivals, (entries) => {
        const info = gameInfoOf(type);
        const replay = new GameReplay(info);
        for (const entry of entries) {
          replay.add(entry);
          replay.game();
        }
        expect(replay.game()).toEqual(replayGame(info, entries));
      }),
      RUNS,
    );
  });
});

it('replays a custom type that names any rules with any options', () => {
  const number = fc.oneof(fc.integer({ min: -2, max: 6 }), fc.constantFrom(LIMITS.score, -LIMITS.score));
  const keys = new Set(BUILT_IN_TYPES.flatMap((type) => Object.keys(type.options ?? {})));
  const anyType = fc.record({
    id: fc.constant('custom'),
    name: fc.constant('Custom'),
    winDirection: fc.constantFrom('high', 'low'),
    rulesKey: fc.constantFrom(...new Set(BUILT_IN_TYPES.map((type) => type.rulesKey)), 'constructor'),
    rounds: fc.option(fc.constantFrom(1, 2, LIMITS.rounds)),
    targetScore: fc.option(fc.constantFrom(1, 3, LIMITS.score)),
    options: fc.dictionary(fc.constantFrom(...keys), fc.oneof(number, fc.boolean())),
  });
  fc.assert(
    fc.property(anyType, anySeats, anyPlay, (type, names, drafts) => {
      const { game } = new TestGame(gameTypeSchema.parse(type), names).play(...drafts, { kind: 'finish' });
      boardSchema.parse(publicBoard(game));
    }),
    { numRuns: 500 },
  );
});

it('never makes or loses a chip in Left Right Center', () => {
  const play = fc.array(anyDraft, { maxLength: 600, size: 'max' });
  fc.assert(
    fc.property(play, (drafts) => {
      const played = new TestGame<ChipsDetail>('left-right-center', DRAFT_COLUMNS);
      played.play({ kind: 'face', face: 'dot' }, ...drafts);
      expect(Math.min(...played.totals)).toBeGreaterThanOrEqual(0);
      expect(played.totals.reduce((sum, chips) => sum + chips, played.detail.pot)).toBe(12);
    }),
  );
});

it.each([
  [typeOf('baseball'), [NEXT]],
  [typeOf('basketball'), [NEXT]],
  [typeOf('cornhole'), [NEXT]],
  [typeOf('501'), [dart(0)]],
  [typeOf('volleyball', { options: { bestOf: 9_999 } }), [point('ana'), NEXT]],
  [typeOf('bank', { rounds: LIMITS.rounds }), [{ kind: 'roll', total: 7 } as const]],
])('keeps the public board of a long game of $0.name small', (type, drafts) => {
  const { game } = new TestGame(type).play(...repeat(2_000, ...drafts));
  expect(game.over).toBe(false);
  expect(game.rows).toHaveLength(20);
});

it.each([
  [{ kind: 'turn', total: 179 }, 'No three darts total 179.'],
  [{ kind: 'turn', total: 181 }, 'A turn is a whole number from 0 to 180.'],
  [{ kind: 'roll', total: 13 }, 'A roll of two dice is a whole number from 2 to 12.'],
  [dart(21), 'A segment is 0 to 20, or 25 for the bull.'],
] as const)('refuses %o with its cause', (draft, message) => {
  expect(() => entryAt(1, draft)).toThrow(message);
});
