import { fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '../App';

const press = async (name: string | RegExp) => fireEvent.press(await screen.findByRole('button', { name }));

async function openSettings() {
  render(<App />);
  await press('Me: Settings');
}

test('a guest changes their name and colour', async () => {
  await openSettings();
  await press(/^Name and colour/);
  fireEvent.changeText(await screen.findByLabelText('Name'), ' ');
  await press('Save');
  expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();

  fireEvent.changeText(screen.getByLabelText('Name'), ' Ana ');
  fireEvent.press(screen.getByRole('radio', { name: 'Mint' }));
  await press('Save');
  expect(await screen.findByRole('button', { name: 'Name and colour: Ana, Mint' })).toBeOnTheScreen();
});

test('a phone takes another server address, and refuses what is not one', async () => {
  await openSettings();
  await press(/^Server/);
  fireEvent.changeText(await screen.findByLabelText('Server address'), 'not an address');
  await press('Save');
  expect(await screen.findByText(/^Enter the server’s address/)).toBeOnTheScreen();

  fireEvent.changeText(screen.getByLabelText('Server address'), 'Scores.Example.com/live');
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
