import { displayColumns, type Game, placingsOf, rematchSetup } from '@game-night/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { NextInNight } from '@/components/playlist/NextInNight';
import { ShareResult } from '@/components/share/ShareResult';
import { Notices } from '@/components/sync/Notices';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { colors, fontSize, space } from '@/constants/theme';
import { useStartGame } from '@/hooks/game/useStartGame';
import { useSession } from '@/hooks/store/useDevice';
import { dayLabel } from '@/utils/dates';

import { PlacingRow } from './PlacingRow';

export function SavedResult({ game }: { game: Game }): ReactElement {
  const navigation = useNavigation();
  const { user } = useSession();
  const start = useStartGame();
  const footer = (
    <Row>
      <Button grow label="Done" onPress={() => navigation.navigate('Tabs', undefined, { pop: true })} />
      <Button
        grow
        variant="solid"
        icon="refresh"
        label="Play Again"
        onPress={() => start(rematchSetup(game))}
      />
    </Row>
  );
  return (
    <Screen scroll header={<TopBar title="Result" />} footer={footer}>
      <Notices />
      <Card style={styles.winner}>
        <Icon name="trophy" size={fontSize.figure} color={colors.gold} />
        <AppText role="heading" aria-level={2} variant="title" center>
          {game.headline}
        </AppText>
        <AppText variant="small" muted center>{`${game.name} · ${dayLabel(game.info.playedAt)}`}</AppText>
        <ShareResult game={game} />
      </Card>
      <NextInNight game={game} />
      {placingsOf({ columns: displayColumns(game.columns, user) }).map((column) => (
        <PlacingRow
          key={column.id}
          line={column}
          note={column.place === null ? 'Missed part of the game' : undefined}
        />
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  winner: { alignItems: 'center', gap: space.sm },
});
