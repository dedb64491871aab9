import { isScorecard } from '@game-night/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SyncChip } from '@/components/sync/SyncChip';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Row';
import { space } from '@/constants/theme';
import type { GameTable } from '@/hooks/game/useGameTable';

interface Props {
  table: GameTable;
  waiting: number;
  /** A width that they must share on one line. */
  within?: number;
}

export function GameChips({ table: { game, canScore, play }, waiting, within }: Props): ReactElement {
  const isHigh = game.winDirection === 'high';
  const side = isHigh ? 'High' : 'Low';
  const flip = (): void => void play({ kind: 'direction', winDirection: isHigh ? 'low' : 'high' });
  return (
    <Row wrap={!within} gap={0} style={[styles.chips, { maxWidth: within }]}>
      {isScorecard(game) && (
        <Chip
          icon={isHigh ? 'arrow-up' : 'arrow-down'}
          label={within ? side : `${side} wins`}
          aria-label={`${side} wins`}
          onPress={canScore ? flip : undefined}
        />
      )}
      <View style={styles.sync}>
        <SyncChip waiting={waiting} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  sync: { flexShrink: 1 },
  chips: { columnGap: space.xs },
});
