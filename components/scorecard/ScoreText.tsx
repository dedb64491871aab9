import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';

import { fittedSize } from './metrics';

interface Props {
  text: string;
  width: number;
  /** The font size where there is room, with the system's text size already applied. */
  most: number;
  color?: string;
}

export function ScoreText({ text, width, most, color }: Props): ReactElement {
  return (
    <AppText
      variant="score"
      allowFontScaling={false}
      color={color}
      style={{ fontSize: fittedSize(text, width, most) }}
    >
      {text}
    </AppText>
  );
}
