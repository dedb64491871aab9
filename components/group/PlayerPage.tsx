import { filterHistory, type Group, type Player, roleOf, undoMerge } from '@game-night/core';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { size, space } from '@/constants/theme';
import { attempt } from '@/hooks/store/attempt';
import { useLibrary } from '@/hooks/store/useDevice';
import { useResults } from '@/hooks/store/useSummaries';
import { showToast } from '@/services/toast';

import { HistoryList } from './HistoryList';
import { listStyles } from './listStyles';
import { PlayerMenu } from './PlayerMenu';
import { PlayerRecord } from './PlayerRecord';

interface Props {
  group: Group;
  player: Player;
}

export function PlayerPage({ group, player }: Props): ReactElement {
  const library = useLibrary();
  const all = useResults(group.id);
  const results = useMemo(
    () => filterHistory(all, group.roster, { playerId: player.id }),
    [all, group, player],
  );

  const shelf = library.rosterOf(null);
  const onShelf = player.linkedUserId === library.user.id ? undefined : shelf?.player(player.id);
  const mergedIn = [
    ...group.roster.mergedPlayers(player.id),
    ...((onShelf && shelf?.mergedPlayers(onShelf.id)) ?? []),
  ];

  function part(merged: Player): void {
    undoMerge(library, merged);
    showToast(`${merged.name} is a separate player again`);
  }

  const header = (
    <View style={listStyles.stack}>
      <Row gap={space.md} style={styles.name}>
        <Avatar name={player.name} color={player.color} size={size.tabBar} />
        <View style={listStyles.fill}>
          <AppText role="heading" variant="title">
            {player.name}
          </AppText>
          <AppText variant="small">
            {roleOf(group, player)}
            {player.retired && ' · Retired'}
          </AppText>
        </View>
      </Row>
      {mergedIn.map((merged) => (
        <Banner
          key={merged.id}
          icon="git-merge-outline"
          message={`${merged.name} was merged into this player.`}
          action={{ label: 'Undo merge', onPress: () => attempt(() => part(merged)) }}
        />
      ))}
      {results.length > 0 ? (
        <PlayerRecord group={group} player={player} results={results} />
      ) : (
        <EmptyState
          icon="trophy-outline"
          title="No games yet"
          message={`Seat ${player.name} in a game, and their record starts here.`}
        />
      )}
    </View>
  );
  return (
    <Screen
      bare
      header={<TopBar title={group.name} actions={<PlayerMenu group={group} player={player} />} />}
    >
      <HistoryList header={header} results={results} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  name: { paddingHorizontal: space.gutter, paddingBottom: space.sm },
});
