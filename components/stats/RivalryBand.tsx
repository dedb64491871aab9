import { counted, formatNumber, hasPlaced, topRivalry } from '@game-night/core';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Row } from '@/components/ui/Row';
import { colors, space } from '@/constants/theme';
import { useSession } from '@/hooks/store/useDevice';
import { useResults, useSummaries } from '@/hooks/store/useSummaries';

import { ShareBar } from './ShareBar';

const HINTS = {
  noGames: 'Play a game, and your record against your most frequent opponent shows here.',
  noColumn: 'Tap your column’s name in a game to claim it, then finish the game to start a rivalry.',
  noOpponent: 'Name the other players before you finish a game, and your top rival shows here.',
};

export function RivalryBand(): ReactElement {
  const { user } = useSession();
  const hasGames = useSummaries().length > 0;
  const results = useResults();
  const rivalry = useMemo(() => topRivalry(results, user.id), [results, user.id]);

  if (!rivalry) {
    const hint = hasPlaced(results, user.id) ? HINTS.noOpponent : HINTS[hasGames ? 'noColumn' : 'noGames'];
    return (
      <Row gap={space.md}>
        <Avatar name={user.displayName} color={user.color} />
        <View style={styles.side}>
          <AppText variant="strong">Who’s your rival?</AppText>
          <AppText variant="small">{hint}</AppText>
        </View>
      </Row>
    );
  }

  const { opponent, games, wins, losses, ties } = rivalry;
  const record = [counted(wins, 'win'), counted(losses, 'loss', 'losses'), counted(ties, 'tie')].join(', ');
  return (
    <View
      accessible
      role="img"
      aria-label={`Your rivalry with ${opponent.name}: ${record}`}
      style={styles.band}
    >
      <AppText variant="caption">
        Your rivalry · {counted(games, 'game')}
        {ties > 0 && ` · ${counted(ties, 'tie')}`}
      </AppText>
      <Row>
        <Row style={styles.side}>
          <Avatar name={user.displayName} color={user.color} />
          <AppText variant="strong" numberOfLines={1} style={styles.name}>
            You
          </AppText>
        </Row>
        <AppText variant={games < 100 ? 'figure' : 'total'}>
          {formatNumber(wins)}–{formatNumber(losses)}
        </AppText>
        <Row style={[styles.side, styles.far]}>
          <AppText variant="strong" numberOfLines={1} style={styles.name}>
            {opponent.name}
          </AppText>
          <Avatar name={opponent.name} color={opponent.color} />
        </Row>
      </Row>
      <ShareBar
        parts={[
          { count: wins, color: user.color },
          { count: ties, color: colors.outline },
          { count: losses, color: opponent.color === user.color ? colors.white : opponent.color },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  band: { gap: space.sm },
  side: { flex: 1 },
  far: { justifyContent: 'flex-end' },
  name: { flexShrink: 1 },
});
