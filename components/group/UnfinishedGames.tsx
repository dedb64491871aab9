import type { Group } from '@game-night/core';
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { useActiveGames } from '@/hooks/group/useActiveGames';
import { useSession } from '@/hooks/store/useDevice';

import { listStyles } from './listStyles';
import { UnfinishedGameRow } from './UnfinishedGameRow';

/** Each drawn row follows its game live, so few are drawn. */
const WINDOW = 3;

/** Every game in progress. The owner removes abandoned ones here. */
export function UnfinishedGames({ group }: { group: Group }): ReactElement {
  const { user } = useSession();
  return (
    <Screen bare header={<TopBar title="Games in progress" />}>
      <FlatList
        data={useActiveGames(group.id)}
        windowSize={WINDOW}
        contentContainerStyle={listStyles.page}
        renderItem={({ item }) => <UnfinishedGameRow summary={item} canRemove={group.ownerId === user.id} />}
        ListEmptyComponent={
          <EmptyState
            icon="checkmark"
            title="Nothing in progress"
            message="Games that members start in this group show here until they finish."
          />
        }
      />
    </Screen>
  );
}
