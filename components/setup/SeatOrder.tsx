import { movedItem, sitterKey, withoutSitter } from '@game-night/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { space } from '@/constants/theme';
import type { LineupDraft } from '@/hooks/setup/useLineup';

import { ReorderButtons } from './ReorderButtons';

const AVATAR_SIZE = 32;

export function SeatOrder({ draft: { lineup, change } }: { draft: LineupDraft }): ReactElement | null {
  const { sitters } = lineup;
  if (sitters.length === 0) return null;
  return (
    <Section title="Seat order">
      {sitters.map((sitter, seat) => (
        <Row key={sitterKey(sitter)} gap={0}>
          <Avatar name={sitter.name} color={sitter.player?.color} size={AVATAR_SIZE} />
          <View style={styles.words}>
            <AppText variant="strong" numberOfLines={2}>
              {sitter.name}
            </AppText>
            {!sitter.player && (
              <AppText variant="caption" muted>
                New player
              </AppText>
            )}
          </View>
          <ReorderButtons
            name={sitter.name}
            position={seat}
            count={sitters.length}
            onMove={(to) => change({ ...lineup, sitters: movedItem(sitters, seat, to) })}
            onRemove={() => change(withoutSitter(lineup, sitterKey(sitter)))}
          />
        </Row>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, paddingLeft: space.sm },
});
