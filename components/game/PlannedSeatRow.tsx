import { formatNumber, isBlank, nameOfSeat, type PlannedSeat } from '@game-night/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Touchable } from '@/components/ui/Touchable';
import { colors, size, space } from '@/constants/theme';

interface Props {
  seat: PlannedSeat;
  color: string | undefined;
  isPlaying: boolean;
  /** The next name goes here. */
  isNext: boolean;
  isOwn: boolean;
  /** Makes an unnamed seat the next. */
  onChoose(): void;
  onKeep(): void;
  /** These are absent where the seat cannot be changed that way. */
  onClaim: (() => void) | undefined;
  onMoveUp: (() => void) | undefined;
  onRemove: (() => void) | undefined;
}

const AVATAR_SIZE = 32;

export function PlannedSeatRow(props: Props): ReactElement {
  const { seat, color, isPlaying, isNext, isOwn, onChoose, onKeep, onClaim, onMoveUp, onRemove } = props;
  const { column } = seat;
  const name = nameOfSeat(seat);
  const note = [
    !isPlaying && 'Not playing',
    isPlaying && isNext && 'Next to be named',
    column && column.place !== null && `Total ${formatNumber(column.total)}`,
  ].filter(Boolean);
  const person = (
    <>
      <Avatar name={name} color={color} size={AVATAR_SIZE} />
      <View style={styles.words}>
        <AppText variant={isBlank(seat) ? 'body' : 'strong'} muted={isBlank(seat)} numberOfLines={2}>
          {name}
        </AppText>
        {note.length > 0 && (
          <AppText variant="caption" muted>
            {note.join(' · ')}
          </AppText>
        )}
      </View>
    </>
  );
  return (
    <Row gap={0} style={styles.row}>
      {isBlank(seat) ? (
        <Touchable aria-label={`Name ${name} next`} onPress={onChoose} style={styles.person}>
          {person}
        </Touchable>
      ) : (
        <View style={styles.person}>{person}</View>
      )}
      {isPlaying && (isOwn || onClaim) && (
        <Chip label="Me" aria-label={`This is me: ${name}`} selected={isOwn} onPress={onClaim} />
      )}
      {isPlaying && (
        <IconButton icon="chevron-up" label={`Move ${name} up`} disabled={!onMoveUp} onPress={onMoveUp} />
      )}
      {isPlaying && onRemove && <IconButton icon="close" label={`Remove ${name}`} onPress={onRemove} />}
      {!isPlaying && <IconButton icon="add" label={`Keep ${name}`} onPress={onKeep} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { borderBottomWidth: 1, borderColor: colors.line },
  person: { flex: 1, minHeight: size.disc, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
});
