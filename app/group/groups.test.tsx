import { render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { press, type } from '@/test/user';

import { App } from '../App';

async function openNewGroup() {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce('gamenight://app/groups');
  render(<App />);
  await press('New group');
  await type('Group name', 'Friday Table');
  await type('Your name on its roster', 'Ana');
  await press('Create group');
  await screen.findByRole('button', { name: 'Ana (you), Owner, 0 wins' });
}

test('several players are added at once, and a name that is there offers that player', async () => {
  await openNewGroup();
  await press('Add player');
  await type('Names', 'Ben, Zoë');
  await press('Add 2 players');
  await press('Options for Zoë');
  await press(/^Retire/);
  expect(await screen.findByRole('heading', { name: 'Retired' })).toBeOnTheScreen();

  await press('Add player');
  await type('Names', ' ZOE');
  await press('Bring back');
  expect(await screen.findByText('Zoë is already on the roster.')).toBeOnTheScreen();
  await press('Close');
  expect(screen.getByText('3 players')).toBeOnTheScreen();
});

test('house rules are saved with their author, and an earlier version is restored', async () => {
  await openNewGroup();
  await press('House rules', 'tab');
  await press('Write house rules');
  await type('Rules for every game', 'Aces are low.');
  await press('Save');
  expect(await screen.findByText(/^You · Today/)).toBeOnTheScreen();

  await press('Edit rules for every game');
  await type('Rules for every game', 'x'.repeat(20_001));
  expect(screen.getByText('House rules hold at most 20,000 characters.')).toBeOnTheScreen();
  await type('Rules for every game', 'Aces are high.');
  await press('Save');
  await press('Edit rules for every game');
  await press(/^Versions/);
  await press('Restore');
  await press('Back');
  expect(await screen.findByLabelText('Rules for every game')).toHaveDisplayValue('Aces are low.');
});

test('a guest renames a group, and deletes it only after being told what goes with it', async () => {
  await openNewGroup();
  await press('Group settings');
  await press(/^Name/);
  await type('Group name', ' ');
  await press('Save');
  expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
  await type('Group name', 'Cabin');
  await press('Save');
  await screen.findByText('Cabin');

  await press('Delete group');
  expect(await screen.findByText(/all of its games are deleted/)).toBeOnTheScreen();
  await press('Delete');
  expect(await screen.findByText('Gather your table')).toBeOnTheScreen();
});
