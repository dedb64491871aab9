import type { ComponentProps, ReactElement } from 'react';

import type { ScoreEntry } from '@/hooks/game/ScoreEntry';
import { useWatchedPart } from '@/hooks/store/useWatched';

import { ScoreText } from './ScoreText';

interface Props extends Omit<ComponentProps<typeof ScoreText>, 'text'> {
  entry: ScoreEntry;
  columnId: string;
}

/** A column's total, which is drawn ahead of the card around it. */
export function TotalFigure({ entry, columnId, ...look }: Props): ReactElement {
  const total = useWatchedPart(
    entry.place,
    ({ game }) => game.columns.find(({ id }) => id === columnId)?.total,
  );
  return <ScoreText text={String(total ?? '')} {...look} />;
}
