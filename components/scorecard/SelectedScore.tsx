import { type CellRef, scoreAt, typedScore } from '@game-night/core';
import type { ReactElement } from 'react';

import { space } from '@/constants/theme';
import { isSameCell, type ScoreEntry } from '@/hooks/game/ScoreEntry';
import { useWatchedPart } from '@/hooks/store/useWatched';

import { ScoreText } from './ScoreText';

interface Props {
  entry: ScoreEntry;
  cell: CellRef;
  width: number;
  most: number;
}

/** The inside of the selected cell, which follows each digit. */
export function SelectedScore({ entry, cell, width, most }: Props): ReactElement {
  const text = useWatchedPart(entry.state, ({ game, cursor, typed }) => {
    if (typed !== undefined && isSameCell(cursor, cell)) return String(typedScore(typed) ?? typed);
    return String(scoreAt(game, cell) ?? '');
  });
  return <ScoreText text={text} width={width - space.sm} most={most} />;
}
