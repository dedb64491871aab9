import { render, screen } from '@testing-library/react-native';
import { press, type } from '@/test/user';

import { App } from '../App';

async function openSettings() {
  render(<App />);
  await press('Me: Settings');
}

test('a guest changes their name and colour', async () => {
  await openSettings();
  await press(/^Name and colour/);
  await type('Name', ' ');
  await press('Save');
  expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();

  await type('Name', ' Ana ');
  await press('Mint', 'radio');
  await press('Save');
  expect(await screen.findByRole('button', { name: 'Name and colour: Ana, Mint' })).toBeOnTheScreen();
});

test('a phone takes another server address, and refuses what is not one', async () => {
  await openSettings();
  await press(/^Server/);
  await type('Server address', 'not an address');
  await press('Save');
  expect(await screen.findByText(/^Enter the server’s address/)).toBeOnTheScreen();

  await type('Server address', 'Scores.Example.com/live');
  await press('Save');
  expect(await screen.findByText('https://scores.example.com')).toBeOnTheScreen();
});

test('a failed purchase leaves the user on the free plan, and says so', async () => {
  await openSettings();
  await press('Subscribe');
  expect(await screen.findByText(/You have not been charged/)).toBeOnTheScreen();
  expect(screen.getByText('Free')).toBeOnTheScreen();
});

test('an empty sign-in form says what each field lacks', async () => {
  await openSettings();
  await press('Sign in to share live');
  await press('Sign in');
  expect(await screen.findByText(/^Enter an email address/)).toBeOnTheScreen();
  expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
});
