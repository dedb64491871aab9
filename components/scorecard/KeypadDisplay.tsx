import { formatNumber, LIMITS, typedScore } from '@game-night/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { colors, fontSize, size, space } from '@/constants/theme';
import type { ScoreControls } from '@/hooks/game/useScoreEntry';
import { useWatched } from '@/hooks/store/useWatched';

interface Props {
  controls: ScoreControls;
  /** Whose score this is; absent while no cell is selected. */
  target: { name: string; round: string; saved: number | undefined } | undefined;
  onHide: (() => void) | undefined;
}

/** The end of a long sum is the part being typed. */
const SHOWN_CHARACTERS = 12;

export function KeypadDisplay({ controls, target, onHide }: Props): ReactElement {
  const typed = useWatched(controls.typed.current)?.text;
  const text = typed ?? String(target?.saved ?? '');
  const isTooLarge = Math.abs(typedScore(text) ?? 0) > LIMITS.score;
  return (
    <Row gap={0} style={[styles.display, !onHide && styles.inset]}>
      {onHide && <IconButton icon="chevron-down" label="Hide keypad" onPress={onHide} />}
      {isTooLarge ? (
        <AppText role="alert" variant="caption" color={colors.badText} style={styles.words}>
          {`The limit is ${formatNumber(LIMITS.score)}`}
        </AppText>
      ) : (
        <Row gap={0} style={styles.words}>
          <AppText variant="label" numberOfLines={1} maxFontSizeMultiplier={1.4} style={styles.name}>
            {target?.name ?? 'Tap a cell to change it'}
          </AppText>
          <AppText variant="small" muted numberOfLines={1} maxFontSizeMultiplier={1.4} style={styles.round}>
            {target && `\u00a0· ${target.round}`}
          </AppText>
        </Row>
      )}
      <AppText
        aria-live="polite"
        variant="score"
        muted={typed === undefined}
        maxFontSizeMultiplier={1.4}
        style={styles.sum}
      >
        {text.length > SHOWN_CHARACTERS ? `…${text.slice(1 - SHOWN_CHARACTERS)}` : text}
      </AppText>
      {target?.saved !== undefined && (
        <IconButton icon="close-circle-outline" label="Clear score" onPress={() => controls.press('clear')} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  display: { minHeight: size.touch },
  inset: { paddingLeft: space.sm },
  words: { flex: 1, overflow: 'hidden' },
  name: { flexShrink: 1 },
  round: { flexShrink: 0, maxWidth: '70%' },
  sum: { fontSize: fontSize.heading, paddingHorizontal: space.sm },
});
