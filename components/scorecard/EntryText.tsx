import type { ComponentProps, ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import type { EntryState, ScoreEntry } from '@/hooks/game/ScoreEntry';
import { useWatchedPart } from '@/hooks/store/useWatched';

interface Props extends Omit<ComponentProps<typeof AppText>, 'children'> {
  entry: ScoreEntry;
  textOf(state: EntryState): string;
}

/** One line of the keypad's display, which redraws by itself when its words change. */
export function EntryText({ entry, textOf, ...look }: Props): ReactElement {
  return (
    <AppText numberOfLines={1} maxFontSizeMultiplier={1.4} {...look}>
      {useWatchedPart(entry.state, textOf)}
    </AppText>
  );
}
