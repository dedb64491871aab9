import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { space } from '@/constants/theme';

import { sheetStyles } from '../parts/sheetStyles';

interface Props {
  label: string;
  guide: string;
}

export const LABEL_WIDTH = 156;
const GUIDE_WIDTH = 66;
/** Any larger, and "Yahtzees" would break in the middle. */
const LABEL_SCALE = 1.2;

export const YahtzeeLabel = memo(function YahtzeeLabel({ label, guide }: Props): ReactElement {
  return (
    <View style={[sheetStyles.label, styles.labels]}>
      <AppText variant="label" maxFontSizeMultiplier={LABEL_SCALE} style={styles.name}>
        {label}
      </AppText>
      <AppText variant="caption" muted maxFontSizeMultiplier={LABEL_SCALE} style={styles.guide}>
        {guide}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  labels: { width: LABEL_WIDTH, paddingVertical: space.xs },
  name: { flex: 1 },
  guide: { width: GUIDE_WIDTH },
});
