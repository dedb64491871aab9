import {
  deleteRoundDraft,
  describeRound,
  type Draft,
  type GameEntry,
  insertRoundDraft,
  isScorecard,
} from '@game-night/core';
import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Stepper } from '@/components/ui/Stepper';
import type { GameTable } from '@/hooks/game/useGameTable';
import { showToast } from '@/services/toast';

interface Props {
  table: GameTable;
  /** The latest round when left out. */
  round?: number;
  onClose(): void;
}

/** Deletes a round that was played, or makes room for one that was missed. */
export function RoundDialog({ table: { game, play }, round: tapped, onClose }: Props): ReactElement | null {
  const [chosen, setChosen] = useState(tapped ?? Infinity);
  if (!isScorecard(game)) return null;
  const played = game.detail.rounds.length;
  const round = Math.min(chosen, played);

  function change(draft: Draft<GameEntry>, done: string): void {
    if (!play(draft)) return;
    showToast(`${done} round ${round}. Undo takes that back.`);
    onClose();
  }

  const actions = (
    <>
      <Button
        grow
        icon="add"
        label="Insert a round before"
        onPress={() => change(insertRoundDraft(game, round), 'Inserted')}
      />
      <Button
        grow
        icon="trash-outline"
        label="Delete round"
        onPress={() => change(deleteRoundDraft(game, round), 'Deleted')}
      />
    </>
  );
  return (
    <Dialog title={`Round ${round}`} actions={actions} onClose={onClose}>
      {played > 1 && <Stepper label="Round" value={round} min={1} max={played} onChange={setChosen} />}
      <AppText muted>{describeRound(game, game.detail.rounds[round - 1]?.cells)}</AppText>
    </Dialog>
  );
}
