import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { size, space } from '@/constants/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Row';

interface Props {
  label: string;
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
  step?: number;
}

export function Stepper({ label, value, onChange, min, max, step = 1 }: Props): ReactElement {
  return (
    <Row gap={space.xs}>
      <AppText style={styles.label}>{label}</AppText>
      <IconButton
        disc
        repeats
        icon="remove"
        label={`Decrease ${label}`}
        disabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <AppText variant="total" center aria-live="polite" style={styles.value}>
        {value}
      </AppText>
      <IconButton
        disc
        repeats
        icon="add"
        label={`Increase ${label}`}
        disabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
  value: { minWidth: size.touch },
});
