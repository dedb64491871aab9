import { describe, expect, it } from 'vitest';
import { type CricketDetail, type DartsDetail, turnTotalSchema } from '../../src';
import { dart, type GameDraft, NEXT, repeat, TestGame, typeOf } from '../support';

const turn = (total: number): GameDraft => ({ kind: 'turn', total });
const on = (start: number, doubleOut = true) =>
  new TestGame<DartsDetail>(typeOf('501', { options: { start, doubleOut } }));

const SEGMENTS = Array.from({ length: 20 }, (_, index) => index + 1);
const DOUBLES = [...SEGMENTS, 25].map((segment) => segment * 2);
const ONE_DART = [0, 25, ...DOUBLES, ...SEGMENTS, ...SEGMENTS.map((segment) => segment * 3)];
const TWO_DARTS = ONE_DART.flatMap((first) => ONE_DART.map((second) => first + second));
const endingIn = (last: number[]) => new Set(TWO_DARTS.flatMap((sum) => last.map((score) => sum + score)));

describe('501 and 301', () => {
  it('counts down by the dart, and passes the turn after three', () => {
    const played = new TestGame<DartsDetail>('501').play(dart(20, 3), dart(25, 2));
    expect(played.totals).toEqual([391, 501]);
    expect(played.play(dart(0), dart(5)).totals).toEqual([391, 496]);
    expect(played.detail).toMatchObject({ throwerId: 'ben', lastTurn: 'Ana: T20, Bull, Miss · 110' });
    expect(new TestGame('301').totals).toEqual([301, 301]);
  });

  it.each<[string, GameDraft[]]>([
    ['a total of 45', [turn(45)]],
    ['going below zero', [dart(10), dart(20, 3)]],
    ['leaving 1', [dart(13, 3)]],
    ['a single 20 twice', [dart(20), dart(20)]],
  ])('on 40, %s is a bust', (_, drafts) => {
    const played = on(40).play(...drafts);
    expect(played.totals).toEqual([40, 40]);
    expect(played.game).toMatchObject({ over: false, detail: { throwerId: 'ben' } });
    expect(played.game.columns[0]?.note).toBe('Bust');
  });

  it('is won on a double or the inner bull, and undo restores the leg', () => {
    expect(on(50).play(dart(25, 2)).game.headline).toBe('Ana wins');
    const played = on(60).play(dart(20));
    const before = played.game;
    expect(played.play(dart(20, 2), dart(5)).totals).toEqual([0, 60]);
    expect(played.undo(2).game).toEqual({ ...before, head: played.game.head });
  });

  it('may leave 1 and finish on anything without double-out', () => {
    expect(on(40, false).play(dart(13, 3), dart(1)).game.headline).toBe('Ana wins');
  });

  it('has no treble bull', () => {
    expect(on(100).play(dart(25, 3)).detail.darts).toEqual([]);
  });

  it('takes a total in place of the darts already entered', () => {
    expect(on(501).play(dart(20), turn(100)).totals).toEqual([401, 501]);
  });

  it('accepts exactly the totals that three darts can make', () => {
    const possible = endingIn(ONE_DART);
    for (let total = 0; total <= 181; total++) {
      expect(turnTotalSchema.safeParse(total).success, String(total)).toBe(possible.has(total));
    }
  });

  it('checks out on exactly the totals that can end in a double', () => {
    const checkouts = endingIn(DOUBLES);
    for (const total of [...endingIn(ONE_DART)].filter((sum) => sum > 0)) {
      expect(on(total).play(turn(total)).game.over, String(total)).toBe(checkouts.has(total));
    }
  });

  it('skips a player who sits out', () => {
    const played = on(501).play({ kind: 'column', columnId: 'ben', sittingOut: true }, turn(60));
    expect(played.detail.throwerId).toBe('ana');
  });
});

describe('Cricket', () => {
  const start = () => new TestGame<CricketDetail>('cricket');
  const CLOSE_15_TO_20 = [20, 19, 18]
    .map((n) => dart(n, 3))
    .concat(
      NEXT,
      [17, 16, 15].map((n) => dart(n, 3)),
      NEXT,
    );
  const CLOSE_BULL = [dart(25, 2), dart(25)];

  it('scores extra marks only while an opponent has the number open', () => {
    const played = start().play(dart(20, 2), dart(20, 3), dart(14, 3));
    expect(played.totals).toEqual([40, 0]);
    expect(played.play(dart(20, 3), dart(20), dart(19), dart(20)).totals).toEqual([40, 0]);
    expect(played.game.rows.slice(0, 2).map((row) => row.cells)).toEqual([
      ['Closed', 'Closed'],
      ['', '/'],
    ]);
  });

  it('is won by closing everything while level', () => {
    const played = start().play(...CLOSE_15_TO_20, ...CLOSE_BULL);
    expect(played.game.over).toBe(true);
    expect(played.places).toEqual([1, 2]);
  });

  it('goes on while the player who closed everything is behind', () => {
    const played = start().play(NEXT, dart(20, 3), dart(20), NEXT, ...CLOSE_15_TO_20, ...CLOSE_BULL);
    expect(played.game.over).toBe(false);
    expect(played.play(dart(25)).game.headline).toBe('Ana wins');
  });
});

describe('Around the Clock', () => {
  it('advances only on the number needed, by one in any ring', () => {
    expect(new TestGame('around-the-clock').play(dart(2), dart(1, 3), dart(2, 2)).totals).toEqual([2, 0]);
  });

  it('is won on 20', () => {
    const hit: GameDraft = { kind: 'hit' };
    const played = new TestGame('around-the-clock').play(...repeat(6, hit, hit, hit, NEXT), hit);
    expect(played.game).toMatchObject({ over: false, figure: { label: 'Ana needs', value: '20' } });
    expect(played.play(hit, hit).game.headline).toBe('Ana wins');
    expect(played.totals).toEqual([20, 0]);
  });
});

it('places a game of Cricket that is finished early by points, and then by marks', () => {
  const played = new TestGame('cricket', ['Ana', 'Ben', 'Cy']);
  played.play(dart(20, 3), dart(19, 3), NEXT, dart(18), NEXT, dart(15, 3), dart(15), { kind: 'finish' });
  expect(played.totals).toEqual([0, 0, 15]);
  expect(played.places).toEqual([2, 3, 1]);
});
