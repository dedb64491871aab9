import { fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '@/app/App';

const press = async (name: string | RegExp) => fireEvent.press(await screen.findByRole('button', { name }));
const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

test('a guest builds a playlist and starts a night of it', async () => {
  render(<App />);
  fireEvent.press(await screen.findByRole('tab', { name: 'Groups' }));
  await press('New group');
  await type('Group name', 'Family');
  await type('Your name on its roster', 'Ana');
  await press('Create group');
  fireEvent.press(await screen.findByRole('tab', { name: 'Playlists' }));
  await press('New playlist');
  await type('Playlist name', 'Sunday');
  await press('Create');
  for (const game of ['Uno', 'Wizard']) {
    await press('Add a game');
    await type('Search games', game);
    await press(game);
  }
  await press('Move Wizard up');
  await press('Pick tonight’s players');
  await type('Add names', 'ana, Ben');
  await press('Start the night');

  expect(await screen.findByText(/Wizard needs at least 3 players/)).toBeOnTheScreen();
  await press('Skip Wizard');
  expect(await screen.findByRole('button', { name: 'Start Uno' })).toBeOnTheScreen();
  expect(screen.getByText('Ana and Ben')).toBeOnTheScreen();
});
