import {
  type Column,
  columnDraft,
  type Draft,
  type GameEntry,
  isScorecard,
  movedOrder,
  ordinal,
  playerRange,
} from '@game-night/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import type { GameTable } from '@/hooks/game/useGameTable';
import { showToast } from '@/services/toast';

interface Props {
  table: GameTable;
  column: Column;
  /** Saves the form with this change, and closes it. */
  write(draft: Draft<GameEntry>): void;
}

/** Moves, rests or removes a column. A game of two sides has none of these. */
export function SeatControls({ table: { game, play }, column, write }: Props): ReactElement | null {
  const { id: columnId, sittingOut } = column;
  if (playerRange(game.type).max <= 2 || (game.columns.length < 2 && !sittingOut)) return null;
  const isCard = isScorecard(game);
  const seat = game.columns.findIndex(({ id }) => id === columnId) + 1;

  function moveButton(by: -1 | 1): ReactElement {
    const columnIds = movedOrder(game.columns, columnId, by);
    return (
      <IconButton
        disc
        repeats
        icon={by < 0 ? 'arrow-back' : 'arrow-forward'}
        label={by < 0 ? 'Move earlier' : 'Move later'}
        disabled={!columnIds}
        onPress={() => columnIds && play({ kind: 'order', columnIds })}
      />
    );
  }

  function remove(): void {
    write({ kind: 'column', columnId, removed: true });
    if (!column.isSpare) showToast(`Removed ${column.name}. Undo brings the column back.`);
  }

  return (
    <>
      {isCard && (
        <Row>
          <AppText
            aria-live="polite"
            style={styles.seat}
          >{`${ordinal(seat)} of ${game.columns.length} in turn order`}</AppText>
          {moveButton(-1)}
          {moveButton(1)}
        </Row>
      )}
      <Row wrap>
        <Button
          compact
          grow
          icon={sittingOut ? 'play-outline' : 'pause-outline'}
          label={sittingOut ? 'Come back' : 'Sit out'}
          onPress={() => write(columnDraft(game, { columnId, sittingOut: !sittingOut }))}
        />
        {isCard && game.columns.length > 1 && (
          <Button compact grow icon="trash-outline" label="Remove" onPress={remove} />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  seat: { flex: 1 },
});
