import { describe, expect, it } from 'vitest';

import {
  deleteRoundDraft,
  type Game,
  GameReplay,
  insertRoundDraft,
  latePlays,
  type LoggedGameEntry,
  replayGame,
  reviewDrafts,
  type Scorecard,
  scoreDraft,
  type Verdict,
} from '../../src';
import { entryAt, type GameDraft, TestGame } from '../support';

/** A keeps the score and goes offline, and B takes over. Each sees only their own play until `reunite`. */
class TwoKeepers {
  private readonly stored: LoggedGameEntry[];
  private readonly atParting: LoggedGameEntry[];
  private readonly unsent: LoggedGameEntry[] = [];
  private stamp = 1_000;

  constructor(private readonly before: TestGame) {
    this.atParting = [...before.entries];
    this.stored = [...before.entries];
    this.b({ kind: 'takeover', term: 1 } as GameDraft);
  }

  get game() {
    return replayGame(this.before.game.info, this.stored) as Scorecard;
  }

  get totals() {
    return this.game.columns.map(({ total }) => total);
  }

  get plays() {
    return latePlays(this.game, this.stored);
  }

  a(...drafts: GameDraft[]) {
    this.unsent.push(...drafts.map((draft) => entryAt(++this.stamp, draft)));
    return this;
  }

  b(...drafts: GameDraft[]) {
    const step = `s${this.stamp}`;
    for (const draft of drafts) {
      const entry = { ...entryAt(++this.stamp, draft, step), authorId: 'second', term: 1 };
      const completed = new GameReplay(this.before.game.info, this.stored).completed(entry);
      this.stored.push({ ...completed, seq: this.stored.length + 1 });
    }
    return this;
  }

  hand(keeper: 'a' | 'b', round: number, scores: number[]) {
    scores.forEach((value, seat) => {
      const game =
        keeper === 'b' ? this.game : replayGame(this.game.info, [...this.atParting, ...this.unsent]);
      this[keeper](scoreDraft(game as Scorecard, { columnId: game.columns[seat]!.id, round }, value));
    });
    return this;
  }

  reunite() {
    for (const entry of this.unsent.splice(0)) this.stored.push({ ...entry, seq: this.stored.length + 1 });
    return this;
  }

  answer(verdict: Verdict, plays = this.plays) {
    return this.b(...reviewDrafts(this.game, plays, verdict));
  }
}

const cellsOf = ({ rows }: Game) => rows.map(({ cells }) => cells.join());

describe('on a scorecard', () => {
  function afterRoundOne() {
    const card = new TestGame(null, ['Ana', 'Ben', 'Cy', 'Dee']);
    card.game.columns.forEach(({ id }, seat) =>
      card.play({ kind: 'score', columnId: id, round: 1, value: seat + 1 }),
    );
    return new TwoKeepers(card);
  }
  const twoHands = () => afterRoundOne().hand('a', 2, [10, 20, 30, 40]).hand('b', 2, [5, 20, 7, 8]).reunite();

  it('asks about a round, with names', () => {
    expect(twoHands().plays).toMatchObject([
      {
        title: 'Round 2',
        theirs: 'Ana 10, Ben 20, Cy 30, Dee 40',
        ours: 'Ana 5, Ben 20, Cy 7, Dee 8',
        canKeepBoth: true,
      },
    ]);
  });

  it.each<[Verdict, number[]]>([
    ['both', [16, 42, 40, 52]],
    ['count', [11, 22, 33, 44]],
    ['ignore', [6, 22, 10, 12]],
  ])('answering "%s" gives %j, until Undo', (verdict, totals) => {
    const keepers = twoHands().answer(verdict);
    expect([keepers.totals, keepers.plays]).toEqual([totals, []]);
    keepers.b({ kind: 'undo', target: keepers.game.undoTarget! });
    expect([keepers.totals, keepers.plays.length]).toEqual([[6, 22, 10, 12], 1]);
  });

  it('keeps both rounds in the order that they were played', () => {
    const { game } = twoHands().answer('both');
    expect(cellsOf(game)).toEqual(['1,2,3,4', '10,20,30,40', '5,20,7,8']);
    expect(game).toMatchObject({ progress: 'Round 4', dealerId: 'dee' });
  });

  it('does not mix another hand into a round that the new keeper is entering', () => {
    const keepers = afterRoundOne().hand('a', 2, [10, 20, 30, 40]).hand('b', 2, [5]).reunite();
    expect(cellsOf(keepers.game)[1]).toBe('5,,,');
  });

  it('asks about a score typed over one that arrived unseen, but not about a correction', () => {
    const keepers = afterRoundOne().hand('a', 2, [10]);
    const halfTyped = scoreDraft(keepers.game, { columnId: 'ana', round: 2 }, 5);
    expect(keepers.reunite().b(halfTyped).plays).toMatchObject([{ theirs: 'Ana 10', ours: 'Ana 5' }]);
    expect(afterRoundOne().hand('a', 2, [10]).reunite().hand('b', 2, [5]).plays).toEqual([]);
  });

  it('has nothing to review where a correction ends at what the new keeper entered', () => {
    const keepers = afterRoundOne().hand('a', 2, [10]).hand('a', 2, [15]).hand('b', 2, [15]).reunite();
    expect([keepers.game.lateEntries, keepers.totals[0]]).toEqual([[], 16]);
  });

  it('does not offer two rounds for a correction of an old score', () => {
    const keepers = afterRoundOne().hand('a', 1, [9]).reunite();
    expect(keepers.plays).toMatchObject([{ title: 'Round 1', replacesOurs: true, canKeepBoth: false }]);
    expect(keepers.answer('count').totals).toEqual([9, 2, 3, 4]);
  });

  it('lets a saved result stand until its keeper accepts the change', () => {
    const keepers = afterRoundOne().hand('a', 2, [100]).b({ kind: 'finish' }).reunite();
    expect(keepers.game.headline).toBe('Dee won');
    expect(keepers.b({ kind: 'reopen' }).b({ kind: 'finish' }).game.headline).toBe('Dee won');
    expect(keepers.answer('count').game.headline).toBe('Ana won');
  });

  it('keeps in a result the late scores that its keeper saw', () => {
    const keepers = afterRoundOne().hand('a', 2, [100]).reunite().b({ kind: 'finish' });
    expect([keepers.game.headline, keepers.plays]).toEqual(['Ana won', []]);
  });

  it('holds a round that was inserted apart, although the new keeper has inserted one too', () => {
    const keepers = afterRoundOne();
    const insertion = insertRoundDraft(keepers.game, 1);
    keepers.a(insertion).hand('a', 1, [10, 20, 30, 40]).reunite();
    expect(cellsOf(keepers.game)).toEqual(['1,2,3,4']);
    keepers.b(insertion).hand('b', 1, [5, 5, 5, 5]);
    expect(keepers.plays).toMatchObject([{ title: 'A round before round 2', replacesOurs: false }]);
    expect(cellsOf(keepers.answer('count').game)).toEqual(['5,5,5,5', '10,20,30,40', '1,2,3,4']);
  });

  it('asks about scores in a round that was deleted without them, and only then', () => {
    const unseen = afterRoundOne().hand('a', 2, [10, 20, 30, 40]).hand('b', 2, [10]);
    unseen.b(deleteRoundDraft(unseen.game, 2)).reunite();
    expect(unseen.answer('count').totals).toEqual([11, 22, 33, 44]);
    const seen = afterRoundOne().hand('a', 2, [10, 20, 30, 40]).reunite();
    expect(seen.b(deleteRoundDraft(seen.game, 2)).plays).toEqual([]);
  });
});

