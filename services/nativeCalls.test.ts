// What the wrappers ask of each native module. The browser never runs these paths.
import NetInfo from '@react-native-community/netinfo';
import { waitFor } from '@testing-library/react-native';
import { Audio } from 'expo-av';
import * as Clipboard from 'expo-clipboard';
import { getRandomValues } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import * as KeepAwake from 'expo-keep-awake';
import * as ScreenOrientation from 'expo-screen-orientation';
import * as SecureStore from 'expo-secure-store';
import * as Sharing from 'expo-sharing';
import { Platform, Share, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { comeToForeground } from '@/test/appState';

import { copyText } from './clipboard';
import { watchNetwork } from './device/network';
import { vault } from './device/vault';
import { outcomeFeedback, tapFeedback } from './haptics';
import { keepAwake } from './keepAwake';
import { holdLandscape } from './orientation';
import { randomInt } from './random';
import { shareFile, shareImage, shareText } from './share';
import { playSound, setSoundsEnabled } from './sound';
import { hostToasts } from './toast';

const mockFiles = new Map<string, string>();

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));
jest.mock('expo-screen-orientation', () => ({
  ...jest.requireActual('expo-screen-orientation'),
  lockAsync: jest.fn(async () => {}),
  unlockAsync: jest.fn(async () => {}),
}));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: function (folder, name) {
    const uri = `${folder}/${name}`;
    return { uri, create: () => mockFiles.set(uri, ''), write: (text) => mockFiles.set(uri, text) };
  },
}));

const toast = jest.fn();
hostToasts(toast);

test('a sound plays with the silent switch on, loads once, and obeys the setting', async () => {
  playSound('bust');
  await waitFor(() => expect(Audio.Sound.createAsync).toHaveBeenCalled());
  const { sound } = await jest.mocked(Audio.Sound.createAsync).mock.results[0].value;
  playSound('bust');
  setSoundsEnabled(false);
  playSound('bust');

  await waitFor(() => expect(sound.replayAsync).toHaveBeenCalledTimes(2));
  expect(Audio.Sound.createAsync).toHaveBeenCalledTimes(1);
  expect(Audio.setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ playsInSilentModeIOS: true }),
  );
});

test('an entry ticks lightly and a bust buzzes', () => {
  tapFeedback();
  outcomeFeedback('warning');

  expect(Haptics.impactAsync).toHaveBeenCalledWith('light');
  expect(Haptics.notificationAsync).toHaveBeenCalledWith('warning');
});

test('letting go of one hold on the display leaves the other', async () => {
  const [board, timer] = [keepAwake(), keepAwake()];
  const [[boardTag], [timerTag]] = jest.mocked(KeepAwake.activateKeepAwakeAsync).mock.calls;
  timer();

  await waitFor(() => expect(jest.mocked(KeepAwake.deactivateKeepAwake).mock.calls).toEqual([[timerTag]]));
  expect(timerTag).not.toBe(boardTag);
  board();
});

test('the sideways board gives the rotation back', () => {
  const release = holdLandscape();
  expect(ScreenOrientation.lockAsync).toHaveBeenCalledWith(ScreenOrientation.OrientationLock.LANDSCAPE);
  expect(ScreenOrientation.unlockAsync).not.toHaveBeenCalled();

  release();
  expect(ScreenOrientation.unlockAsync).toHaveBeenCalled();
});

test('copying says whether it worked', async () => {
  jest.mocked(Clipboard.setStringAsync).mockResolvedValueOnce(true).mockRejectedValueOnce(new Error('No'));

  await copyText('KXMPRT', 'Code copied');
  expect(toast).toHaveBeenLastCalledWith('Code copied');
  await copyText('KXMPRT');
  expect(toast).toHaveBeenLastCalledWith(expect.stringContaining('Couldn’t copy'));
});

describe('sharing', () => {
  test('text goes as the message, the one field that both platforms send', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await shareText('Ana won');
    expect(share).toHaveBeenCalledWith({ message: 'Ana won' });
  });

  test("a file stays in the cache folder whatever the group's name", async () => {
    await shareFile('../Friday/Table #1.csv', 'a,b', 'text/csv');

    const uri = 'file:///cache/Friday-Table-1.csv';
    expect([...mockFiles]).toEqual([[uri, 'a,b']]);
    expect(Sharing.shareAsync).toHaveBeenLastCalledWith(
      uri,
      expect.objectContaining({ mimeType: 'text/csv' }),
    );
  });

  test('a picture goes as a file URL, whichever form the capture gave', async () => {
    jest.mocked(captureRef).mockResolvedValueOnce(Platform.OS === 'ios' ? '/tmp/a.png' : 'file:///tmp/a.png');
    await shareImage({} as View, 'result.png');
    expect(Sharing.shareAsync).toHaveBeenLastCalledWith(
      'file:///tmp/a.png',
      expect.objectContaining({ mimeType: 'image/png' }),
    );
  });

  test('a failure is shown', async () => {
    jest.mocked(captureRef).mockRejectedValueOnce(new Error('The view has no size.'));
    await shareImage({} as View, 'result.png');
    expect(toast).toHaveBeenLastCalledWith('Couldn’t share: The view has no size.');
  });
});

test('a random draw that would favour the low numbers is drawn again', () => {
  // 2^32 leaves 4 over when divided by 6, so the four highest draws are unfair.
  jest
    .mocked(getRandomValues)
    .mockReturnValueOnce(Uint32Array.of(2 ** 32 - 4))
    .mockReturnValueOnce(Uint32Array.of(2 ** 32 - 5));

  expect(randomInt(6)).toBe(5);
  expect(() => randomInt(0)).toThrow(RangeError);
});

test('the session token is kept in the keychain of this phone only, until signing out', async () => {
  await vault.set('secret');
  expect(await vault.get()).toBe('secret');
  // The native store refuses keys with other characters.
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(expect.stringMatching(/^[\w.-]+$/), 'secret', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });

  await vault.set(null);
  expect(await vault.get()).toBeNull();
});

test('the network is watched without probing any address, and the foreground counts as a reconnection', () => {
  const onChange = jest.fn();
  const stop = watchNetwork(onChange);
  const [[report]] = jest.mocked(NetInfo.addEventListener).mock.calls;

  report({ isConnected: false } as never);
  report({ isConnected: null } as never);
  comeToForeground();
  stop();
  comeToForeground();

  expect(onChange.mock.calls).toEqual([[false], [true], [true]]);
  expect(jest.mocked(NetInfo.configure).mock.calls[0][0].reachabilityShouldRun?.()).toBe(false);
});
