import { isScorecard } from '@game-night/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SyncChip } from '@/components/sync/SyncChip';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Row';
import { space } from '@/constants/theme';
import type { GameTable } from '@/hooks/game/useGameTable';

interface Props {
  table: GameTable;
  waiting: number;
}

export function GameChips({ table: { game, canScore, play }, waiting }: Props): ReactElement {
  const isHigh = game.winDirection === 'high';
  const flip = (): void => void play({ kind: 'direction', winDirection: isHigh ? 'low' : 'high' });
  return (
    <Row wrap gap={0} style={styles.chips}>
      {isScorecard(game) && (
        <Chip
          icon={isHigh ? 'arrow-up' : 'arrow-down'}
          label={isHigh ? 'High wins' : 'Low wins'}
          onPress={canScore ? flip : undefined}
        />
      )}
      <SyncChip waiting={waiting} />
    </Row>
  );
}

const styles = StyleSheet.create({
  chips: { columnGap: space.xs },
});
