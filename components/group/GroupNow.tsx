import { counted, type GroupView } from '@game-night/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { GameCard } from '@/components/game/GameCard';
import { NightCard } from '@/components/playlist/NightCard';
import { SyncProblems } from '@/components/sync/SyncProblems';
import { Button } from '@/components/ui/Button';
import { useGroupLayout } from '@/hooks/group/useGroupLayout';
import { useActiveGames } from '@/hooks/group/useActiveGames';

import { OvertakenNotices } from './OvertakenNotices';

/** Each card follows its game live, so only the newest few are shown. */
const GAMES_ON_TOP = { phone: 2, tablet: 2, sideways: 2, short: 1 };

/** What needs attention, and what is being played. */
export function GroupNow({ view }: { view: GroupView }): ReactElement {
  const navigation = useNavigation();
  const { group } = view;
  const active = useActiveGames(group.id);
  const onTop = GAMES_ON_TOP[useGroupLayout()];
  return (
    <>
      <SyncProblems logId={group.id} sync={view} />
      <OvertakenNotices group={group} />
      {active.slice(0, onTop).map((summary) => (
        <GameCard key={summary.id} summary={summary} />
      ))}
      <NightCard group={group} />
      {active.length > onTop && (
        <Button
          compact
          label={`All ${counted(active.length, 'game')} in progress`}
          onPress={() => navigation.navigate('GroupGames', { groupId: group.id })}
        />
      )}
    </>
  );
}
