import { BLANK_CALCULATION, type CalculatorKey, pressCalculatorKey } from '@game-night/core';
import { type ReactElement, useReducer } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radius, size, space } from '@/constants/theme';
import { useHardwareKeys } from '@/hooks/useHardwareKeys';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { tapFeedback } from '@/services/haptics';

interface Props {
  /** Whether it is the tool in view, and so takes the keyboard. */
  active: boolean;
}

const ROWS: CalculatorKey[][] = [
  ['7', '8', '9', '÷'],
  ['4', '5', '6', '×'],
  ['1', '2', '3', '−'],
  ['0', '.', 'delete', '+'],
  ['clear', '='],
];

/** A phone on its side has the height for three rows. */
const WIDE_ROWS: CalculatorKey[][] = [
  ['7', '8', '9', '÷', '×', 'delete'],
  ['4', '5', '6', '−', '+', 'clear'],
  ['1', '2', '3', '0', '.', '='],
];
const SPOKEN: Partial<Record<CalculatorKey, string>> = {
  '÷': 'Divide',
  '×': 'Times',
  '−': 'Minus',
  '+': 'Plus',
  '.': 'Point',
  '=': 'Equals',
  delete: 'Delete',
  clear: 'Clear',
};

const KEYBOARD = new Map<string, CalculatorKey>([
  ...ROWS.flat().map((key) => [key, key] as const),
  ['/', '÷'],
  ['*', '×'],
  ['x', '×'],
  ['-', '−'],
  [',', '.'],
  ['Enter', '='],
  ['Backspace', 'delete'],
  ['Escape', 'clear'],
]);

const LONG_SUM = 12;

export function CalculatorTool({ active }: Props): ReactElement {
  const [{ sum, answered, problem }, press] = useReducer(pressCalculatorKey, BLANK_CALCULATION);
  const landscape = useIsLandscape();

  useHardwareKeys((typed) => {
    const key = KEYBOARD.get(typed);
    if (key) press(key);
    return key !== undefined;
  }, active);

  return (
    <Card style={[styles.card, landscape && styles.sideBySide]}>
      <View role="status" aria-live="polite" style={[styles.display, landscape && styles.displayBeside]}>
        <AppText variant="small" muted color={problem && colors.badText} style={styles.right}>
          {problem ?? (answered && `${answered} =`)}
        </AppText>
        <AppText variant={sum.length > LONG_SUM ? 'total' : 'figure'} style={styles.right}>
          {sum || '0'}
        </AppText>
      </View>
      <View style={[styles.keys, landscape && styles.keysBeside]}>
        {(landscape ? WIDE_ROWS : ROWS).map((row) => (
          <Row key={row[0]}>
            {row.map((key) => (
              <Touchable
                repeats
                key={key}
                aria-label={SPOKEN[key]}
                onPress={() => {
                  tapFeedback();
                  press(key);
                }}
                style={[styles.key, key === '=' && styles.equals]}
              >
                {key === 'delete' && <Icon name="backspace-outline" />}
                {key === 'clear' && <AppText variant="strong">Clear</AppText>}
                {key.length === 1 && <AppText variant="total">{key}</AppText>}
              </Touchable>
            ))}
          </Row>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, backgroundColor: colors.dialog },
  display: { minHeight: 76, justifyContent: 'flex-end' },
  sideBySide: { flexDirection: 'row', gap: space.edge },
  displayBeside: { flex: 1, justifyContent: 'center' },
  keys: { gap: space.sm },
  keysBeside: { flex: 2 },
  right: { textAlign: 'right' },
  key: {
    flex: 1,
    minHeight: size.disc,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.tint,
  },
  equals: { backgroundColor: colors.action },
});
