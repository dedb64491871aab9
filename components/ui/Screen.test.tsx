import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, KeyboardAvoidingView, Platform, StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { Screen } from './Screen';

const INSETS = { top: 59, bottom: 34, left: 0, right: 0 };

function renderFrame() {
  render(
    <SafeAreaInsetsContext value={INSETS}>
      <Screen scroll />
    </SafeAreaInsetsContext>,
  );
  return screen.UNSAFE_getByType(KeyboardAvoidingView).findByType(View);
}

test('a screen keeps clear of the status bar and the home bar', () => {
  const heights = renderFrame()
    .findAllByType(View)
    .map(({ props }) => StyleSheet.flatten(props.style)?.height);
  expect(heights.filter(Boolean)).toEqual([INSETS.top, INSETS.bottom]);
});

test('content ends at the top of the keyboard', async () => {
  const frame = renderFrame();
  const keyboard = { screenY: 552, height: 300 };

  await act(async () =>
    fireEvent(frame, 'layout', { persist() {}, nativeEvent: { layout: { y: 0, height: 852 } } }),
  );
  await act(async () =>
    DeviceEventEmitter.emit(Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow', {
      endCoordinates: keyboard,
    }),
  );

  expect(StyleSheet.flatten(frame.props.style).paddingBottom + INSETS.bottom).toBe(keyboard.height);
});
