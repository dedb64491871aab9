import { createGroup } from '@game-night/core';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useEffect } from 'react';

import { useLibrary } from '@/hooks/store/useDevice';
import { playSound } from '@/services/sound';
import { comeToForeground } from '@/test/appState';
import { renderScreen } from '@/test/renderScreen';

import { Toolbox } from './Toolbox';

jest.mock('@/services/sound');
jest.useFakeTimers();

const press = async (role, name) => fireEvent.press(await screen.findByRole(role, { name }));

/** A phone's clock moves on in the background while its timeouts stand still. */
async function sleepInBackground(seconds) {
  jest.setSystemTime(Date.now() + seconds * 1000);
  comeToForeground();
  await act(() => jest.advanceTimersByTimeAsync(200));
}

test('the timer is right after the background, and buzzes once', async () => {
  renderScreen(<Toolbox />);
  await press('radio', '2:00');
  await press('button', 'Start');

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
  await press('radio', 'Teams');
  await press('button', 'Use a roster');
  await press('button', /Friday Table/);
  await screen.findByRole('checkbox', { name: 'Ana' });
  fireEvent.changeText(screen.getByLabelText('Add names'), 'Ben');
  await press('button', 'Add');
  await press('button', 'Shuffle');

  expect(screen.getAllByText(/^Team \d$/)).toHaveLength(2);
  expect(screen.queryByText('Zed')).toBeNull();
});
