import {
  type GameResult,
  type Group,
  inRosterOrder,
  matchingName,
  personOf,
  standings,
} from '@game-night/core';
import { type ReactElement, useMemo, useState } from 'react';
import { FlatList, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/SearchField';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useSession } from '@/hooks/store/useDevice';

import { SEARCH_FROM } from './ChoiceDialog';
import { listStyles } from './listStyles';
import { NamesakeOffers } from './NamesakeOffers';
import { RosterRow } from './RosterRow';

interface Props {
  group: Group;
  results: readonly GameResult[];
}

export function RosterTab({ group, results }: Props): ReactElement {
  const { user } = useSession();
  const [query, setQuery] = useState('');
  const wins = useMemo(() => new Map(standings(results).map((row) => [row.person.key, row.wins])), [results]);
  const everyone = useMemo(() => inRosterOrder(group.roster.players, user.id), [group, user.id]);
  const players = matchingName(everyone, query);
  const firstRetired = players.find((player) => player.retired);
  return (
    <FlatList
      data={players}
      keyExtractor={({ id }) => id}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={listStyles.page}
      ListHeaderComponent={
        <View style={listStyles.stack}>
          <NamesakeOffers roster={group.roster} />
          {(everyone.length >= SEARCH_FROM || query !== '') && (
            <SearchField label="Search players" value={query} onChangeText={setQuery} />
          )}
        </View>
      }
      renderItem={({ item }) => (
        <View style={listStyles.stack}>
          {item === firstRetired && <SectionTitle title="Retired" />}
          <RosterRow group={group} player={item} wins={wins.get(personOf(item).key) ?? 0} />
        </View>
      )}
      ListEmptyComponent={
        <EmptyState icon="search" title="No player by that name" message="Try fewer letters, or add them." />
      }
      ListFooterComponent={
        everyone.length === 1 ? (
          <EmptyState
            icon="person-add-outline"
            title="Who do you play with?"
            message="Add players by name, with no account needed. Invite those who want the scores on their own phone."
          />
        ) : null
      }
    />
  );
}
