import { DARTS_A_TURN, type DartsDetail, type Game } from '@game-night/core';
import type { ReactElement } from 'react';

import { FigureCard } from '../parts/FigureCard';

interface Props {
  game: Game<DartsDetail>;
  figureLabel?: string;
}

export function ThrowerCard({ game, figureLabel }: Props): ReactElement {
  const { throwerId, darts, lastTurn } = game.detail;
  const thrower = game.columns.find(({ id }) => id === throwerId);
  const dartLine = `Dart ${darts.length + 1} of ${DARTS_A_TURN}`;
  return (
    <FigureCard
      title={thrower ? game.progress : game.headline}
      lines={[thrower ? dartLine : '', darts.length > 0 ? `So far: ${darts.join(', ')}` : lastTurn]}
      figure={game.figure && figureLabel ? { label: figureLabel, value: game.figure.value } : undefined}
      color={thrower?.color}
    />
  );
}
