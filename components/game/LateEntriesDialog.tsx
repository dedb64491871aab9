import { describeEntry, LIMITS, type LoggedGameEntry } from '@game-night/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import type { GameTable } from '@/hooks/game/useGameTable';
import { timeLabel } from '@/utils/dates';

interface Props {
  table: GameTable;
  onClose(): void;
}

export function LateEntriesDialog({ table: { game, play }, onClose }: Props): ReactElement {
  const shown = game.lateEntries.slice(0, LIMITS.batchEntries);

  function answer(verdict: 'accept' | 'dismiss', entries: readonly LoggedGameEntry[]): void {
    const isTaken = play({ kind: 'review', accept: [], dismiss: [], [verdict]: entries.map(({ id }) => id) });
    if (isTaken && entries.length === game.lateEntries.length) onClose();
  }

  const actions = shown.length > 1 && (
    <>
      <Button grow label="Ignore all" onPress={() => answer('dismiss', shown)} />
      <Button grow variant="action" label="Count all" onPress={() => answer('accept', shown)} />
    </>
  );
  return (
    <Dialog title="Late entries" actions={actions} onClose={onClose}>
      <AppText variant="small" muted>
        These arrived after you took over, and do not count yet. Ignore any that you have entered yourself.
      </AppText>
      {shown.map((entry) => {
        const words = describeEntry(game, entry);
        return (
          <Row key={entry.id} gap={0}>
            <View style={styles.words}>
              <AppText>{words}</AppText>
              <AppText variant="caption" muted>
                {timeLabel(entry.updatedAt)}
              </AppText>
            </View>
            <IconButton
              disc
              icon="close"
              label={`Ignore ${words}`}
              onPress={() => answer('dismiss', [entry])}
            />
            <Button
              compact
              variant="solid"
              label="Count"
              aria-label={`Count ${words}`}
              onPress={() => answer('accept', [entry])}
            />
          </Row>
        );
      })}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1 },
});
