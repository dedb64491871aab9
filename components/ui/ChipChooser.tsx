import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';

import { AppText } from './AppText';
import { Chip } from './Chip';
import type { IconName } from './Icon';

export interface ChipOption<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface Props<Value> {
  label: string;
  /** Keeps the label for screen readers only, as for a row of filters. */
  hideLabel?: boolean;
  options: readonly ChipOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** One line that scrolls sideways, in place of wrapping. */
  scroll?: boolean;
}

export function ChipChooser<Value>(props: Props<Value>): ReactElement {
  const { label, hideLabel, options, value, onChange, scroll } = props;
  const chips = (
    <View role="radiogroup" aria-label={label} style={[styles.chips, !scroll && styles.wrap]}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  return (
    <View>
      {!hideLabel && <AppText variant="label">{label}</AppText>}
      {scroll ? (
        <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
          {chips}
        </ScrollView>
      ) : (
        chips
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', columnGap: space.sm },
  wrap: { flexWrap: 'wrap' },
});
