import { describe, expect, test } from 'vitest';

import {
  columnDraft,
  deleteRoundDraft,
  describeUndone,
  describeUnfilled,
  endRoundDraft,
  insertRoundDraft,
  openCell,
  replayGame,
  restZeroDrafts,
  resultOf,
  scoreDraft,
  startingOffers,
  stepToUndo,
  summarize,
  unfilledCells,
} from '../../src';
import { type GameDraft, TestGame } from '../support';
import { type Card, cardOf, enter, orderOf } from './card';

const FOUR = ['Ana', 'Ben', 'Cy', 'Dee'];
const FINISH: GameDraft = { kind: 'finish' };
const change = (card: Card, fields: Parameters<typeof columnDraft>[1]) =>
  card.play(columnDraft(card.game, fields));
const unnamed = (count: number, type: string | null = null) =>
  cardOf([], [], type).play(
    ...Array.from({ length: count }, (_, seat): GameDraft => ({ kind: 'column', columnId: `c${seat + 1}` })),
  );
const fillWithZeros = (card: Card) =>
  card.play(...unfilledCells(card.game).map((cell) => scoreDraft(card.game, cell, 0)));

describe('who is playing', () => {
  test('a starting score does not cover the round in which its player joined', () => {
    const card = cardOf(
      FOUR,
      [
        [20, 25, 22, 24],
        [20, 25, 22, 24],
        [20, 25],
      ],
      'skyjo',
    );
    change(card, { columnId: 'eve', label: 'Eve', startingScore: startingOffers(card.game)!.worst });
    enter(card, 3, [null, null, 22, 24]).play(endRoundDraft(card.game, 3));
    enter(card, 4, [17, 25, 22, 24, 25]);
    expect(describeUnfilled(card.game, unfilledCells(card.game))).toBe('Round 3 has no score for Eve.');
    card.play(FINISH);
    expect([card.totals, card.places]).toEqual([
      [77, 100, 88, 96, 75],
      [1, 4, 2, 3, null],
    ]);
  });

  test.each(['skyjo', 'scrabble'])(
    'in %s, someone who is added and sits out at once has no place',
    (type) => {
      for (const rounds of [[[9, 8]], [[9, 8], [7]]]) {
        const card = cardOf(['Ana', 'Ben'], rounds, type);
        change(card, { columnId: 'eve', label: 'Eve', startingScore: type === 'skyjo' ? 0 : 99 });
        expect(change(card, { columnId: 'eve', sittingOut: true }).play(FINISH).places[2]).toBeNull();
      }
    },
  );

  test.each(['skyjo', 'scrabble'])('in %s, someone who sits their first round out has missed it', (type) => {
    const card = change(cardOf(['Ana', 'Ben', 'Cy'], [], type), { columnId: 'cy', sittingOut: true });
    change(enter(card, 1, [5, 5]), { columnId: 'cy', sittingOut: false });
    enter(card, 2, [1, 1, 6]).play(FINISH);
    expect([unfilledCells(card.game), card.places]).toEqual([[], [1, 1, null]]);
  });

  test('someone who never played has no place, even where everyone else left a blank', () => {
    const card = change(cardOf(['Ana', 'Ben', 'Cy'], [], 'skyjo'), { columnId: 'cy', sittingOut: true });
    enter(enter(enter(card, 1, [5]), 2, [null, 7]), 3, [1, 1]);
    expect(card.play(FINISH).places).toEqual([1, 2, null]);
  });

  test.each<[string, GameDraft]>([
    ['named', { kind: 'column', columnId: 'c3', label: 'Cy' }],
    ['claimed', { kind: 'claim', columnId: 'c3', label: 'Cy' }],
  ])('a spare column that is %s in round 3 gets no zeros for the rounds before', (_, naming) => {
    const card = unnamed(3, 'skyjo');
    for (const round of [1, 2]) enter(card, round, [10, 20]).play(endRoundDraft(card.game, round));
    enter(card.play(naming), 3, [15, 20, 13]);
    expect(unfilledCells(card.game)).toEqual([]);
    expect(fillWithZeros(card).play(FINISH).places).toEqual([1, 2, null]);
  });

  test('an unnamed column that was passed in round 1 has its turn in round 2', () => {
    const card = enter(unnamed(4), 1, [1, null, 3, 4]);
    enter(card.play(endRoundDraft(card.game, 1)), 2, [5]);
    expect(openCell(card.game, orderOf(card))).toEqual({ columnId: 'c2', round: 2 });
  });

  test('the winner has one name everywhere after a column is removed', () => {
    const card = enter(unnamed(4).play({ kind: 'column', columnId: 'c1', removed: true }), 1, [10, 50, 20]);
    const { game } = card.play(FINISH);
    expect([game.headline, resultOf(summarize(game), undefined).lines[0]?.name]).toEqual([
      'Player 3 won',
      'Player 3',
    ]);
  });
});

