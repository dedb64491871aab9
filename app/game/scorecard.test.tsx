import { act, render, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { AppState } from 'react-native';

import * as ScoreTextModule from '@/components/scorecard/ScoreText';
import { press, type } from '@/test/user';

import { App } from '../App';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => undefined),
  notificationAsync: jest.fn(async () => undefined),
}));

async function enter(...keys: string[]) {
  for (const key of keys) await press(key);
}

beforeEach(async () => {
  render(<App />);
  await press('Quick Game');
});

test('a sum is saved with a haptic, and Undo takes it back', async () => {
  await enter('9', 'Plus', '3', 'Next');
  expect(screen.getByLabelText('Player 1: total 12, 1st')).toBeOnTheScreen();
  expect(screen.getByLabelText('Player 2, round 1: blank, selected')).toBeOnTheScreen();
  expect(Haptics.impactAsync).toHaveBeenCalled();

  await press('Undo');
  expect(screen.getByLabelText('Player 1, round 1: blank, selected')).toBeOnTheScreen();
});

test('a digit redraws one number on the card', async () => {
  await enter('4', 'Next', '3', 'Next');
  const drawn = jest.spyOn(ScoreTextModule, 'ScoreText');
  await enter('2');
  expect(drawn).toHaveBeenCalledTimes(1);
  drawn.mockRestore();
});

test('a half-typed number is saved when the app is hidden, and typing goes on afterwards', async () => {
  await enter('1');
  act(() =>
    jest
      .mocked(AppState.addEventListener)
      .mock.calls.forEach(([type, listener]) => type === 'change' && listener('background')),
  );
  expect(screen.getByLabelText('Player 1: total 1, 1st')).toBeOnTheScreen();
  await enter('2', 'Next');
  expect(screen.getByLabelText('Player 1: total 12, 1st')).toBeOnTheScreen();
});

test('a guest who claims a named column keeps that name in the result', async () => {
  await press('Edit Player 3');
  await type('Add names', 'Ana');
  await press('This is me: Ana', 'checkbox');
  await press('Done · 4 players');
  expect(screen.getAllByLabelText(/^Edit /)[0]).toHaveAccessibleName('Edit Ana, you');

  await enter('7', 'Finish');
  await type('Game name', 'skipbo');
  await press('Save result');
  expect(await screen.findByRole('heading', { name: 'Ana won' })).toBeOnTheScreen();
  expect(screen.getByText('Skip-Bo · Today')).toBeOnTheScreen();
});
