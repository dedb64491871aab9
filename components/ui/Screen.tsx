import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactElement, type ReactNode, useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { gradients, size, space } from '@/constants/theme';

import { Backdrop } from './Backdrop';

interface Props {
  children?: ReactNode;
  /** Stays at the top: a `TopBar`. */
  header?: ReactNode;
  /** A `HeaderBand`, which runs edge to edge and scrolls with the content. */
  band?: ReactNode;
  /** Stays at the bottom, above the keyboard: a main button or an `ActionStrip`. */
  footer?: ReactNode;
  /** Leave it off when the content is a list that scrolls by itself, or fills the screen. */
  scroll?: boolean;
  /** Uses a tablet's whole width. */
  wide?: boolean;
  /** No gutter around the content and no gaps within it. */
  bare?: boolean;
  /** Lets the content reach the bottom edge; it must then clear the home bar itself. */
  flushBottom?: boolean;
}

export function Screen(props: Props): ReactElement {
  const { children, header, band, footer, scroll, wide, bare, flushBottom } = props;
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext) === undefined ? 0 : size.tabBar;
  const bottom = flushBottom ? 0 : insets.bottom + tabBarHeight;
  const column = [styles.column, !wide && styles.narrow];
  const content = (
    <>
      {band}
      <View style={[column, scroll ? styles.grow : styles.fill, !bare && styles.padded]}>{children}</View>
    </>
  );
  return (
    <Backdrop style={[styles.fill, { paddingLeft: insets.left, paddingRight: insets.right }]}>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.fill}>
        <View style={[{ height: insets.top }, !!band && styles.bandTop]} />
        {!!header && <View style={column}>{header}</View>}
        {scroll ? (
          <ScrollView
            // A keyboard user can scroll a page that holds no control.
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            style={styles.fill}
            contentContainerStyle={styles.grow}
          >
            {content}
          </ScrollView>
        ) : (
          content
        )}
        {!!footer && <View style={[column, styles.padded]}>{footer}</View>}
        <View style={{ height: bottom }} />
      </KeyboardAvoidingView>
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  column: { width: '100%', alignSelf: 'center' },
  narrow: { maxWidth: size.contentWidth },
  padded: { gap: space.sm, paddingHorizontal: space.gutter, paddingVertical: space.sm },
  bandTop: { backgroundColor: gradients.band[0] },
});
