import { type ReactElement, type Ref } from 'react';
import {
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';

import { colors, fontSize, radius, size, space } from '@/constants/theme';

import { AppText, MAX_FONT_SCALE } from './AppText';

interface Props extends TextInputProps {
  label: string;
  hint?: string;
  error?: string | false | null;
  containerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

const MULTILINE_HEIGHT = 120;

export function TextField({ label, hint, error, containerStyle, style, ...rest }: Props): ReactElement {
  return (
    <View style={[styles.field, containerStyle]}>
      <AppText variant="label" aria-hidden>
        {label}
      </AppText>
      <TextInput
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        aria-label={label}
        aria-invalid={!!error}
        keyboardAppearance="dark"
        placeholderTextColor={colors.placeholder}
        selectionColor={colors.action}
        cursorColor={colors.text}
        style={[styles.input, rest.multiline && styles.multiline, !!error && styles.invalid, style]}
        {...rest}
      />
      {!!error && (
        <AppText role="alert" aria-live="polite" variant="small" color={colors.badText} style={styles.error}>
          {error}
        </AppText>
      )}
      {!error && !!hint && <AppText variant="caption">{hint}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  input: {
    minHeight: size.disc,
    paddingHorizontal: space.md,
    paddingVertical: space.gutter,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
    color: colors.text,
    fontSize: fontSize.body,
  },
  multiline: { minHeight: MULTILINE_HEIGHT, textAlignVertical: 'top' },
  invalid: { borderColor: colors.bad },
  // Its own dark ground keeps the error readable over the orange end of the gradient.
  error: {
    alignSelf: 'flex-start',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: space.xs,
    overflow: 'hidden',
    backgroundColor: colors.cardStrong,
  },
});
