import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text, View } from 'react-native';

import { Button } from './Button';
import { TapKey } from './TapKey';

const onPress = jest.fn();
const wait = (milliseconds: number) => act(() => jest.advanceTimersByTime(milliseconds));
const key = (label: string, meaning?: string) => (
  <TapKey key={label} meaning={meaning} onPress={() => onPress(label)}>
    <Text>{label}</Text>
  </TapKey>
);

function tap(name: string, pageX = 100) {
  fireEvent.press(screen.getByRole('button', { name }), { nativeEvent: { pageX, pageY: 100 } });
  wait(150);
}

beforeEach(() => {
  wait(1_000);
  onPress.mockClear();
});

test('a button acts once on a double tap, and again after a moment', () => {
  render(<Button label="Save" onPress={onPress} />);
  tap('Save');
  tap('Save');
  expect(onPress).toHaveBeenCalledTimes(1);
  wait(100);
  tap('Save');
  expect(onPress).toHaveBeenCalledTimes(2);
});

test('keys count every tap, also on both sides of the line between two', () => {
  render(<>{[key('1'), key('2')]}</>);
  tap('1');
  tap('1');
  tap('2', 105);
  expect(onPress.mock.calls.flat()).toEqual(['1', '1', '2']);
});

test.each([
  ['has just appeared', key('0'), '0'],
  ['has just changed its meaning', key('7', '+70'), '7'],
])('a key that %s under the finger ignores the second tap, but not one elsewhere', (_, next, name) => {
  render(<View>{key('7', 'BUST')}</View>);
  tap('7');
  screen.rerender(<View>{next}</View>);
  tap(name);
  expect(onPress).toHaveBeenCalledTimes(1);
  tap(name, 200);
  expect(onPress).toHaveBeenCalledTimes(2);
});
