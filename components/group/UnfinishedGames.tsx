import type { GameSummary, Group } from '@game-night/core';
import { type ReactElement, useState } from 'react';
import { FlatList, View } from 'react-native';

import { GameCard } from '@/components/game/GameCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { space } from '@/constants/theme';
import { useActiveGames } from '@/hooks/group/useActiveGames';
import { useGroupAdmin } from '@/hooks/group/useGroupAdmin';
import { useSession } from '@/hooks/store/useDevice';

import { ConfirmAction } from './ConfirmAction';
import { listStyles } from './listStyles';

/** Every game in progress. The owner removes abandoned ones here. */
export function UnfinishedGames({ group }: { group: Group }): ReactElement {
  const { user } = useSession();
  const active = useActiveGames(group.id);
  const { removeGame } = useGroupAdmin(group);
  const [removing, setRemoving] = useState<GameSummary>();

  function fateOf({ createdBy = '' }: GameSummary): string {
    if (createdBy === user.id) return 'It stays among your own games.';
    const starter = group.roster.playerOfUser(createdBy);
    return starter
      ? `${starter.name}, who started it, keeps it among their own games.`
      : 'Whoever started it has left, so it is deleted.';
  }

  return (
    <Screen bare header={<TopBar title="Games in progress" />}>
      <FlatList
        data={active}
        windowSize={3}
        contentContainerStyle={listStyles.page}
        renderItem={({ item }) => (
          <Row gap={space.xs}>
            <View style={listStyles.fill}>
              <GameCard summary={item} />
            </View>
            {group.ownerId === user.id && (
              <IconButton
                disc
                icon="trash-outline"
                label={`Remove ${item.name} from the group`}
                onPress={() => setRemoving(item)}
              />
            )}
          </Row>
        )}
        ListEmptyComponent={
          <EmptyState
            icon="checkmark"
            title="Nothing in progress"
            message="Games that members start in this group show here until they finish."
          />
        }
      />
      {removing && (
        <ConfirmAction
          destructive
          title={`Remove ${removing.name}?`}
          message={`It leaves ${group.name} for every member. ${fateOf(removing)}`}
          confirmLabel="Remove"
          act={() => removeGame(removing)}
          onClose={() => setRemoving(undefined)}
        />
      )}
    </Screen>
  );
}
