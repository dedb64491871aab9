import { describe, expect, it } from 'vitest';

import { type LoggedGameEntry, nextStamp, replayGame } from '../../src';
import { entryAt, type GameDraft, gameInfoOf } from '../support';

type Arrival = [author: string, stamp: number, draft: GameDraft, term?: number];

/** Entries in the order that the server received them, after two columns. */
function replayArrivals(...arrivals: Arrival[]) {
  const columns = ['ana', 'ben'].map((id): Arrival => [
    'keeper',
    0,
    { kind: 'column', columnId: id, label: id },
  ]);
  const entries = [...columns, ...arrivals].map(([authorId, updatedAt, draft, term], index) => {
    const entry = entryAt(index + 1, draft.kind === 'takeover' ? ({ ...draft, term } as GameDraft) : draft);
    return { ...entry, authorId, updatedAt, term } as LoggedGameEntry;
  });
  const game = replayGame(gameInfoOf(null), entries);
  return { game, totals: game.columns.map(({ total }) => total), late: game.lateEntries.map(({ id }) => id) };
}

const score = (columnId: string, value: number): GameDraft => ({ kind: 'score', columnId, round: 1, value });
const TAKEOVER: Arrival = ['second', 50, { kind: 'takeover' }, 1];

describe('after a take-over', () => {
  it('names the new keeper', () => {
    expect(replayArrivals(TAKEOVER).game.keeper).toMatchObject({ userId: 'second', term: 1 });
  });

  it('lets a late score fill a blank cell, and counts a repeated one once', () => {
    const replayed = replayArrivals(
      TAKEOVER,
      ['second', 51, score('ana', 7), 1],
      ['keeper', 10, score('ana', 7)],
      ['keeper', 11, score('ben', 4)],
    );
    expect(replayed).toMatchObject({ totals: [7, 4], late: [] });
  });

  it('holds a differing score for review, even one stamped later', () => {
    const arrivals: Arrival[] = [
      TAKEOVER,
      ['second', 51, score('ana', 7), 1],
      ['keeper', 99, score('ana', 9)],
    ];
    expect(replayArrivals(...arrivals)).toMatchObject({ totals: [7, 0], late: ['e5'] });

    const answer = (accept: string[], dismiss: string[]): Arrival => [
      'second',
      100,
      { kind: 'review', accept, dismiss },
      1,
    ];
    expect(replayArrivals(...arrivals, answer(['e5'], []))).toMatchObject({ totals: [9, 0], late: [] });
    expect(replayArrivals(...arrivals, answer([], ['e5']))).toMatchObject({ totals: [7, 0], late: [] });
  });

  it('lets an accepted score outrank the one that it replaces', () => {
    const replayed = replayArrivals(
      TAKEOVER,
      ['second', 51, score('ana', 7), 1],
      ['keeper', 10, score('ana', 9)],
      ['second', 52, { kind: 'review', accept: ['e5'], dismiss: [] }, 1],
    );
    expect(replayed.totals).toEqual([9, 0]);
  });

  it('does not let a late finish or undo act unasked', () => {
    const { game, totals, late } = replayArrivals(
      ['keeper', 5, score('ana', 3)],
      TAKEOVER,
      ['keeper', 10, { kind: 'undo', target: 'e3' }],
      ['keeper', 11, { kind: 'finish' }],
    );
    expect([game.status, totals, late]).toEqual(['active', [3, 0], ['e5', 'e6']]);
  });

  it('drops a late score that its own author undid', () => {
    const replayed = replayArrivals(
      TAKEOVER,
      ['keeper', 10, score('ana', 3)],
      ['keeper', 11, { kind: 'undo', target: 'e4' }],
    );
    expect(replayed).toMatchObject({ totals: [0, 0], late: [] });
  });
});

describe('claims', () => {
  const claim = (author: string, stamp: number, columnId: string | null): Arrival => [
    author,
    stamp,
    { kind: 'claim', columnId },
  ];
  const holders = (...arrivals: Arrival[]) =>
    replayArrivals(...arrivals).game.columns.map(({ claimedBy }) => claimedBy);

  it('go to the first to reach the server, whatever the clocks say', () => {
    expect(holders(claim('viewer', 90, 'ana'), claim('keeper', 10, 'ana'))).toEqual(['viewer', null]);
  });

  it('hold one column for a person', () => {
    expect(holders(claim('viewer', 1, 'ana'), claim('viewer', 2, 'ben'))).toEqual([null, 'viewer']);
  });

  it('can be given up, or cleared by the keeper', () => {
    expect(holders(claim('viewer', 1, 'ana'), claim('viewer', 2, null))).toEqual([null, null]);
    expect(holders(claim('viewer', 1, 'ana'), ['keeper', 2, { kind: 'unclaim', columnId: 'ana' }])).toEqual([
      null,
      null,
    ]);
  });
});

it('lets a correction beat a score stamped by a clock a year fast', () => {
  const [now, nextYear] = [Date.UTC(2027, 0, 1), Date.UTC(2028, 0, 1)];
  const replayed = replayArrivals(
    ['keeper', nextYear, score('ana', 12)],
    ['keeper', nextStamp(now, nextYear), score('ana', 21)],
  );
  expect(replayed.totals).toEqual([21, 0]);
});
