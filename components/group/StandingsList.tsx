import { counted, formatNumber, type GameResult, ordinal, standings } from '@game-night/core';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { ListCard } from '@/components/ui/ListCard';
import { colors, space } from '@/constants/theme';

import { listStyles } from './listStyles';

/** Everyone in the results, by wins and then average place. Equal records share a rank. */
export function StandingsList({ results }: { results: readonly GameResult[] }): ReactElement {
  const rows = useMemo(() => standings(results), [results]);
  return (
    <View role="list" aria-label="Standings" style={listStyles.stack}>
      {rows.map(({ person, games, wins, averagePlace }) => {
        const rank = 1 + rows.findIndex((row) => row.wins === wins && row.averagePlace === averagePlace);
        const ink = rank === 1 ? colors.gold : colors.text;
        return (
          <View key={person.key} role="listitem">
            <ListCard
              leading={
                <>
                  <AppText variant="caption" color={ink} style={styles.rank}>
                    {ordinal(rank)}
                  </AppText>
                  <Avatar name={person.name} color={person.color} />
                </>
              }
              title={person.name}
              subtitle={`${counted(games, 'game')} · average place ${formatNumber(averagePlace)}`}
              trailing={
                <View>
                  <AppText variant="total" center color={ink}>
                    {formatNumber(wins)}
                  </AppText>
                  <AppText variant="caption" center muted>
                    {wins === 1 ? 'win' : 'wins'}
                  </AppText>
                </View>
              }
            />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  rank: { minWidth: space.edge + space.xs },
});
