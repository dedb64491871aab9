import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { colors, fontSize, radius, size, space } from '@/constants/theme';

import { MAX_FONT_SCALE } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface Props {
  /** The placeholder and the accessible name: "Search games". */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: Props): ReactElement {
  return (
    <View style={styles.field}>
      <TextInput
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.placeholder}
        keyboardAppearance="dark"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        value={value}
        onChangeText={onChangeText}
        style={styles.input}
      />
      <View style={styles.glass}>
        <Icon name="search" size={size.iconInline} color={colors.textMuted} />
      </View>
      {value !== '' && (
        <IconButton icon="close" label="Clear search" onPress={() => onChangeText('')} style={styles.clear} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: 'center' },
  input: {
    minHeight: size.touch,
    paddingHorizontal: size.touch,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
    color: colors.text,
    fontSize: fontSize.body,
  },
  glass: { position: 'absolute', left: space.lg, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});
