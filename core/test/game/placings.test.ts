import { describe, expect, it } from 'vitest';

import { publicBoard, summarize } from '../../src';
import { type GameDraft, TestGame } from '../support';

const score = (columnId: string, round: number, value: number | null): GameDraft => ({
  kind: 'score',
  columnId,
  round,
  value,
});
const round = (number: number, scores: Record<string, number>) =>
  Object.entries(scores).map(([columnId, value]) => score(columnId, number, value));
const three = () => new TestGame(null, ['Ana', 'Ben', 'Cy']);
const LOW: GameDraft = { kind: 'direction', winDirection: 'low' };

describe('totals and places', () => {
  it('places 50, 50, 40 as 1, 1, 3, and flips with the direction', () => {
    const game = three().play(...round(1, { ana: 50, ben: 50, cy: 40 }));
    expect(game.places).toEqual([1, 1, 3]);
    expect(game.play(LOW).places).toEqual([2, 2, 1]);
  });

  it('lets the keeper break a tie', () => {
    const game = three().play(...round(1, { ana: 50, ben: 50, cy: 40 }), {
      kind: 'finish',
      tieBreak: ['ben'],
    });
    expect(game.places).toEqual([2, 1, 3]);
  });

  it('totals 12 corrected to 21 as 21', () => {
    expect(new TestGame(null).play(score('ana', 1, 12), score('ana', 1, 21)).totals).toEqual([21, 0]);
  });

  it('keeps a zero and a blank apart', () => {
    const { game } = three().play(...round(1, { ana: 0, cy: 5 }), score('cy', 1, null));
    expect(publicBoard(game).rows).toEqual([{ label: '1', cells: ['0', '', ''] }]);
  });

  it('leaves an unnamed column with no scores out of the result', () => {
    const game = new TestGame(null).play(
      { kind: 'column', columnId: 'spare' },
      ...round(1, { ana: 3, ben: 4 }),
      LOW,
    );
    expect(game.places).toEqual([1, 2, null]);
    expect(summarize(game.game).placings.map((placing) => placing.label)).toEqual(['Ana', 'Ben']);
  });

  it('counts a score that syncs after the finish', () => {
    const game = new TestGame(null).play(score('ana', 1, 1), { kind: 'finish' }, score('ben', 1, 9));
    expect(game.game).toMatchObject({ status: 'finished', headline: 'Ben won' });
  });
});

describe('missing rounds', () => {
  const firstRound = () => three().play(LOW, ...round(1, { ana: 10, ben: 12, cy: 11 }));

  it.each<[string, GameDraft[]]>([
    ['sits out', [{ kind: 'column', columnId: 'cy', sittingOut: true }]],
    ['is left blank', []],
  ])('does not let someone win a low game who leaves early and %s', (_, leaving) => {
    const game = firstRound().play(...leaving, ...round(2, { ana: 10, ben: 10 }), { kind: 'finish' });
    expect(game.places).toEqual([1, 2, null]);
    expect(game.play({ kind: 'column', columnId: 'cy', alwaysPlaced: true }).places).toEqual([2, 3, 1]);
  });

  it('keeps everyone placed while a round is being filled in', () => {
    expect(firstRound().play(score('ana', 2, 10)).places).toEqual([3, 2, 1]);
  });

  it('places a late arrival only with a starting score', () => {
    const game = firstRound().play({ kind: 'column', columnId: 'dee', label: 'Dee' });
    game.play(...round(2, { ana: 1, ben: 1, cy: 1, dee: 1 }));
    expect(game.places).toEqual([1, 3, 2, null]);
    expect(game.play({ kind: 'column', columnId: 'dee', startingScore: 12 }).places).toEqual([1, 3, 2, 3]);
  });
});

describe('the dealer', () => {
  it('moves one column a round in stored order, past anyone sitting out', () => {
    const game = three();
    const dealers = [game.game.dealerId];
    game.play(...round(1, { ana: 1, ben: 1, cy: 1 }));
    dealers.push(game.game.dealerId);
    game.play({ kind: 'column', columnId: 'cy', sittingOut: true }, ...round(2, { ana: 1, ben: 1 }));
    expect([...dealers, game.game.dealerId]).toEqual(['ana', 'ben', 'ana']);
  });

  it('goes on from where the keeper put it, or hides', () => {
    const game = three().play(
      { kind: 'dealer', columnId: 'cy', round: 1 },
      ...round(1, { ana: 1, ben: 1, cy: 1 }),
    );
    expect(game.game.dealerId).toBe('ana');
    expect(game.play({ kind: 'dealer', columnId: null, round: 2 }).game.dealerId).toBeUndefined();
  });
});
