import { BULL } from '@game-night/core';
import { memo, type ReactElement, useState } from 'react';

import { KeyRow } from '../parts/KeyRow';
import { PadKey } from '../parts/PadKey';
import type { Play } from '../types';
import { RingRow } from './RingRow';
import { TurnTotalPad } from './TurnTotalPad';

interface Props {
  /** The segments to offer, row by row. Miss and End turn follow the last. */
  rows: readonly (readonly number[])[];
  /** Offers entering a whole turn as one number. */
  takesTotals?: boolean;
  play: Play;
}

export const DartPad = memo(function DartPad({ rows, takesTotals, play }: Props): ReactElement {
  const [mode, setMode] = useState<number | 'total'>(1);
  const multiplier = mode === 'total' ? undefined : mode;

  function throwAt(segment: number): void {
    play({ kind: 'dart', segment, multiplier: segment === 0 ? 1 : (multiplier ?? 1) });
    setMode(1);
  }

  const segmentRows = rows.map((segments, index) => (
    <KeyRow key={segments.join()}>
      {segments.map((segment) => (
        <PadKey
          key={segment}
          label={segment === BULL ? 'Bull' : String(segment)}
          caption={segment === BULL && mode !== 3 ? String(BULL * (multiplier ?? 1)) : undefined}
          meaning={mode}
          disabled={segment === BULL && mode === 3}
          onPress={() => throwAt(segment)}
        />
      ))}
      {index === rows.length - 1 && (
        <>
          <PadKey label="Miss" onPress={() => throwAt(0)} />
          <PadKey
            label="End turn"
            repeats={false}
            tone="action"
            span={2}
            onPress={() => play({ kind: 'next' })}
          />
        </>
      )}
    </KeyRow>
  ));

  return (
    <>
      <RingRow multiplier={multiplier} onChange={setMode}>
        {takesTotals && (
          <PadKey
            role="radio"
            aria-checked={mode === 'total'}
            label="Total"
            tone={mode === 'total' ? 'chosen' : 'plain'}
            onPress={() => setMode('total')}
          />
        )}
      </RingRow>
      {mode === 'total' ? <TurnTotalPad play={play} /> : segmentRows}
    </>
  );
});
