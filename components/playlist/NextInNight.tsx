import type { Game } from '@game-night/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useNights } from '@/hooks/setup/useNights';
import { useGroup } from '@/hooks/store/useGroups';

import { UpNext } from './UpNext';

/** After a finished game of a night: the next game, or the way to the standings. */
export function NextInNight({ game }: { game: Game }): ReactElement | null {
  const navigation = useNavigation();
  const group = useGroup(game.info.groupId)?.group;
  const progress = useNights(group).find(({ night }) => night.turns.some(({ gameId }) => gameId === game.id));
  if (!group || !progress || game.status !== 'finished') return null;
  const { night, current } = progress;
  // The list of games learns of the finish a moment after the board does.
  if (current?.summary?.id === game.id) return null;
  const openNight = (): void =>
    navigation.navigate('Night', { groupId: group.id, nightId: night.id }, { pop: true });
  if (current) {
    return (
      <UpNext group={group} progress={progress} slot={current}>
        <Button compact variant="plain" icon="trophy-outline" label="Standings so far" onPress={openNight} />
      </UpNext>
    );
  }
  return (
    <Card>
      <AppText variant="strong">{night.name} is over</AppText>
      <Button variant="action" icon="trophy" label="See the night’s standings" onPress={openNight} />
    </Card>
  );
}
