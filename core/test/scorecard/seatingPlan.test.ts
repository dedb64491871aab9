import { expect, test } from 'vitest';

import {
  builtInType,
  endRoundDraft,
  movedItem,
  planOf,
  QUICK_SETUP,
  type Scorecard,
  scoreDraft,
  seatingDrafts,
  type SeatingPlan,
  splitNames,
  startGame,
  withNewcomers,
  withoutSeat,
  withSeatKept,
} from '../../src';
import { openGuest } from '../store/guest';

async function openTable(setup = QUICK_SETUP) {
  const { library } = await openGuest();
  const id = startGame(library, setup);
  const game = () => library.games.log(id).view.get().game as Scorecard;
  const plan = (typed: string, tapped = 0) =>
    withNewcomers(
      planOf(game(), 'guest', game().columns[tapped]!.id),
      game(),
      splitNames(typed).map((name) => ({ name })),
    );
  function save(planned: SeatingPlan, start: number | null = null) {
    void library.appendGame(id, seatingDrafts(library, game(), planned, start));
    return game().columns.map(({ name, total }) => `${name} ${total}`);
  }
  function playRound(...scores: (number | null)[]) {
    const round = game().detail.currentRound;
    const drafts = game().columns.flatMap(({ id: columnId }, seat) =>
      scores[seat] == null ? [] : scoreDraft(game(), { columnId, round }, scores[seat]),
    );
    void library.appendGame(id, [...drafts, endRoundDraft(game(), round)]);
  }
  return { library, id, game, plan, save, playRound };
}

test.each([
  'Ana, Ben, Cy',
  ' Ana;Ben ,, Cy,',
  'Ana\r\nBen\r\n\r\nCy\r\n',
  'Ana\tBen\tCy',
  '1. Ana\n2) Ben\n• Cy',
])('%j seats three, and the fourth column goes', async (typed) => {
  const { plan, save } = await openTable();
  expect(save(plan(typed, 2))).toEqual(['Ana 0', 'Ben 0', 'Cy 0']);
});

test('more names add columns, twelve colours differ, and one Undo takes it all back', async () => {
  const { library, id, game, plan, save } = await openTable();
  expect(save(plan([...'ABCDEFGHIJKL'].join()))).toHaveLength(12);
  expect(new Set(game().columns.map(({ color }) => color)).size).toBe(12);
  void library.appendGame(id, [{ kind: 'undo', target: game().undoTarget! }]);
  expect(game().columns.map(({ name }) => name)).toEqual(['Player 1', 'Player 2', 'Player 3', 'Player 4']);
});

test('one name goes to the column that was tapped, and settles nothing', async () => {
  const { plan, save } = await openTable();
  expect(save(plan('Cy', 2))).toEqual(['Player 1 0', 'Player 2 0', 'Cy 0', 'Player 4 0']);
});

test.each([
  ['Ana, Cy, Dee', ['Ana 1', 'Cy 3', 'Dee 4']],
  ['Ana, Ben, Cy, Dee', ['Ana 1', 'Ben 0', 'Cy 3', 'Dee 4']],
  ['Ana, Cy', ['Ana 1', 'Player 2 0', 'Cy 3', 'Player 4 4']],
])('after a round with a blank, %s take the columns that scored first', async (typed, columns) => {
  const { plan, save, playRound } = await openTable();
  playRound(1, null, 3, 4);
  expect(save(plan(typed))).toEqual(columns);
});

test('seats can be kept unnamed, moved, removed and claimed', async () => {
  const { game, plan, save } = await openTable();
  const named = plan('Ana, Ben');
  const [ana, ben, third] = named.seats;
  const kept = withSeatKept(named, third!.key);
  const planned = { ...withoutSeat(kept, kept.seats[3]!), ownKey: ben!.key };
  expect(save({ ...planned, seats: movedItem(planned.seats, 1, 0) })).toEqual([
    'Ben 0',
    'Ana 0',
    'Player 3 0',
  ]);
  expect(game().columns.map(({ claimedBy }) => claimedBy)).toEqual(['guest', null, null]);
  expect(withoutSeat(named, ana!).seats[0]).toEqual({ key: ana!.key, column: ana!.column });
});

test('only a newcomer takes the starting score', async () => {
  const { game, plan, save, playRound } = await openTable({ ...QUICK_SETUP, seats: [{}, {}, {}] });
  playRound(5, 7);
  expect(save(plan('Ana, Ben, Cy, Dee'), 6)).toEqual(['Ana 5', 'Ben 7', 'Cy 6', 'Dee 6']);
  expect(game().columns.map(({ fromRound }) => fromRound)).toEqual([null, null, 2, 2]);
});

test('a name twice, too many and too few are refused with the reason', async () => {
  const { plan, save } = await openTable({ ...QUICK_SETUP, gameType: builtInType('wizard')! });
  expect(() => plan('Zoë, Ben, ZOE')).toThrow('Zoë is already playing');
  expect(() => plan('a, b, c, d, e, f, g')).toThrow('room for 6 players');
  expect(() => save(plan('Ana, Ben'))).toThrow('Wizard needs at least 3 players');
});
