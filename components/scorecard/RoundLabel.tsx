import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { colors } from '@/constants/theme';

interface Props {
  round: number;
  text: string;
  top: number;
  height: number;
  onPress: ((round: number) => void) | undefined;
}

/** Each cell says its own round, so a screen reader meets a label only where it is a button. */
export const RoundLabel = memo(function RoundLabel({
  round,
  text,
  top,
  height,
  onPress,
}: Props): ReactElement {
  const style = [styles.label, { top, height }];
  const words = (
    <AppText variant="caption" muted center numberOfLines={2} maxFontSizeMultiplier={1.4}>
      {text}
    </AppText>
  );
  return onPress ? (
    <Touchable aria-label={`Options for round ${round}`} onPress={() => onPress(round)} style={style}>
      {words}
    </Touchable>
  ) : (
    <View aria-hidden style={style}>
      {words}
    </View>
  );
});

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    left: 0,
    right: 0,
    paddingHorizontal: 2,
    justifyContent: 'center',
    borderTopWidth: 1,
    borderColor: colors.line,
  },
});
