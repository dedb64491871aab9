import type { BankDetail } from '@game-night/core';
import { memo, type ReactElement } from 'react';

import { KeyRow } from '../parts/KeyRow';
import { PadKey } from '../parts/PadKey';
import type { Play } from '../types';

interface Props {
  phase: BankDetail['phase'];
  play: Play;
}

/** Keys keep their places in both phases, so a tap as the phase changes still enters the roll it meant. */
export const BankPad = memo(function BankPad({ phase, play }: Props): ReactElement {
  const isSafe = phase === 'safe';
  const keyFor = (total: number): ReactElement => {
    const key = { label: String(total), onPress: () => play({ kind: 'roll', total }) };
    if (total === 7) {
      return (
        <PadKey key={total} {...key} caption={isSafe ? '+70' : 'BUST'} tone={isSafe ? 'action' : 'danger'} />
      );
    }
    const isDoubles = !isSafe && (total === 2 || total === 12);
    return <PadKey key={total} {...key} caption={isDoubles ? 'pot ×2' : undefined} />;
  };
  return (
    <>
      <KeyRow>{[2, 3, 4, 5].map(keyFor)}</KeyRow>
      <KeyRow>{[6, 7, 8, 9].map(keyFor)}</KeyRow>
      <KeyRow>
        {[10, 11, 12].map(keyFor)}
        <PadKey
          label="Double"
          repeats={false}
          tone={isSafe ? 'plain' : 'action'}
          disabled={isSafe}
          onPress={() => play({ kind: 'doubles' })}
        />
      </KeyRow>
    </>
  );
});
