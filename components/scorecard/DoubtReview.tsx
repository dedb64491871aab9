import { type CellRef, confirmDraft, type Doubt, doubtsOf, setFlagging } from '@game-night/core';
import type { ReactElement } from 'react';

import type { Play } from '@/components/boards/types';
import { isSameCell, type ScoreEntry } from '@/hooks/game/ScoreEntry';
import { attempt } from '@/hooks/store/attempt';
import { useLibrary } from '@/hooks/store/useDevice';
import { useWatchedPart } from '@/hooks/store/useWatched';

import { DoubtSheet } from './DoubtSheet';

interface Props {
  entry: ScoreEntry;
  /** The flag that was tapped. */
  first: CellRef;
  play: Play;
  onEdit(cell: CellRef): void;
  onClose(): void;
}

/** Shows the sheet for as long as the card has doubts. */
export function DoubtReview({ entry, first, play, onEdit, onClose }: Props): ReactElement | null {
  const library = useLibrary();
  const game = useWatchedPart(entry.place, (place) => place.game);
  const doubts = doubtsOf(game);
  if (doubts.length === 0) return null;
  doubts.sort((one, other) => Number(isSameCell(other, first)) - Number(isSameCell(one, first)));

  function confirm(chosen: readonly Doubt[]): void {
    play(...chosen.map((doubt) => confirmDraft(game, doubt)));
    if (chosen.length === doubts.length) onClose();
  }

  function stopFlagging(): void {
    attempt(() => setFlagging(library, game, false));
    onClose();
  }

  return (
    <DoubtSheet
      doubts={doubts}
      onConfirm={confirm}
      onNormal={stopFlagging}
      onEdit={onEdit}
      onClose={onClose}
    />
  );
}
