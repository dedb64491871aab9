import { counted, type GroupView } from '@game-night/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { GameCard } from '@/components/game/GameCard';
import { NightCard } from '@/components/playlist/NightCard';
import { SyncProblems } from '@/components/sync/SyncProblems';
import { Button } from '@/components/ui/Button';
import { useActiveGames } from '@/hooks/group/useActiveGames';

import { OvertakenNotices } from './OvertakenNotices';

/** Each card follows its game live, so only the newest few are shown. */
const GAMES_ON_TOP = 2;

/** What needs attention, and what is being played. */
export function GroupNow({ view }: { view: GroupView }): ReactElement {
  const navigation = useNavigation();
  const { group } = view;
  const active = useActiveGames(group.id);
  return (
    <>
      <SyncProblems logId={group.id} sync={view} />
      <OvertakenNotices group={group} />
      {active.slice(0, GAMES_ON_TOP).map((summary) => (
        <GameCard key={summary.id} summary={summary} />
      ))}
      <NightCard group={group} />
      {active.length > GAMES_ON_TOP && (
        <Button
          compact
          label={`All ${counted(active.length, 'game')} in progress`}
          onPress={() => navigation.navigate('GroupGames', { groupId: group.id })}
        />
      )}
    </>
  );
}
