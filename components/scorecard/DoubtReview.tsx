import { type CellRef, doubtsOf } from '@game-night/core';
import type { ComponentProps, ReactElement } from 'react';

import { isSameCell, type ScoreEntry } from '@/hooks/game/ScoreEntry';
import { useWatchedPart } from '@/hooks/store/useWatched';

import { DoubtSheet } from './DoubtSheet';

interface Props extends Omit<ComponentProps<typeof DoubtSheet>, 'doubts'> {
  entry: ScoreEntry;
  /** The flag that was tapped. */
  first: CellRef | undefined;
}

/** Shows the sheet for as long as the card has doubts. */
export function DoubtReview({ entry, first, ...sheet }: Props): ReactElement | null {
  const doubts = doubtsOf(useWatchedPart(entry.place, ({ game }) => game));
  doubts.sort((one, other) => Number(isSameCell(other, first)) - Number(isSameCell(one, first)));
  return doubts.length > 0 ? <DoubtSheet doubts={doubts} {...sheet} /> : null;
}
