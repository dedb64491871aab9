import { isScorecard } from '@game-night/core';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { GameRulesButton } from '@/components/group/GameRulesButton';
import { SyncChip } from '@/components/sync/SyncChip';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Row';
import { space } from '@/constants/theme';
import type { GameTable } from '@/hooks/game/useGameTable';

interface Props {
  table: GameTable;
  waiting: number;
  maxWidth: number;
  /** Uses fewer words. */
  isShort: boolean;
}

/** One line that scrolls: if it wrapped, the board would jump whenever the sync chip's words changed. */
export function GameChips({
  table: { game, canScore, play },
  waiting,
  maxWidth,
  isShort,
}: Props): ReactElement {
  const isHigh = game.winDirection === 'high';
  const side = isHigh ? 'High' : 'Low';
  const flip = (): void => void play({ kind: 'direction', winDirection: isHigh ? 'low' : 'high' });
  return (
    <Row gap={0} style={{ maxWidth }}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.chips}>
        {isScorecard(game) && (
          <Chip
            icon={isHigh ? 'arrow-up' : 'arrow-down'}
            label={isShort ? side : `${side} wins`}
            aria-label={`${side} wins`}
            onPress={canScore ? flip : undefined}
          />
        )}
        {/* Before the rules, so that a narrow screen never hides "Offline". */}
        <SyncChip waiting={waiting} />
        {!isShort && <GameRulesButton game={game} />}
      </ScrollView>
      {isShort && <GameRulesButton iconOnly game={game} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  chips: { gap: space.xs },
});
