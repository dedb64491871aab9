import type { Column, SideTap } from '@game-night/core';
import { type ReactElement, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Row';
import { TapKey } from '@/components/ui/TapKey';
import { Touchable } from '@/components/ui/Touchable';
import { colors, fontSize, radius, size, space } from '@/constants/theme';
import { useIsLandscape } from '@/hooks/useIsLandscape';

import { PadKey } from '../parts/PadKey';

interface Props {
  column: Column;
  score: number;
  /** At bat, or throwing. */
  isUp: boolean;
  /** The first is the whole half; the rest are keys. Empty where nothing can be scored. */
  taps: readonly SideTap[];
  onTap(tap: SideTap): void;
  onNamePress(): void;
}

/** A digit's width in the score font, as a share of its size. */
const DIGIT_WIDTH = 0.65;

export function Side({ column, score, isUp, taps, onTap, onNamePress }: Props): ReactElement {
  const [room, setRoom] = useState<{ width: number; height: number }>();
  const isAcross = useIsLandscape();
  const [mainTap, ...otherTaps] = taps;
  const digits = Math.max(String(score).length, 2);
  const scoreSize = room ? Math.min(room.height, room.width / digits / DIGIT_WIDTH) : fontSize.figure;
  const measure = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => setRoom(layout);

  const face = (
    <View role="img" aria-label={`${column.name}: ${score}`} onLayout={measure} style={styles.face}>
      {/* Out of the flow, so that its size never feeds back into the room that it is fitted to. */}
      <AppText
        variant="giant"
        color={colors.textOnLight}
        allowFontScaling={false}
        selectable={false}
        style={[styles.score, { fontSize: scoreSize, lineHeight: scoreSize * 1.2 }]}
      >
        {score}
      </AppText>
    </View>
  );

  return (
    <View
      style={[styles.side, { backgroundColor: column.color }, isUp && styles.up, isAcross && styles.across]}
    >
      <Row style={styles.top}>
        <Touchable onPress={onNamePress} style={styles.name}>
          <AppText variant="heading" color={colors.textOnLight} numberOfLines={1}>
            {column.name}
          </AppText>
        </Touchable>
        <View style={styles.notes}>
          {!!column.note && (
            <AppText variant="label" color={colors.textOnLight} numberOfLines={1}>
              {column.note}
            </AppText>
          )}
          {mainTap && (
            <AppText variant="caption" color={colors.textOnLight} numberOfLines={1}>
              Tap: {mainTap.label}
            </AppText>
          )}
        </View>
      </Row>
      {mainTap ? (
        <TapKey
          aria-label={`${mainTap.label} for ${column.name}, now ${score}`}
          onPress={() => onTap(mainTap)}
          style={styles.half}
        >
          {face}
        </TapKey>
      ) : (
        <View accessible style={styles.half}>
          {face}
        </View>
      )}
      {otherTaps.length > 0 && (
        <Row gap={space.xs} style={styles.keys}>
          {otherTaps.map((tap) => (
            <PadKey
              key={tap.label}
              label={tap.label}
              aria-label={`${tap.label} for ${column.name}`}
              style={styles.key}
              onPress={() => onTap(tap)}
            />
          ))}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  side: {
    flexGrow: 1,
    overflow: 'hidden',
    borderRadius: radius.dialog,
    borderWidth: 3,
    borderColor: 'transparent',
  },
  across: { flexBasis: 0 },
  up: { borderColor: colors.white },
  // Lies over the half, which takes every tap that misses the name.
  top: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    zIndex: 1,
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  name: { minHeight: size.touch, minWidth: size.touch, flexShrink: 1, justifyContent: 'center' },
  notes: { maxWidth: '70%', alignItems: 'flex-end', pointerEvents: 'none' },
  half: { flexGrow: 1, minHeight: size.touch * 2, paddingTop: space.xl },
  face: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  score: { position: 'absolute' },
  keys: { padding: space.xs },
  key: { backgroundColor: colors.cardStrong },
});
