import { formatNumber, LIMITS, roundCaption, typedScore } from '@game-night/core';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { colors, size, space } from '@/constants/theme';
import type { EntryState, ScoreEntry } from '@/hooks/game/ScoreEntry';
import { useWatchedPart } from '@/hooks/store/useWatched';

import { EntryText } from './EntryText';
import { TypedSum } from './TypedSum';

interface Props {
  entry: ScoreEntry;
  onHide: (() => void) | undefined;
}

function nameOf({ game, cursor }: EntryState): string {
  return game.columns.find(({ id }) => id === cursor?.columnId)?.name ?? 'Tap a cell to change it';
}

function roundOf({ game, cursor }: EntryState): string {
  if (!cursor) return '';
  const caption = roundCaption(game.type, cursor.round);
  return `\u00a0· round ${cursor.round}${caption ? ` · ${caption}` : ''}`;
}

function isPastLimit({ typed }: EntryState): boolean {
  return Math.abs(typedScore(typed ?? '') ?? 0) > LIMITS.score;
}

export const KeypadDisplay = memo(function KeypadDisplay({ entry, onHide }: Props): ReactElement {
  const isTooLarge = useWatchedPart(entry.state, isPastLimit);
  const isClearable = useWatchedPart(entry.state, ({ saved }) => saved !== undefined);
  return (
    <Row gap={0} style={[styles.display, !onHide && styles.inset]}>
      {onHide && <IconButton icon="chevron-down" label="Hide keypad" onPress={onHide} />}
      {isTooLarge ? (
        <AppText role="alert" variant="caption" color={colors.badText} style={styles.words}>
          {`The limit is ${formatNumber(LIMITS.score)}`}
        </AppText>
      ) : (
        <Row gap={0} style={styles.words}>
          <EntryText entry={entry} textOf={nameOf} variant="label" style={styles.name} />
          <EntryText entry={entry} textOf={roundOf} variant="small" muted style={styles.round} />
        </Row>
      )}
      <TypedSum entry={entry} />
      {isClearable && (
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
