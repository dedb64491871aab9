import { render, screen } from '@testing-library/react-native';

import { App } from '@/app/App';
import { press, type } from '@/test/user';

async function openPlaylistOf(games: string[]) {
  render(<App />);
  await press('Groups', 'tab');
  await press('New group');
  await type('Group name', 'Family');
  await type('Your name on its roster', 'Ana');
  await press('Create group');
  await press('Playlists', 'tab');
  await press('New playlist');
  await type('Playlist name', 'Sunday');
  await press('Create');
  for (const game of games) {
    await press('Add a game');
    await type('Search games', game);
    await press(game);
  }
}

test('a guest builds a playlist and starts a night of it', async () => {
  await openPlaylistOf(['Uno', 'Wizard']);
  await press('Move Wizard up');
  await press('Pick tonight’s players');
  await type('Add names', 'ana, Ben');
  await press('Start the night');

  expect(await screen.findByText(/Wizard needs at least 3 players/)).toBeOnTheScreen();
  await press('Skip Wizard');
  expect(await screen.findByRole('button', { name: 'Start Uno' })).toBeOnTheScreen();
  expect(screen.getByText('Ana and Ben')).toBeOnTheScreen();
});

test('a match in a night counts for its players, and for the keeper’s side in the season', async () => {
  await openPlaylistOf(['Baseball']);
  await press('Pick tonight’s players');
  await type('Add names', 'Ben, Ana');
  await press('Start the night');
  await press('Start Baseball');
  expect(await screen.findByPlaceholderText('Ana')).toHaveAccessibleName('Your team');
  await type('Opponent', 'Owls');
  await type('Season', 'Summer');
  await press('Start');
  await press('Run +1 for Owls, now 0');
  await press('Finish');
  await press('Save result');
  await press('See the night’s standings');
  expect(await screen.findByText('Ben wins the night')).toBeOnTheScreen();

  for (let depth = 0; depth < 3; depth++) await press('Back');
  await press('Stats', 'tab');
  await press('Season');
  expect(await screen.findByRole('radio', { name: 'Summer' })).toBeChecked();
  expect(screen.getByLabelText('Ana, Baseball: 0 wins, 1 loss, 0 draws')).toBeOnTheScreen();
  expect(screen.getByLabelText('Owls: Won 0, Lost 1, Drawn 0')).toBeOnTheScreen();
});
