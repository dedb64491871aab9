import { counted, type TeamSeason } from '@game-night/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { colors } from '@/constants/theme';

import { CountTable } from './CountTable';
import { ShareBar } from './ShareBar';

export function SeasonCard({ record, groupName }: { record: TeamSeason; groupName?: string }): ReactElement {
  const { sport, wins, losses, ties, opponents } = record;
  const team = record.team || 'Our team';
  const spoken = [counted(wins, 'win'), counted(losses, 'loss', 'losses'), counted(ties, 'draw')].join(', ');
  return (
    <Card>
      <Row accessible role="group" aria-label={`${team}, ${sport}: ${spoken}`}>
        <View style={styles.words}>
          <AppText variant="heading">{team}</AppText>
          <AppText variant="caption" muted>
            {[sport, groupName, counted(record.games, 'game')].filter(Boolean).join(' · ')}
          </AppText>
        </View>
        <AppText variant="total">{[wins, losses, ...(ties > 0 ? [ties] : [])].join('–')}</AppText>
      </Row>
      <ShareBar
        parts={[
          { count: wins, color: colors.good },
          { count: losses, color: colors.bad },
          { count: ties, color: colors.outline },
        ]}
      />
      <CountTable
        headings={['Opponent', 'Won', 'Lost', 'Drawn']}
        rows={opponents.map((against) => ({
          key: against.opponent,
          name: against.opponent || 'Unnamed',
          counts: [against.wins, against.losses, against.ties],
        }))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, minWidth: 0 },
});
