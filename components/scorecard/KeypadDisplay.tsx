import { roundTitle, typingProblem } from '@game-night/core';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { colors, size, space } from '@/constants/theme';
import type { ScoreEntry } from '@/hooks/game/ScoreEntry';
import { useWatchedAfterPaint, useWatchedPart } from '@/hooks/store/useWatched';

import { TypedSum } from './TypedSum';

interface Props {
  entry: ScoreEntry;
  onHide: (() => void) | undefined;
}

export const KeypadDisplay = memo(function KeypadDisplay({ entry, onHide }: Props): ReactElement {
  const problem = useWatchedPart(entry.state, ({ typed = '' }) => typingProblem(typed, true));
  const { game, cursor, saved } = useWatchedAfterPaint(entry.place);
  return (
    <Row gap={0} style={[styles.display, !onHide && styles.inset]}>
      {onHide && <IconButton icon="chevron-down" label="Hide keypad" onPress={onHide} />}
      {problem ? (
        <AppText role="alert" variant="caption" color={colors.badText} style={styles.words}>
          {problem}
        </AppText>
      ) : (
        <Row gap={0} style={styles.words}>
          <AppText variant="label" numberOfLines={1} maxFontSizeMultiplier={1.4} style={styles.name}>
            {game.columns.find(({ id }) => id === cursor?.columnId)?.name ?? 'Tap a cell to change it'}
          </AppText>
          <AppText variant="small" muted numberOfLines={1} maxFontSizeMultiplier={1.4} style={styles.round}>
            {cursor && `\u00a0· ${roundTitle(game.type, cursor.round)}`}
          </AppText>
        </Row>
      )}
      <TypedSum entry={entry} />
      {saved !== undefined && (
        <IconButton icon="close-circle-outline" label="Clear score" onPress={() => entry.press('clear')} />
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  display: { minHeight: size.touch },
  inset: { paddingLeft: space.sm },
  words: { flex: 1, overflow: 'hidden' },
  name: { flexShrink: 1 },
  round: { flexShrink: 0, maxWidth: '70%' },
});
