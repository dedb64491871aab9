import { describe, expect, it } from 'vitest';
import { NEXT, point, repeat, TestGame } from '../support';

const A = point('ana');
const B = point('ben');

describe('cornhole', () => {
  it('scores only the difference, when the round is settled', () => {
    const played = new TestGame('cornhole').play(point('ana', 3), point('ana', 3), A, point('ben', 3), B);
    expect(played.totals).toEqual([0, 0]);
    expect(played.play(NEXT).totals).toEqual([3, 0]);
    expect(played.play(A, B, NEXT).totals).toEqual([3, 0]);
  });

  it('scores the round in play at Finish', () => {
    const played = new TestGame('cornhole').play(A, NEXT, A, point('ben', 3), B, { kind: 'finish' });
    expect(played.totals).toEqual([1, 3]);
    expect(played.game.rows.at(-1)).toEqual({ label: 'Round 2', cells: ['1', '4'] });
  });

  it('is won at 21 or more', () => {
    const played = new TestGame('cornhole').play(...repeat(2, point('ben', 10), NEXT), point('ben', 3));
    expect(played.game.over).toBe(false);
    expect(played.play(NEXT).game.over).toBe(true);
    expect(played.totals).toEqual([0, 23]);
  });
});

describe('Kan Jam', () => {
  const start = () => new TestGame('kan-jam');

  it('subtracts a throw that overshoots: 20 and a 3 is 17', () => {
    expect(start().play(...repeat(20, A), point('ana', 3)).totals).toEqual([17, 0]);
  });

  it('gives the second side its last turn', () => {
    const played = start().play(...repeat(21, A), NEXT, B);
    expect(played.game).toMatchObject({ over: false, progress: 'Last turn · 21–1' });
    expect(played.play(NEXT).game.headline).toBe('Ana wins');
  });

  it('ends at once when the second side reaches 21', () => {
    expect(start().play(...repeat(21, B)).game.headline).toBe('Ben wins');
  });

  it('plays whole rounds of overtime from 21–21', () => {
    const played = start().play(...repeat(21, A, B), point('ana', 3), NEXT, point('ben', 3), NEXT);
    expect(played.game).toMatchObject({ over: false, progress: 'Overtime · 24–24' });
    expect(played.play(NEXT, B, NEXT).game.headline).toBe('Ben wins');
  });

  it('places an instant win first, whatever the score', () => {
    const played = start().play(...repeat(20, A), { kind: 'instantWin', columnId: 'ben' });
    expect(played.game.over).toBe(true);
    expect(played.places).toEqual([2, 1]);
  });
});

describe('races', () => {
  it.each([
    ['pickleball', 11, 2],
    ['horseshoes', 21, 2],
    ['pool', 5, 1],
    ['foosball', 10, 1],
    ['air-hockey', 7, 1],
  ])('%s goes to %i, won by %i', (id, target, winBy) => {
    expect(new TestGame(id).play(...repeat(target + 3, A)).totals).toEqual([target, 0]);
    const close = new TestGame(id).play(...repeat(target - 1, A, B), ...repeat(winBy, B));
    expect(close.game.headline).toBe('Ben wins');
    expect(close.undo().game.over).toBe(false);
  });
});
