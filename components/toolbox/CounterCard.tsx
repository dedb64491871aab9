import { formatNumber, LIMITS } from '@game-night/core';
import type { ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { AppText, MAX_FONT_SCALE } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Touchable } from '@/components/ui/Touchable';
import { colors, fontSize, radius, size, space } from '@/constants/theme';

interface Props {
  /** What it is called until it is given a name: "Player 1". */
  standIn: string;
  name: string;
  value: number;
  color: string;
  onStep: (direction: 1 | -1) => void;
  onRename: (name: string) => void;
  onRemove?: () => void;
}

const LONG_VALUE = 1000;

export function CounterCard({
  standIn,
  name,
  value,
  color,
  onStep,
  onRename,
  onRemove,
}: Props): ReactElement {
  const called = name.trim() || standIn;
  return (
    <Card style={styles.card}>
      <Row>
        <Icon name="pencil" size={size.iconInline} color={colors.textMuted} />
        <TextInput
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          aria-label={`Name of ${standIn}`}
          placeholder={standIn}
          placeholderTextColor={colors.textMuted}
          keyboardAppearance="dark"
          maxLength={LIMITS.nameLength}
          value={name}
          onChangeText={onRename}
          style={styles.name}
        />
        {onRemove && <IconButton icon="close" label={`Remove ${called}`} onPress={onRemove} />}
      </Row>
      <Row>
        <Touchable repeats aria-label={`Minus for ${called}`} onPress={() => onStep(-1)} style={styles.step}>
          <Icon name="remove" size={space.xl} />
        </Touchable>
        <AppText
          role="status"
          aria-live="polite"
          variant={Math.abs(value) < LONG_VALUE ? 'figure' : 'total'}
          center
          style={styles.value}
        >
          {formatNumber(value)}
        </AppText>
        <Touchable
          repeats
          aria-label={`Plus for ${called}`}
          onPress={() => onStep(1)}
          style={[styles.step, { backgroundColor: color }]}
        >
          <Icon name="add" size={space.xl} color={colors.textOnLight} />
        </Touchable>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: 0 },
  name: {
    flex: 1,
    minWidth: 0,
    minHeight: size.touch,
    color: colors.text,
    fontSize: fontSize.body,
    fontWeight: '700',
  },
  step: {
    width: '26%',
    height: size.tabBar,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.tintStrong,
  },
  value: { flex: 1 },
});
