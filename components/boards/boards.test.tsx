import { BUILT_IN_TYPES, type Game, rulesKeyOf } from '@game-night/core';
import { TestGame } from '@game-night/core/testing';
import { fireEvent, screen } from '@testing-library/react-native';
import * as ScreenOrientation from 'expo-screen-orientation';
import { useState } from 'react';

import { renderScreen } from '@/test/renderScreen';

import { boardFor } from './registry';

jest.mock('expo-screen-orientation', () => ({
  ...jest.requireActual('expo-screen-orientation'),
  lockAsync: jest.fn(async () => {}),
  unlockAsync: jest.fn(async () => {}),
}));

function Table({ played, canScore }: { played: TestGame; canScore: boolean }) {
  const [game, setGame] = useState(played.game);
  const { Board } = boardFor(rulesKeyOf(game.type));
  return (
    <Board
      game={game as Game<never>}
      columns={game.columns}
      myColumnId={undefined}
      canScore={canScore}
      play={(...drafts) => setGame(played.play(...drafts).game)}
      onColumnPress={() => {}}
      actions={null}
    />
  );
}

async function open(id: string, names = ['Ana', 'Ben', 'Cy'], canScore = true) {
  const played = new TestGame(id, names);
  renderScreen(<Table played={played} canScore={canScore} />);
  await screen.findAllByText(/Ana/);
  return played;
}

function press(...names: (string | RegExp)[]) {
  for (const name of names) fireEvent.press(screen.getByRole('button', { name }));
}

test('Yahtzee scores entered dice in one tap, and corrects a box without them', async () => {
  const played = await open('yahtzee');
  press('3', '3', '3', '4', '6', 'Remove the last die', '5', 'Ana, 3 of a kind, score 18');
  expect(played.totals).toEqual([18, 0, 0]);
  expect(screen.getByLabelText('Dice: none')).toBeOnTheScreen();
  press('Ana, 3 of a kind, 18');
  fireEvent.press(await screen.findByRole('button', { name: '21' }));
  expect(played.totals).toEqual([21, 0, 0]);
});

test('a sheet too narrow for everyone follows the turn, and can be paged', async () => {
  await open('cricket', ['Ana', 'Ben', 'Cy', 'Dee', 'Eli', 'Flo']);
  expect(screen.queryByLabelText('Dee, 20, 0 marks')).toBeNull();
  press('End turn', 'End turn', 'End turn', '20');
  expect(screen.getByLabelText('Dee, 20, 1 mark')).toBeOnTheScreen();
  press('Later players');
  expect(screen.getByLabelText('Ana, 20, 0 marks')).toBeOnTheScreen();
});

test('Bank changes its keys with the phase', async () => {
  const played = await open('bank');
  expect(screen.getByRole('button', { name: 'Double' })).toBeDisabled();
  press('7, +70', '5', '5', 'Double', 'Bank for Ben', '7, BUST');
  expect(played.totals).toEqual([0, 160, 0]);
  expect(screen.getByLabelText('Pot 0')).toBeOnTheScreen();
});

test('Left Right Center moves the chips die by die', async () => {
  const played = await open('left-right-center');
  press('Left', 'Center', 'Dot');
  expect(played.totals).toEqual([1, 4, 3]);
  expect(screen.getByText('Ben rolls 3 dice')).toBeOnTheScreen();
});

test('a ring counts for one dart, and there is no treble bull', async () => {
  const played = await open('301');
  fireEvent.press(screen.getByRole('radio', { name: 'Treble' }));
  expect(screen.getByRole('button', { name: 'Bull' })).toBeDisabled();
  press('20', '20');
  expect(played.totals).toEqual([221, 301, 301]);
});

test('the sideline board turns the phone, and lets it go on leaving', async () => {
  const played = await open('basketball', ['Ana', 'Ben']);
  press(/^\+1 for Ben/, '+3 for Ana', 'Full screen');
  expect(played.totals).toEqual([3, 1]);
  expect(ScreenOrientation.lockAsync).toHaveBeenCalledTimes(1);
  screen.unmount();
  expect(ScreenOrientation.unlockAsync).toHaveBeenCalledTimes(1);
});

const ONE_OF_EACH = new Map(BUILT_IN_TYPES.map((type) => [type.rulesKey, type.id]));
ONE_OF_EACH.delete('scorecard');

test.each([...ONE_OF_EACH.values()])('a follower of %s can press only the names', async (id) => {
  await open(id, ['Ana', 'Ben'], false);
  const others = screen.getAllByRole('button').length - screen.queryAllByLabelText('Full screen').length;
  expect(others).toBe(2);
});
