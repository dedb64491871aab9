import type { SidesDetail } from '@game-night/core';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { size, space } from '@/constants/theme';
import { useIsLandscape } from '@/hooks/useIsLandscape';

import type { BoardProps } from '../types';
import { LineScoreCard } from './LineScoreCard';
import { Side } from './Side';

interface Props extends BoardProps<SidesDetail> {
  /** A further control beside the stage. */
  tool?: ReactNode;
}

/** Two large halves to tap, for the sideline and the yard. */
export function SidesBoard(props: Props): ReactElement {
  const { game, columns, canScore, play, onColumnPress, actions, tool } = props;
  const { stage, scores, activeId, taps, nextLabel } = game.detail;
  const isLandscape = useIsLandscape();

  const stageRow = (
    <Row style={[styles.stage, isLandscape && styles.grow]}>
      <AppText role="heading" aria-live="polite" variant="heading" style={styles.grow}>
        {game.status === 'finished' ? game.headline : stage}
      </AppText>
      {canScore && !!nextLabel && (
        <Button compact variant="action" label={nextLabel} onPress={() => play({ kind: 'next' })} />
      )}
      {tool}
    </Row>
  );

  return (
    <View style={styles.board}>
      {!isLandscape && stageRow}
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <View style={[styles.sides, isLandscape && styles.across]}>
          {columns.map((column) => (
            <Side
              key={column.id}
              column={column}
              score={scores.get(column.id) ?? 0}
              isUp={column.id === activeId}
              taps={canScore ? taps : []}
              onTap={({ move }) => play({ ...move, columnId: column.id })}
              onNamePress={() => onColumnPress(column.id)}
            />
          ))}
        </View>
        {!isLandscape && game.rows.length > 0 && <LineScoreCard game={game} columns={columns} />}
      </ScrollView>
      {isLandscape ? (
        <Row wrap>
          {stageRow}
          <View style={styles.grow}>{actions}</View>
        </Row>
      ) : (
        actions
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  board: { flex: 1, gap: space.sm },
  stage: { minHeight: size.touch, paddingLeft: space.gutter },
  grow: { flexGrow: 1, flexShrink: 1 },
  content: { flexGrow: 1, gap: space.sm },
  sides: { flexGrow: 1, gap: space.sm },
  across: { flexDirection: 'row' },
});
