import {
  currentRules,
  gamesWithRules,
  type GameType,
  type Group,
  rulesVersions,
  shareGameType,
} from '@game-night/core';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { ScrollView } from 'react-native';

import { GameTypePicker } from '@/components/setup/GameTypePicker';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { attempt } from '@/hooks/store/attempt';
import { useLibrary } from '@/hooks/store/useDevice';

import { listStyles } from './listStyles';
import { RulesCard } from './RulesCard';

export function RulesTab({ group }: { group: Group }): ReactElement {
  const navigation = useNavigation();
  const library = useLibrary();
  const [isPicking, setIsPicking] = useState(false);
  const edit = (game?: string): void => navigation.navigate('Rules', { groupId: group.id, game });

  function pick(type: GameType): void {
    setIsPicking(false);
    attempt(() => edit(shareGameType(library, group.id, type).name));
  }

  return (
    <ScrollView contentContainerStyle={listStyles.page}>
      {currentRules(group) ? (
        <RulesCard group={group} onEdit={() => edit()} />
      ) : (
        <EmptyState
          icon="book-outline"
          title={rulesVersions(group).length > 0 ? 'The rules were cleared' : 'Settle it once'}
          message="Write down how your table plays. The rules are one tap away during every game."
          action={{ label: 'Write house rules', icon: 'pencil', onPress: () => edit() }}
        />
      )}
      {gamesWithRules(group).map((name) => (
        <RulesCard key={name} group={group} gameName={name} onEdit={() => edit(name)} />
      ))}
      <Button icon="add" label="Add rules for a game" onPress={() => setIsPicking(true)} />
      {isPicking && <GameTypePicker groupId={group.id} onPick={pick} onClose={() => setIsPicking(false)} />}
    </ScrollView>
  );
}
