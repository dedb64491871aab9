import { type CellRef, type Doubt, formatNumber, LARGE_SCORE } from '@game-night/core';
import BottomSheet, { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Scrim } from '@/components/ui/Scrim';
import { colors, radius, size, space } from '@/constants/theme';

interface Props {
  doubts: readonly Doubt[];
  onConfirm(doubts: readonly Doubt[]): void;
  /** Such scores are usual in this game. */
  onNormal(): void;
  onEdit(cell: CellRef): void;
  onClose(): void;
}

function reasonOf({ usual }: Doubt): string {
  if (usual === undefined) return `More than ${formatNumber(LARGE_SCORE)} in one round`;
  return `Their earlier rounds average ${formatNumber(usual)}`;
}

export function DoubtSheet({ doubts, onConfirm, onNormal, onEdit, onClose }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const margin = Math.max((width - size.contentWidth) / 2, insets.left, insets.right);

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
        <Button compact variant="action" label="Confirm all" onPress={() => onConfirm(doubts)} />
      )}
    </View>
  );

  const footer = (
    <View style={styles.footer}>
      <Button compact label="Normal in this game" onPress={onNormal} />
      <AppText variant="caption" muted center>
        Stops the flags, also the next time that you play it.
      </AppText>
    </View>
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
            onPress={() => onConfirm([doubt])}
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
        <Scrim onPress={onClose} />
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
  footer: { gap: space.xs, marginTop: space.md },
  words: { flex: 1 },
  card: { marginTop: space.sm, backgroundColor: colors.tint },
});
