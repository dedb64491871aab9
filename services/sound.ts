import { Audio } from 'expo-av';

import bust from '@/assets/sounds/bust.wav';
import buzzer from '@/assets/sounds/buzzer.wav';
import double from '@/assets/sounds/double.wav';

import { optional } from './optional';

const FILES = { double, bust, buzzer };

export type SoundName = keyof typeof FILES;

const loaded = new Map<SoundName, Audio.Sound>();
let enabled = true;

export function setSoundsEnabled(value: boolean): void {
  enabled = value;
}

async function load(name: SoundName): Promise<Audio.Sound> {
  // Phones at a table are mostly on silent, and the app has a sound switch of its own.
  await Audio.setAudioModeAsync({ playsInSilentModeIOS: true, shouldDuckAndroid: true });
  const { sound } = await Audio.Sound.createAsync(FILES[name]);
  loaded.set(name, sound);
  return sound;
}

async function play(name: SoundName): Promise<void> {
  const sound = loaded.get(name) ?? (await load(name));
  await sound.replayAsync();
}

/** A browser stays silent until the page has had its first tap. */
export function playSound(name: SoundName): void {
  if (enabled) optional(play(name));
}
