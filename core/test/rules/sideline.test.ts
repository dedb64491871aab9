import { describe, expect, it } from 'vitest';
import { BUILT_IN_TYPES, type GameType, playerRange, type SidesDetail } from '../../src';
import { NEXT, point, repeat, TestGame, typeOf } from '../support';

const A = point('ana');
const B = point('ben');
const FINISH = { kind: 'finish' } as const;
const start = (id: string, changes?: Partial<GameType>) => new TestGame<SidesDetail>(typeOf(id, changes));

describe('volleyball', () => {
  it('needs a two-point lead from 24–24', () => {
    const played = start('volleyball').play(...repeat(24, A, B));
    expect(played.game.headline).toBe('Set 1 · deuce · 24–24');
    expect(played.play(A).totals).toEqual([0, 0]);
    expect(played.game.columns[0]?.note).toBe('0 sets won · set point');
    expect(played.play(B, A).totals).toEqual([0, 0]);
    expect(played.play(A).totals).toEqual([1, 0]);
    expect(played.game.rows.map((row) => row.cells)).toEqual([
      ['27', '25'],
      ['0', '0'],
    ]);
  });

  it.each([
    ['volleyball', 5, 25],
    ['volleyball', 3, 25],
    ['beach-volleyball', 3, 21],
  ])('%s, best of %i, plays sets to %i and the deciding one to 15', (id, bestOf, target) => {
    const played = start(id, { options: { bestOf } });
    played.play(...repeat((bestOf - 1) / 2, ...repeat(target, A), ...repeat(target, B)), ...repeat(14, B));
    expect(played.game).toMatchObject({
      over: false,
      progress: `Set ${bestOf} · 0–14`,
      figure: { label: 'Ana – Ben', value: '0–14' },
    });
    expect(played.play(B).game).toMatchObject({ over: true, headline: 'Ben wins' });
  });

  it('takes no points once the match is won, and undo restores the set', () => {
    const played = start('beach-volleyball').play(...repeat(41, A));
    const before = played.game;
    expect(played.play(A, B).game.rows).toHaveLength(2);
    expect(played.undo(2).game).toEqual({ ...before, head: played.game.head });
  });

  it('gives an ended set to its leader, but not a level one', () => {
    expect(start('volleyball').play(A, B, NEXT).game.progress).toBe('Set 1 · 1–1');
    expect(start('volleyball').play(A, B, B, NEXT).totals).toEqual([0, 1]);
  });

  it('is a draw when finished level on sets', () => {
    expect(start('volleyball').play(A, NEXT, B, NEXT, FINISH).places).toEqual([1, 1]);
    expect(start('volleyball').play(A, NEXT, B, NEXT, A, B, FINISH).places).toEqual([1, 1]);
  });

  it('gives the set in play to its leader at Finish, and plays it on once reopened', () => {
    const played = start('volleyball').play(A, A, A);
    expect(played.game.openPlay).toEqual({ description: 'Set 1 stands at 3–0', counts: true });
    expect(played.play(FINISH).game).toMatchObject({ headline: 'Ana won', progress: 'Final · 1–0' });
    expect(played.play({ kind: 'reopen' }, B).game.progress).toBe('Set 1 · 3–1');
    expect(played.totals).toEqual([0, 0]);
  });

  it('leaves the set in play out when the keeper says so', () => {
    const played = start('volleyball').play(A, NEXT, B, { kind: 'openPlay', counts: false }, FINISH);
    expect(played.totals).toEqual([1, 0]);
  });
});

describe('baseball', () => {
  const toTopOfNinth = () => start('baseball').play(...repeat(16, NEXT));

  it('counts every run of a walk-off home run', () => {
    const played = toTopOfNinth().play(A, NEXT, point('ben', 4));
    expect(played.game.over).toBe(true);
    expect(played.totals).toEqual([1, 4]);
  });

  it('counts the further runs of a walk-off entered one by one, and none for the visitors', () => {
    expect(toTopOfNinth().play(NEXT, B, B, B, A).totals).toEqual([0, 3]);
  });

  it('has no bottom half when the home side leads after the top of the last inning', () => {
    const played = start('baseball').play(NEXT, B, ...repeat(15, NEXT));
    expect(played.game).toMatchObject({ over: false, progress: 'Top 9th · 0–1' });
    expect(played.play(NEXT, B).game.over).toBe(true);
    expect(played.totals).toEqual([0, 1]);
    expect(played.game.rows.at(-1)).toEqual({ label: '9th', cells: ['0', 'X'] });
  });

  it('is never ended by the visitors scoring', () => {
    const played = toTopOfNinth().play(point('ana', 5), NEXT);
    expect(played.game).toMatchObject({ over: false, detail: { activeId: 'ben' } });
    expect(played.play(NEXT).game.headline).toBe('Ana wins');
  });

  it('goes to extra innings while tied', () => {
    const played = toTopOfNinth().play(A, NEXT, B, NEXT);
    expect(played.game).toMatchObject({ over: false, progress: 'Top 10th · 1–1' });
    expect(played.play(NEXT, B).game.over).toBe(true);
  });

  it('plays seven innings of softball', () => {
    const played = start('softball').play(A, ...repeat(13, NEXT));
    expect(played.game.over).toBe(false);
    expect(played.play(NEXT).game.over).toBe(true);
  });
});

describe('against the clock', () => {
  it('plays basketball overtime while tied', () => {
    const played = start('basketball').play(point('ana', 3), point('ben', 2), B, ...repeat(5, NEXT));
    expect(played.game).toMatchObject({ over: false, progress: '2nd overtime · 3–3' });
    expect(played.play(A).game.over).toBe(false);
    expect(played.play(NEXT).game.headline).toBe('Ana wins');
  });

  it('lets a soccer draw stand', () => {
    const played = start('soccer').play(NEXT, NEXT);
    expect(played.game.over).toBe(true);
    expect(played.places).toEqual([1, 1]);
  });

  it('ignores points below one, and points for a column that is not there', () => {
    expect(start('soccer').play(point('ana', -1), point('ana', 0), point('cy')).totals).toEqual([0, 0]);
  });

  it('places an unnamed side that never scored', () => {
    const played = new TestGame('soccer', ['Ana']).play({ kind: 'column', columnId: 'them' }, A);
    expect(played.places).toEqual([1, 2]);
  });
});

it.each(BUILT_IN_TYPES.filter((type) => playerRange(type).max === 2))(
  '$name, finished early, goes to the only side that scored',
  (type) => {
    expect(new TestGame(type).play(B, B, FINISH).places).toEqual([2, 1]);
  },
);
