import {
  type CellRef,
  type Doubt,
  type Draft,
  formatNumber,
  type GameEntry,
  LARGE_SCORE,
} from '@game-night/core';
import BottomSheet, { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { Modal, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { colors, radius, size, space } from '@/constants/theme';

interface Props {
  doubts: readonly Doubt[];
  play(...drafts: Draft<GameEntry>[]): void;
  onEdit(cell: CellRef): void;
  /** No doubt is left, or the keeper chose to go on regardless. */
  onDone(): void;
  onClose(): void;
  /** The sheet stands between the keeper and Finish. */
  isFinishing: boolean;
}

function reasonOf({ usual }: Doubt): string {
  if (usual === undefined) return `More than ${formatNumber(LARGE_SCORE)} in one round`;
  return `Their earlier rounds average ${formatNumber(usual)}`;
}

export function DoubtSheet({ doubts, play, onEdit, onDone, onClose, isFinishing }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const margin = Math.max((width - size.contentWidth) / 2, insets.left, insets.right);

  function confirm(chosen: readonly Doubt[]): void {
    play(...chosen.map(({ columnId, round }) => ({ kind: 'confirm', columnId, round }) as const));
    if (chosen.length === doubts.length) onDone();
  }

  function stopFlagging(): void {
    play({ kind: 'flagging', on: false });
    onDone();
  }

  const header = (
    <View style={styles.header}>
      <Row>
        <AppText role="heading" variant="heading" style={styles.words}>
          Doubtful scores
        </AppText>
        <IconButton icon="close" label="Close" onPress={onClose} />
      </Row>
      <AppText variant="small" muted>
        These look unusual. They count as they stand.
      </AppText>
      {doubts.length > 1 && (
        <Button compact variant="action" label="Confirm all" onPress={() => confirm(doubts)} />
      )}
    </View>
  );

  const footer = (
    <Row wrap style={styles.footer}>
      {isFinishing && <Button compact grow label="Finish anyway" onPress={onDone} />}
      <Button compact grow label="Stop flagging in this game" onPress={stopFlagging} />
    </Row>
  );

  function cardOf(doubt: Doubt): ReactElement {
    const where = `${doubt.name}, round ${doubt.round}`;
    return (
      <Card style={styles.card}>
        <Row>
          <View style={styles.words}>
            <AppText variant="strong">{where}</AppText>
            <AppText variant="caption" muted>
              {reasonOf(doubt)}
            </AppText>
          </View>
          <AppText variant="total" color={colors.gold}>
            {doubt.value}
          </AppText>
        </Row>
        <Row>
          <Button compact grow label="Edit" aria-label={`Edit ${where}`} onPress={() => onEdit(doubt)} />
          <Button
            compact
            grow
            variant="solid"
            label="Confirm"
            aria-label={`Confirm ${where}`}
            onPress={() => confirm([doubt])}
          />
        </Row>
      </Card>
    );
  }

  // The modal gives the sheet the Back button, Escape and a screen reader's focus.
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label="Doubtful scores"
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.scrim}>
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <BottomSheet
          enablePanDownToClose
          // Left as one accessible element, the sheet would hide its buttons from a screen reader.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          backgroundComponent={null}
          handleComponent={null}
          topInset={insets.top + space.xl}
          containerStyle={{ marginHorizontal: margin }}
          style={styles.sheet}
          onClose={onClose}
        >
          <BottomSheetFlatList
            data={doubts}
            keyExtractor={({ columnId, round }: Doubt) => `${round}/${columnId}`}
            renderItem={({ item }: { item: Doubt }) => cardOf(item)}
            ListHeaderComponent={header}
            ListFooterComponent={footer}
            contentContainerStyle={[styles.list, { paddingBottom: insets.bottom + space.lg }]}
          />
        </BottomSheet>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  sheet: {
    borderTopLeftRadius: radius.dialog,
    borderTopRightRadius: radius.dialog,
    backgroundColor: colors.dialog,
  },
  list: { paddingHorizontal: space.lg, paddingTop: space.sm },
  header: { gap: space.sm },
  footer: { marginTop: space.md },
  words: { flex: 1 },
  card: { marginTop: space.sm, backgroundColor: colors.tint },
});
