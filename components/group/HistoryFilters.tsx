import {
  counted,
  type GameResult,
  gamesPlayed,
  type Group,
  type HistoryFilter,
  inRosterOrder,
} from '@game-night/core';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Row';
import { useSession } from '@/hooks/store/useDevice';

import { ChoiceDialog } from './ChoiceDialog';

interface Props {
  group: Group;
  results: readonly GameResult[];
  filter: HistoryFilter;
  onChange: (filter: HistoryFilter) => void;
}

export function HistoryFilters({ group, results, filter, onChange }: Props): ReactElement {
  const { user } = useSession();
  const [asking, setAsking] = useState<'player' | 'game'>();
  const close = (): void => setAsking(undefined);
  const player = filter.playerId === undefined ? undefined : group.roster.player(filter.playerId);

  function change(changes: HistoryFilter): void {
    onChange({ ...filter, ...changes });
    close();
  }

  return (
    <Row>
      <Chip
        icon="person-outline"
        label={player?.name ?? 'All players'}
        aria-label={`Filter by player: ${player?.name ?? 'All players'}`}
        onPress={() => setAsking('player')}
        style={styles.chip}
      />
      <Chip
        icon="albums-outline"
        label={filter.gameName ?? 'All games'}
        aria-label={`Filter by game: ${filter.gameName ?? 'All games'}`}
        onPress={() => setAsking('game')}
        style={styles.chip}
      />
      {(player || filter.gameName !== undefined) && (
        <Chip icon="close" label="Clear" onPress={() => onChange({})} />
      )}
      {asking === 'player' && (
        <ChoiceDialog
          title="Games played by"
          none={{ name: 'All players', icon: 'people-outline' }}
          options={inRosterOrder(group.roster.players, user.id)}
          onPick={(picked) => change({ playerId: picked?.id })}
          onClose={close}
        />
      )}
      {asking === 'game' && (
        <ChoiceDialog
          title="Which game"
          none={{ name: 'All games', icon: 'albums-outline' }}
          options={gamesPlayed(results).map(({ name, count }) => ({
            id: name,
            name,
            hint: counted(count, 'game'),
          }))}
          onPick={(picked) => change({ gameName: picked?.name })}
          onClose={close}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: { flexShrink: 1 },
});
