import { useSounds } from '@/hooks/account/useSounds';

/** Applies the stored choice of sounds from start-up. Mounted once, at the root. */
export function SoundsSetting(): null {
  useSounds();
  return null;
}
