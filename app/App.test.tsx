import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, Linking } from 'react-native';

import { App } from './App';

test('the app starts, and a tab opens its screen', async () => {
  render(<App />);
  fireEvent.press(await screen.findByRole('tab', { name: 'Toolbox' }));

  expect(await screen.findByRole('heading', { name: 'Toolbox' })).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Toolbox' })).toBeSelected();
});

test("a link opens its screen, and Android's back button leads from there to the tabs", async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce('gamenight://app/tools?names=Ana%0ABen#fragment');
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  render(<App />);
  fireEvent.press(await screen.findByRole('radio', { name: 'Teams' }));
  expect(screen.getByRole('checkbox', { name: 'Ben' })).toBeChecked();
  expect(screen.queryByRole('tab', { name: 'Toolbox' })).toBeNull();

  act(() => void listen.mock.calls.findLast(([, onBack]) => onBack()));

  expect(await screen.findByRole('tab', { name: 'Toolbox' })).toBeOnTheScreen();
});
