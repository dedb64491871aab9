import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, size, space } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  value?: string;
  icon?: IconName;
  onPress?: () => void;
  destructive?: boolean;
}

/** A label and its value, for a `Section`. With `onPress` it is a button with a chevron. */
export function ValueRow({ label, value, icon, onPress, destructive }: Props): ReactElement {
  const ink = destructive ? colors.badText : colors.text;
  const content = (
    <>
      {icon && <Icon name={icon} color={ink} />}
      <AppText color={ink} style={styles.label}>
        {label}
      </AppText>
      {!!value && (
        <AppText muted numberOfLines={2} style={styles.value}>
          {value}
        </AppText>
      )}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
      <Icon name="chevron-forward" size={size.iconInline} color={colors.textMuted} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: size.touch, flexDirection: 'row', alignItems: 'center', gap: space.md },
  label: { flexGrow: 1, flexShrink: 1 },
  value: { flexShrink: 1, maxWidth: '75%', textAlign: 'right' },
});
