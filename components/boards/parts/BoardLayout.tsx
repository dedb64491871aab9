import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { colors, radius, size, space } from '@/constants/theme';
import { useIsLandscape } from '@/hooks/useIsLandscape';

import { PadLock } from './padLock';

interface Props {
  /** Stays in view above the scrolling content. */
  pinned?: ReactNode;
  children: ReactNode;
  actions: ReactNode;
  /** The keeper's keys. */
  pad?: ReactNode;
  /** The keys stay where they are, disabled, so that one tap too many does not land on Undo. */
  isOver?: boolean;
}

/** The state of play, with the keys under the thumb: below it, or beside it when the screen is sideways. */
export function BoardLayout({ pinned, children, actions, pad, isOver = false }: Props): ReactElement {
  const isSplit = useIsLandscape() && !!pad;
  return (
    <View style={[styles.board, isSplit && styles.split]}>
      <View style={styles.state}>
        {pinned}
        <ScrollView tabIndex={0} contentContainerStyle={styles.stack}>
          {children}
        </ScrollView>
      </View>
      <ScrollView style={isSplit ? styles.beside : styles.below} contentContainerStyle={styles.controls}>
        {actions}
        {!!pad && (
          <View style={styles.pad}>
            <PadLock value={isOver}>{pad}</PadLock>
          </View>
        )}
      </ScrollView>
    </View>
  );
}

const PAD_WIDTH = 320;

const styles = StyleSheet.create({
  board: { flex: 1, gap: space.sm },
  split: { flexDirection: 'row' },
  state: { flex: 1, minHeight: size.touch * 3, gap: space.xs },
  stack: { flexGrow: 1, gap: space.xs },
  below: { flexGrow: 0 },
  beside: { flexGrow: 0, width: PAD_WIDTH },
  controls: { flexGrow: 1, justifyContent: 'flex-end', gap: space.sm },
  pad: { gap: space.xs, padding: space.sm, borderRadius: radius.dialog, backgroundColor: colors.dialog },
});
