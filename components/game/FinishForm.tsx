import type { Game, GameView } from '@game-night/core';
import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';

import { PlacingRow } from './PlacingRow';

export function FinishForm({ game }: { game: Game; sync?: GameView }): ReactElement {
  return (
    <Screen scroll header={<TopBar title={game.name} />}>
      {game.columns.map((column) => (
        <PlacingRow key={column.id} line={column} />
      ))}
    </Screen>
  );
}
