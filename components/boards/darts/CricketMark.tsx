import { MARKS_TO_CLOSE } from '@game-night/core';
import type { ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { size } from '@/constants/theme';

/** As chalked: a stroke, a cross, then a ring around it. */
export function CricketMark({ count, color }: { count: number; color: string }): ReactElement {
  return (
    <Svg width={size.icon} height={size.icon} viewBox="0 0 24 24">
      <G stroke={color} strokeWidth={2.5} strokeLinecap="round" fill="none">
        {count >= 1 && <Path d="M6 18 18 6" />}
        {count >= 2 && <Path d="M6 6 18 18" />}
        {count >= MARKS_TO_CLOSE && <Circle cx={12} cy={12} r={10.5} />}
      </G>
    </Svg>
  );
}
