import {
  counted,
  describeUnfilled,
  doubtsOf,
  isScorecard,
  scoreDraft,
  unfilledCells,
} from '@game-night/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import type { GameTable } from '@/hooks/game/useGameTable';

import { LatePlayNotice } from './LatePlayNotice';

/** What the keeper may want to settle before the result is saved. None of it blocks. */
export function CardChecks({ table }: { table: GameTable }): ReactElement {
  const { game, play } = table;
  const navigation = useNavigation();
  const unfilled = isScorecard(game) ? unfilledCells(game) : [];
  const doubts = isScorecard(game) ? doubtsOf(game) : [];
  const back = {
    label: 'Go back',
    onPress: () => navigation.navigate('Game', { gameId: game.id }, { pop: true }),
  };
  const fill = (): void =>
    void (isScorecard(game) && play(...unfilled.map((cell) => scoreDraft(game, cell, 0))));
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
      <LatePlayNotice table={table} />
    </>
  );
}
