import { type Game, type GameSummary, isKeptBy, keeperName, namesAt, type Roster } from '@game-night/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { CATEGORY_ICONS } from '@/components/setup/categoryIcons';
import { ListCard } from '@/components/ui/ListCard';
import { LiveBadge } from '@/components/ui/LiveBadge';
import { useConnection } from '@/hooks/store/useConnection';
import { useLibrary } from '@/hooks/store/useDevice';
import { useGame } from '@/hooks/store/useGame';
import { useGroup } from '@/hooks/store/useGroups';
import { dayLabel } from '@/utils/dates';

interface Props {
  /** Of a game with a log: one that has a `createdBy`. */
  summary: GameSummary;
}

function titleOf(summary: GameSummary, roster: Roster | undefined): string {
  const sides = summary.category === 'sideline' ? namesAt(summary, roster) : [];
  return sides.length === 2 ? sides.join(' vs ') : summary.name;
}

/** A game in progress, which follows the score live while it is on screen. */
export function GameCard({ summary }: Props): ReactElement {
  const navigation = useNavigation();
  const { user, deviceId } = useLibrary();
  const connection = useConnection();
  const { game } = useGame(summary.id);
  const group = useGroup(summary.groupId)?.group;
  const isFollowed = (shown: Game): boolean => !isKeptBy(shown, user.id, deviceId);
  const isActive = (game ?? summary).status !== 'finished';
  const isShared = summary.groupId !== null || (!!game && (isFollowed(game) || !!game.info.broadcastCode));
  const day = dayLabel(summary.playedAt);
  const facts = [
    day !== dayLabel(Date.now()) && day,
    (game ?? summary).headline,
    isActive && game && isFollowed(game) && `${keeperName(game, user.id, group)} is scoring`,
  ];
  return (
    <ListCard
      icon={CATEGORY_ICONS[summary.category]}
      title={titleOf(summary, group?.roster)}
      subtitle={facts.filter(Boolean).join(' · ')}
      trailing={isActive && isShared && connection === 'online' && <LiveBadge />}
      onPress={() => navigation.navigate('Game', { gameId: summary.id })}
    />
  );
}
