import { type GameSetup, startGame } from '@game-night/core';
import { CommonActions, useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { useCarryCode } from '@/hooks/live/useCarryCode';
import { attempt } from '@/hooks/store/attempt';
import { useLibrary } from '@/hooks/store/useDevice';

/** Screens that a new board replaces, so that Back leads to where the user set out from. */
const PASSED_THROUGH = new Set(['Game', 'Finish', 'Setup', 'Catalogue', 'NightTable']);

/** Starts a game and opens its board, once even on a double tap. Gives its id, unless it did not start. */
export function useStartGame(): (setup: GameSetup) => string | undefined {
  const library = useLibrary();
  const navigation = useNavigation();
  const carryCode = useCarryCode();
  const hasStarted = useRef(false);
  useFocusEffect(useCallback(() => void (hasStarted.current = false), []));

  return (setup) => {
    if (hasStarted.current) return undefined;
    const gameId = attempt(() => startGame(library, setup));
    if (gameId === undefined) return undefined;
    hasStarted.current = true;
    carryCode(gameId);
    (navigation.getParent() ?? navigation).dispatch((state) => {
      const kept = state.routes.filter(({ name }) => !PASSED_THROUGH.has(name));
      const routes = [...kept, { key: `Game-${gameId}`, name: 'Game', params: { gameId } }];
      return CommonActions.reset({ ...state, routes, index: kept.length });
    });
    return gameId;
  };
}
