import { dealerDraft, isScorecard } from '@game-night/core';
import type { ReactElement } from 'react';

import { ActionMenu, type MenuAction } from '@/components/ui/ActionMenu';
import type { GameTable } from '@/hooks/game/useGameTable';

interface Props {
  table: GameTable;
  onClose(): void;
}

export function DealerMenu({ table: { game, play }, onClose }: Props): ReactElement | null {
  if (!isScorecard(game)) return null;
  const round = game.detail.currentRound;
  const choice = (label: string, columnId: string | null): MenuAction => ({
    label,
    icon: (game.dealerId ?? null) === columnId ? 'radio-button-on' : 'radio-button-off',
    onPress: () => play(dealerDraft(game, columnId)),
  });
  const players = game.columns.filter((column) => !column.sittingOut);
  return (
    <ActionMenu
      title={`Who deals round ${round}?`}
      actions={[...players.map(({ id, name }) => choice(name, id)), choice('Hide the dealer chip', null)]}
      onClose={onClose}
    />
  );
}
