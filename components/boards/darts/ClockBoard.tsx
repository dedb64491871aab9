import type { DartsDetail } from '@game-night/core';
import type { ReactElement } from 'react';

import { KeyRow } from '../parts/KeyRow';
import { PadKey } from '../parts/PadKey';
import type { BoardProps } from '../types';
import { DartsBoard } from './DartsBoard';

/** Around the Clock. */
export function ClockBoard(props: BoardProps<DartsDetail>): ReactElement {
  const { play } = props;
  const pad = (
    <KeyRow>
      <PadKey label="Hit" tone="action" onPress={() => play({ kind: 'hit' })} />
      <PadKey label="Miss" onPress={() => play({ kind: 'dart', segment: 0, multiplier: 1 })} />
      <PadKey label="End turn" repeats={false} onPress={() => play({ kind: 'next' })} />
    </KeyRow>
  );
  return <DartsBoard {...props} figureLabel="Aim for" pad={pad} />;
}
