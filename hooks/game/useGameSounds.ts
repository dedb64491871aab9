import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useLibrary } from '@/hooks/store/useDevice';
import { playSound } from '@/services/sound';

/** Plays a game's sounds, whichever device caused them, while its board is in front. */
export function useGameSounds(gameId: string): void {
  const library = useLibrary();
  useFocusEffect(
    useCallback(
      () => library.sounded.subscribe((id, sound) => void (id === gameId && playSound(sound))),
      [library, gameId],
    ),
  );
}
