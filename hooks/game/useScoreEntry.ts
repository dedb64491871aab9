import type { Draft, GameEntry, Scorecard } from '@game-night/core';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useLayoutEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useLibrary } from '@/hooks/store/useDevice';

import { ScoreEntry } from './ScoreEntry';

/** A card's `ScoreEntry`, which saves what is typed when the screen or the app is left. */
export function useScoreEntry(game: Scorecard, play: (...drafts: Draft<GameEntry>[]) => boolean): ScoreEntry {
  const library = useLibrary();
  const [entry] = useState(() => new ScoreEntry(library, game, play));

  useLayoutEffect(() => entry.follow(), [entry]);
  useFocusEffect(useCallback(() => () => void entry.save(), [entry]));
  // The system may end a hidden app without warning.
  useEffect(() => {
    const listener = AppState.addEventListener('change', (state) => state !== 'active' && entry.store());
    return () => listener.remove();
  }, [entry]);
  return entry;
}
