import { createGroup } from '@game-night/core';
import { act, screen } from '@testing-library/react-native';
import { useEffect } from 'react';

import { useLibrary } from '@/hooks/store/useDevice';
import { playSound } from '@/services/sound';
import { comeToForeground } from '@/test/appState';
import { renderScreen } from '@/test/renderScreen';
import { press, type } from '@/test/user';

import { Toolbox } from './Toolbox';

jest.mock('@/services/sound');

/** A phone's clock moves on in the background while its timeouts stand still. */
async function sleepInBackground(seconds) {
  jest.setSystemTime(Date.now() + seconds * 1000);
  comeToForeground();
  await act(() => jest.advanceTimersByTimeAsync(200));
}

test('the timer is right after the background, and buzzes once', async () => {
  renderScreen(<Toolbox />);
  await press('2:00', 'radio');
  await press('Start');

  await sleepInBackground(90);
  expect(screen.getByRole('timer')).toHaveTextContent('0:30');
  expect(playSound).not.toHaveBeenCalled();

  await sleepInBackground(40);
  await act(() => jest.advanceTimersByTimeAsync(120_000));
  expect(screen.getByRole('timer')).toHaveTextContent('0:00');
  expect(jest.mocked(playSound).mock.calls).toEqual([['buzzer']]);
});

function ToolboxWithGroup() {
  const library = useLibrary();
  useEffect(() => void createGroup(library, 'Friday Table', 'Ana'), [library]);
  return <Toolbox names={['Zed']} />;
}

test("the shuffler takes a group's roster and typed names", async () => {
  renderScreen(<ToolboxWithGroup />);
  await press('Teams', 'radio');
  await press('Use a roster');
  await press(/Friday Table/);
  await screen.findByRole('checkbox', { name: 'Ana' });
  await type('Add names', 'Ben');
  await press('Add');
  await press('Shuffle');

  expect(screen.getAllByText(/^Team \d$/)).toHaveLength(2);
  expect(screen.queryByText('Zed')).toBeNull();
});
