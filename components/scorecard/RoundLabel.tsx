import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { colors } from '@/constants/theme';

interface Props {
  text: string;
  top: number;
  height: number;
}

export const RoundLabel = memo(function RoundLabel({ text, top, height }: Props): ReactElement {
  return (
    <View style={[styles.label, { top, height }]}>
      <AppText variant="caption" muted center numberOfLines={2} maxFontSizeMultiplier={1.4}>
        {text}
      </AppText>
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
