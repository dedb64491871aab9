import { fireEvent, render, screen } from '@testing-library/react-native';

import { App } from './App';

test('the app starts, and a tab opens its screen', async () => {
  render(<App />);
  fireEvent.press(await screen.findByRole('tab', { name: 'Toolbox' }));

  expect(await screen.findByRole('heading', { name: 'Toolbox' })).toBeVisible();
  expect(screen.getByRole('tab', { name: 'Toolbox' })).toBeSelected();
});
