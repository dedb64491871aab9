import { BULL, type DartsDetail } from '@game-night/core';
import type { ReactElement } from 'react';

import type { BoardProps } from '../types';
import { DartPad } from './DartPad';
import { DartsBoard } from './DartsBoard';

const SEGMENTS = [
  [1, 2, 3, 4, 5, 6],
  [7, 8, 9, 10, 11, 12],
  [13, 14, 15, 16, 17, 18],
  [19, 20, BULL],
];

/** 501 and 301. */
export function CountdownBoard(props: BoardProps<DartsDetail>): ReactElement {
  const pad = <DartPad rows={SEGMENTS} takesTotals play={props.play} />;
  return <DartsBoard {...props} figureLabel="Remaining" pad={pad} />;
}
