import { type Game, placingsOf, playAgainInNight, rematchSetup } from '@game-night/core';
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
import { useGameTable } from '@/hooks/game/useGameTable';
import { useStartGame } from '@/hooks/game/useStartGame';
import { attempt } from '@/hooks/store/attempt';
import { useLibrary } from '@/hooks/store/useDevice';
import { dayLabel } from '@/utils/dates';

import { LatePlayNotice } from './LatePlayNotice';
import { PlacingRow } from './PlacingRow';

export function SavedResult({ game }: { game: Game }): ReactElement {
  const navigation = useNavigation();
  const table = useGameTable(game);
  const library = useLibrary();
  const start = useStartGame();
  const placings = placingsOf(table);

  function playAgain(): void {
    const gameId = start(rematchSetup(game));
    if (gameId) attempt(() => playAgainInNight(library, game, gameId));
  }

  const footer = (
    <Row>
      <Button grow label="Done" onPress={() => navigation.navigate('Tabs', undefined, { pop: true })} />
      <Button grow variant="solid" icon="refresh" label="Play Again" onPress={playAgain} />
    </Row>
  );
  return (
    <Screen scroll header={<TopBar title="Result" />} footer={footer}>
      <Notices />
      <LatePlayNotice table={table} />
      <Card style={styles.winner}>
        {placings.length > 0 && <Icon name="trophy" size={fontSize.figure} color={colors.gold} />}
        <AppText role="heading" aria-level={2} variant="title" center>
          {game.headline}
        </AppText>
        <AppText variant="small" muted center>{`${game.name} · ${dayLabel(game.info.playedAt)}`}</AppText>
        {placings.length > 0 && <ShareResult game={game} />}
      </Card>
      <NextInNight game={game} />
      {placings.map((column) => (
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