describe('which round it is, and who deals', () => {
  test('rounds in which only the winner scored stay dealt', () => {
    const card = cardOf(FOUR, []);
    enter(card, 1, [25]).play(endRoundDraft(card.game, 1));
    enter(card, 2, [null, 30]).play(endRoundDraft(card.game, 2));
    expect(replayGame(card.game.info, card.entries)).toMatchObject({ progress: 'Round 3', dealerId: 'cy' });
  });

  test('clearing a score does not take its round back into play', () => {
    const card = cardOf(FOUR, [[1, 2, 3, 4]]);
    card.play(scoreDraft(card.game, { columnId: 'ben', round: 1 }, null));
    expect(card.game).toMatchObject({ progress: 'Round 2', dealerId: 'ben' });
  });

  test.each<[string, GameDraft, string]>([
    ['someone else is removed', { kind: 'column', columnId: 'ana', removed: true }, 'dee'],
    ['the dealer sits out', { kind: 'column', columnId: 'cy', sittingOut: true }, 'dee'],
    ['the next dealer sits out', { kind: 'column', columnId: 'dee', sittingOut: true }, 'ana'],
    ['someone joins', { kind: 'column', columnId: 'eve', label: 'Eve' }, 'dee'],
    ['the first seat moves to last', { kind: 'order', columnIds: ['ben', 'cy', 'dee', 'ana'] }, 'dee'],
  ])('the deal stays when %s, and then passes on', (_, upset, next) => {
    const card = cardOf(FOUR, [
      [1, 1, 1, 1],
      [1, 1, 1, 1],
      [null, 1],
    ]).play(upset);
    expect(card.game.dealerId).toBe('cy');
    expect(card.play(...restZeroDrafts(card.game, orderOf(card), 3)).game).toMatchObject({
      progress: 'Round 4',
      dealerId: next,
    });
  });

  test('naming the spare column leaves the deal where it is', () => {
    const card = cardOf(['Ana', 'Ben'], []).play({ kind: 'column', columnId: 'spare' });
    for (const round of [1, 2, 3]) enter(card, round, [1, 1]).play(endRoundDraft(card.game, round));
    expect(card.game.dealerId).toBe('ana');
    expect(card.play({ kind: 'column', columnId: 'spare', label: 'Cy' }).game.dealerId).toBe('ana');
  });

  test('whoever follows a removed dealer deals the next round', () => {
    const card = cardOf(FOUR, [[1, 1, 1, 1], [1]]).play({ kind: 'column', columnId: 'ben', removed: true });
    expect(enter(card, 2, [null, 1, 1]).game).toMatchObject({ progress: 'Round 3', dealerId: 'cy' });
  });

  test('a dealer chosen for an earlier or a later round counts from that round', () => {
    const card = cardOf(FOUR, [[1, 1, 1, 1]]).play({ kind: 'dealer', columnId: 'cy', round: 1 });
    expect(card.play({ kind: 'dealer', columnId: 'ben', round: 3 }).game.dealerId).toBe('dee');
    expect(enter(card, 2, [1, 1, 1, 1]).game.dealerId).toBe('ben');
  });
});

