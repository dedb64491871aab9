import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { size, space } from '@/constants/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface Props {
  title?: string;
  /** Icon buttons at the right. */
  actions?: ReactNode;
  /** Replaces going back one screen. */
  onBack?: () => void;
}

export function TopBar({ title, actions, onBack }: Props): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      <View style={styles.side}>
        <IconButton icon="arrow-back" label="Back" onPress={onBack ?? (() => navigation.goBack())} />
      </View>
      {!!title && (
        <AppText role="heading" variant="heading" center numberOfLines={1} style={styles.title}>
          {title}
        </AppText>
      )}
      <View style={[styles.side, styles.actions]}>{actions || <View style={styles.balance} />}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', padding: space.xs },
  side: { flexGrow: 1, minWidth: size.touch, flexDirection: 'row' },
  actions: { justifyContent: 'flex-end' },
  // As wide as the Back button, so that the title is centred.
  balance: { width: size.touch },
  title: { flexShrink: 1 },
});
