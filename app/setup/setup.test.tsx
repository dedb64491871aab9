import { render, screen } from '@testing-library/react-native';
import { press, type } from '@/test/user';

import { App } from '../App';

const button = (name: string) => screen.findByRole('button', { name });

async function search(query: string) {
  render(<App />);
  await press('New Game', 'tab');
  await type('Search games', query);
}

test('a table that is too large is told how to fit, and plays in teams', async () => {
  await search('CORN hole');
  await press('Cornhole');
  await type('Add names', 'Ana, Ben, Cy, ana');
  await press('Start');
  expect(await screen.findByRole('alert')).toHaveTextContent(/Ana is there twice/);

  await type('Add names', 'Ana, Ben, Cy, Dee');
  await press('Start');
  expect(await screen.findByText(/Cornhole has room for 2 sides/)).toBeOnTheScreen();

  await press('Move Dee up');
  await press(/Play in teams/, 'switch');
  await press('Start');
  expect(await screen.findAllByLabelText(/Ana & Dee/)).not.toHaveLength(0);
  expect(screen.queryByLabelText('Add names')).toBeNull();
});

test('going back asks before typed names are lost', async () => {
  await search('hearts');
  await press('Hearts');
  await type('Add names', 'Ana');
  await press('Back');
  await press('Keep editing');
  expect(screen.getByLabelText('Add names')).toHaveDisplayValue('Ana');

  await press('Back');
  await press('Discard');
  expect(await button('Hearts')).toBeOnTheScreen();
});

test('the builder takes the name that was searched for, checks its fields and leads to the players', async () => {
  await search('Farkle');
  await press('Build a custom game');
  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Farkle');
  await type('Target score', 'ten');
  await press('Save');
  expect(await screen.findByRole('alert')).toHaveTextContent(/A target is a whole number/);

  await type('Target score', '10,000');
  await press('Save');
  expect(await screen.findByLabelText('Add names')).toBeOnTheScreen();
  expect(screen.getByLabelText('Target score')).toHaveDisplayValue('10000');
});
