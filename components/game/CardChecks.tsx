import { counted, describeUnfilled, doubtsOf, isScorecard, unfilledCells } from '@game-night/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import type { GameTable } from '@/hooks/game/useGameTable';

/** What the keeper may want to settle before the result is saved. None of it blocks. */
export function CardChecks({ table: { game, play } }: { table: GameTable }): ReactElement {
  const navigation = useNavigation();
  const unfilled = isScorecard(game) ? unfilledCells(game) : [];
  const doubts = isScorecard(game) ? doubtsOf(game) : [];
  const back = {
    label: 'Go back',
    onPress: () => navigation.navigate('Game', { gameId: game.id }, { pop: true }),
  };
  const fill = (): void =>
    void play(...unfilled.map((cell) => ({ kind: 'score', ...cell, value: 0 }) as const));
  return (
    <>
      {unfilled.length > 0 && (
        <Banner
          tone="warning"
          icon="alert-circle-outline"
          message={describeUnfilled(game, unfilled)}
          action={{ label: 'Fill with zeros', onPress: fill }}
        />
      )}
      {doubts.length > 0 && (
        <Banner
          tone="warning"
          message={`The totals include ${counted(doubts.length, 'doubtful score')}.`}
          action={back}
        />
      )}
      {game.lateEntries.length > 0 && (
        <Banner
          tone="warning"
          message={`The totals leave out ${counted(game.lateEntries.length, 'late entry', 'late entries')}.`}
          action={back}
        />
      )}
    </>
  );
}