describe('changing the rounds', () => {
  const three = () => cardOf(['Ana', 'Ben', 'Cy'], [[1, 2, 3], [10, 20, 30], [100]]);
  const cellsOf = (card: Card) => card.game.rows.map(({ cells }) => cells.join());

  test('a deleted round takes its scores and its deal with it, until Undo', () => {
    const card = three();
    card.play(deleteRoundDraft(card.game, 1));
    expect([cellsOf(card), card.game.progress, card.game.dealerId]).toEqual([
      ['10,20,30', '100,,'],
      'Round 2',
      'ben',
    ]);
    expect(enter(card, 2, [null, 5]).totals).toEqual([110, 25, 30]);
    expect([card.undo(2).totals, card.game.dealerId]).toEqual([[111, 22, 33], 'cy']);
  });

  test('deleting the round in play deals it again', () => {
    const card = three();
    card.play(deleteRoundDraft(card.game, 3));
    expect(card.game).toMatchObject({ progress: 'Round 3', dealerId: 'cy' });
    expect(enter(card, 3, [7]).totals).toEqual([18, 22, 33]);
  });

  test('an inserted round moves the later ones down, until Undo', () => {
    const card = three();
    enter(card.play(insertRoundDraft(card.game, 2)), 2, [5, 5, 5]);
    expect(cellsOf(card)).toEqual(['1,2,3', '5,5,5', '10,20,30', '100,,']);
    expect(card.game).toMatchObject({ progress: 'Round 4', dealerId: 'ana' });
    expect(cellsOf(card.undo(4))).toEqual(['1,2,3', '10,20,30', '100,,']);
  });

  test.each<[(card: Card) => GameDraft, string]>([
    [({ game }) => scoreDraft(game, { columnId: 'ben', round: 3 }, 20), 'Undone: Ben, round 3: 20'],
    [
      ({ game }) => scoreDraft(game, { columnId: 'ben', round: 1 }, 5),
      'Undone: Ben, round 1: 5 in place of 2',
    ],
    [({ game }) => deleteRoundDraft(game, 2), 'Undone: Delete round 2'],
    [() => ({ kind: 'column', columnId: 'cy', removed: true }), 'Undone: Remove Cy'],
    [() => ({ kind: 'claim', columnId: 'cy' }), 'Undone: Claim Cy'],
  ])('Undo says what it took back (%#)', (draftOn, words) => {
    const card = three();
    const step = stepToUndo(card.play(draftOn(card)).game, card.entries);
    expect(describeUndone(card.undo().game, step)).toBe(words);
  });
});

describe('finishing', () => {
  test.each([null, 'yahtzee', '501', 'bank', 'basketball'])('%s without scores has no result', (type) => {
    const { game, places } = new TestGame(type).play(FINISH);
    expect([game.headline, places]).toEqual(['No result', [null, null]]);
  });

  test('a broken tie is remembered through Reopen, and decides nothing until the next finish', () => {
    const card = cardOf(['Ana', 'Ben'], [[5, 5]]).play(
      { kind: 'finish', tieBreak: ['ben'] },
      { kind: 'reopen' },
    );
    expect([card.game.tieBreak, card.places]).toEqual([['ben'], [1, 1]]);
  });
});

describe('a log in format 1 keeps its places', () => {
  const late = (): Card =>
    cardOf(['Ana', 'Ben'], [[20, 25], [20]], 'skyjo').play({
      kind: 'column',
      columnId: 'eve',
      label: 'Eve',
      startingScore: 25,
    });

  test('its starting score covers all before the first score', () => {
    expect(enter(enter(late(), 2, [null, 25]), 3, [1, 1, 1]).play(FINISH).places).toEqual([2, 3, 1]);
  });

  test('its starting score alone takes a place', () => {
    const card = enter(late().play({ kind: 'column', columnId: 'eve', sittingOut: true }), 2, [null, 25]);
    expect(card.play(FINISH).places).toEqual([2, 3, 1]);
  });
});
