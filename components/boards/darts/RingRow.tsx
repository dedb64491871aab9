import type { ReactElement, ReactNode } from 'react';

import { KeyRow } from '../parts/KeyRow';
import { PadKey } from '../parts/PadKey';

interface Props {
  /** Undefined while none is chosen. */
  multiplier: number | undefined;
  onChange(multiplier: number): void;
  children?: ReactNode;
}

const RINGS = ['Single', 'Double', 'Treble'];

export function RingRow({ multiplier, onChange, children }: Props): ReactElement {
  return (
    <KeyRow>
      {RINGS.map((ring, index) => (
        <PadKey
          key={ring}
          role="radio"
          aria-checked={multiplier === index + 1}
          label={ring}
          tone={multiplier === index + 1 ? 'chosen' : 'plain'}
          onPress={() => onChange(index + 1)}
        />
      ))}
      {children}
    </KeyRow>
  );
}