describe('in turns', () => {
  const darts = (segment: number) => Array<GameDraft>(3).fill({ kind: 'dart', segment, multiplier: 1 });
  const parted = () => new TwoKeepers(new TestGame('501', ['Pat', 'Quinn'])).a(...darts(20));
  const caughtUp = () =>
    parted()
      .b({ kind: 'next' }, ...darts(5), ...darts(1))
      .reunite();

  it('counts a late turn for its thrower, and leaves the later ones with theirs', () => {
    const keepers = caughtUp();
    expect(keepers.plays).toMatchObject([{ title: 'Pat’s turn', theirs: '20, 20, 20', ours: 'No score' }]);
    expect(keepers.answer('count').totals).toEqual([438, 486]);
    expect(cellsOf(keepers.game)).toEqual(['60,15', '3,']);
    expect(keepers.b(...darts(2)).totals).toEqual([438, 480]);
  });

  it('counts both turns where the new keeper played on without ending one', () => {
    expect(
      parted()
        .b(...darts(1), ...darts(5))
        .reunite()
        .answer('count').totals,
    ).toEqual([438, 486]);
  });

  it('replays a review in format 1 where it was made', () => {
    const keepers = caughtUp();
    const accept = keepers.game.lateEntries.map(({ id }) => id);
    expect(keepers.b({ kind: 'review', accept, dismiss: [] }).totals).toEqual([498, 426]);
  });
});

it('late baskets land in their own quarters', () => {
  const basket = (columnId: string, value: number): GameDraft => ({ kind: 'point', columnId, value });
  const keepers = new TwoKeepers(new TestGame('basketball', ['Owls', 'Hawks']))
    .a(basket('owls', 2), basket('owls', 3), { kind: 'next' }, basket('hawks', 1))
    .b(basket('hawks', 2), { kind: 'next' }, { kind: 'next' }, basket('owls', 1))
    .reunite();
  expect(keepers.plays).toMatchObject([
    { title: '1st quarter', theirs: 'Owls +5', ours: 'Hawks +2' },
    { title: '2nd quarter', theirs: 'Hawks +1' },
  ]);
  expect(cellsOf(keepers.answer('count').game)).toEqual(['5,2', '0,1', '1,0']);
});

it('a late Yahtzee box takes the place of what the new keeper wrote there', () => {
  const keepers = new TwoKeepers(new TestGame('yahtzee'))
    .a({ kind: 'dice', columnId: 'ana', box: 'sixes', dice: [6, 6, 6, 1, 2] })
    .b({ kind: 'box', columnId: 'ana', box: 'sixes', value: 6 })
    .reunite();
  expect(keepers.answer('count').totals).toEqual([18, 0]);
});
