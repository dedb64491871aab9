import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { fontSize, space } from '@/constants/theme';
import type { ScoreEntry } from '@/hooks/game/ScoreEntry';
import { useWatched } from '@/hooks/store/useWatched';

/** The end of a long sum is the part being typed. */
const SHOWN_CHARACTERS = 12;

/** What is being typed, or else, dimmed, what the cell holds. */
export function TypedSum({ entry }: { entry: ScoreEntry }): ReactElement {
  const { typed, saved } = useWatched(entry.state);
  const text = typed ?? String(saved ?? '');
  return (
    <AppText
      aria-live="polite"
      variant="score"
      muted={typed === undefined}
      maxFontSizeMultiplier={1.4}
      style={styles.sum}
    >
      {text.length > SHOWN_CHARACTERS ? `…${text.slice(1 - SHOWN_CHARACTERS)}` : text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  sum: { fontSize: fontSize.heading, paddingHorizontal: space.sm },
});
