import {
  type Category,
  CATEGORY_TITLES,
  type GameType,
  QUICK_SETUP,
  searchCatalogue,
} from '@game-night/core';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { ChipChooser, type ChipOption } from '@/components/ui/ChipChooser';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { ListCard } from '@/components/ui/ListCard';
import { SearchField } from '@/components/ui/SearchField';
import { colors } from '@/constants/theme';
import { useStartGame } from '@/hooks/game/useStartGame';
import { useCustomTypes } from '@/hooks/setup/useGameTypes';
import { useGroup } from '@/hooks/store/useGroups';

import { CustomGameMenu } from './CustomGameMenu';
import { GameTypeList } from './GameTypeList';

const FILTERS: ChipOption<Category | 'all'>[] = [
  { value: 'all', label: 'All' },
  ...Object.entries(CATEGORY_TITLES).map(([value, label]) => ({ value: value as Category, label })),
];

/** Every game that can be started. With a group, the games count for it. */
export function Catalogue({ groupId }: { groupId?: string }): ReactElement {
  const navigation = useNavigation();
  const start = useStartGame();
  const group = useGroup(groupId ?? null)?.group;
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<Category | 'all'>('all');
  const [menuFor, setMenuFor] = useState<GameType>();
  const name = query.trim();
  const sections = searchCatalogue(useCustomTypes(groupId), query).filter(
    ({ category }) => filter === 'all' || category === filter,
  );
  const build = (): void => navigation.navigate('Builder', { groupId, name: name || undefined });

  return (
    <>
      <SearchField
        label="Search games"
        value={query}
        onChangeText={(text) => {
          setQuery(text);
          setFilter('all');
        }}
      />
      {!name && (
        <ChipChooser
          scroll
          hideLabel
          label="Kind of game"
          options={FILTERS}
          value={filter}
          onChange={setFilter}
        />
      )}
      {!name && filter === 'all' && (
        <ListCard
          leading={<Avatar icon="flash" color={colors.white} />}
          title="Quick Game"
          label="Quick Game"
          subtitle="Score now, name it at the end"
          onPress={() => start({ ...QUICK_SETUP, groupId: groupId ?? null })}
        />
      )}
      <GameTypeList
        sections={sections}
        group={group}
        onPick={({ id }) => navigation.navigate('Setup', { gameTypeId: id, groupId })}
        actionFor={(type) =>
          !type.builtIn && (
            <IconButton
              disc
              icon="ellipsis-horizontal"
              label={`Options for ${type.name}`}
              onPress={() => setMenuFor(type)}
            />
          )
        }
      />
      {!name && (filter === 'all' || filter === 'custom') && (
        <ListCard
          icon="add"
          title="Build a custom game"
          label="Build a custom game"
          subtitle="Your own name, target and rounds"
          onPress={build}
        />
      )}
      {!!name && sections.length === 0 && (
        <EmptyState
          icon="search"
          title="No game by that name"
          message="Check the spelling, or add it as a game of your own."
          action={{ label: 'Build a custom game', icon: 'add', onPress: build }}
        />
      )}
      <CustomGameMenu type={menuFor} groupId={groupId} onClose={() => setMenuFor(undefined)} />
    </>
  );
}
