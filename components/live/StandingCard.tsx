import { formatNumber } from '@game-night/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { ListCard } from '@/components/ui/ListCard';
import { colors, space } from '@/constants/theme';
import type { StandingLine } from '@/utils/liveView';

interface Props {
  line: StandingLine;
  isMine: boolean;
  /** Its result will be the viewer's. */
  isHeld: boolean;
  onPress: (() => void) | undefined;
}

export function StandingCard({
  line: { column, place, note, leads },
  isMine,
  isHeld,
  onPress,
}: Props): ReactElement {
  const total = formatNumber(column.total);
  const you = isHeld ? 'You' : '';
  return (
    <ListCard
      title={column.label}
      subtitle={[you, note].filter(Boolean).join(' · ')}
      label={[`${column.label}: total ${total}`, place, note, you].filter(Boolean).join(', ')}
      leading={
        <>
          <AppText variant="caption" style={styles.place}>
            {place}
          </AppText>
          <Avatar name={column.label} color={column.color} />
        </>
      }
      trailing={
        <AppText variant="total" color={leads ? colors.gold : colors.text}>
          {total}
        </AppText>
      }
      onPress={onPress}
      style={[styles.card, isMine && { borderColor: column.color }]}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 2, borderColor: 'transparent' },
  place: { minWidth: space.edge + space.xs },
});
