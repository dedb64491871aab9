import {
  counted,
  formatAveragePlace,
  formatNumber,
  type GameResult,
  type Group,
  headToHead,
  personOf,
  type Player,
  playerStats,
  standings,
} from '@game-night/core';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { ValueRow } from '@/components/ui/ValueRow';
import { useSession } from '@/hooks/store/useDevice';

import { listStyles } from './listStyles';

interface Props {
  group: Group;
  player: Player;
  /** The games that they played. */
  results: readonly GameResult[];
}

/** A player's figures, their record against the reader, and a line for each game. */
export function PlayerRecord({ group, player, results }: Props): ReactElement {
  const { user } = useSession();
  const { key } = personOf(player);
  const own = group.roster.playerOfUser(user.id);
  const ownKey = own && own.id !== player.id ? personOf(own).key : undefined;
  const { overall, byGame, rivalry } = useMemo(
    () => ({
      overall: standings(results).find(({ person }) => person.key === key),
      byGame: playerStats(results)
        .filter(({ person }) => person.key === key)
        .sort((a, b) => b.games - a.games),
      rivalry: ownKey === undefined ? undefined : headToHead(results, ownKey, key),
    }),
    [results, key, ownKey],
  );
  return (
    <>
      <Figures
        figures={[
          ['Games', formatNumber(overall?.games ?? 0)],
          ['Wins', formatNumber(overall?.wins ?? 0)],
          ['Average place', overall ? formatAveragePlace(overall.averagePlace) : '–'],
        ]}
      />
      {rivalry && rivalry.games > 0 && (
        <Section title="Against you">
          <ValueRow label="You finished ahead" value={formatNumber(rivalry.wins)} />
          <ValueRow label={`${player.name} finished ahead`} value={formatNumber(rivalry.losses)} />
          {rivalry.ties > 0 && <ValueRow label="Level" value={formatNumber(rivalry.ties)} />}
        </Section>
      )}
      {byGame.length > 0 && (
        <Section title="By game">
          {byGame.map(({ gameTypeName, wins, games }) => (
            <ValueRow
              key={gameTypeName}
              label={gameTypeName}
              value={`${counted(wins, 'win')} in ${counted(games, 'game')}`}
            />
          ))}
        </Section>
      )}
    </>
  );
}

function Figures({ figures }: { figures: [label: string, value: string][] }): ReactElement {
  return (
    <Card style={styles.figures}>
      {figures.map(([label, value]) => (
        <View key={label} accessible role="group" aria-label={`${label}: ${value}`} style={listStyles.fill}>
          <AppText variant="total" center>
            {value}
          </AppText>
          <AppText variant="caption" muted center>
            {label}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row' },
});
