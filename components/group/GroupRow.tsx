import { activePlayers, counted, type Group } from '@game-night/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ListCard } from '@/components/ui/ListCard';
import { LiveBadge } from '@/components/ui/LiveBadge';
import { colors } from '@/constants/theme';
import { useOvertakenEdits } from '@/hooks/group/useOvertakenEdits';
import { useConnection } from '@/hooks/store/useConnection';
import { useSummaries } from '@/hooks/store/useSummaries';
import { dayLabel } from '@/utils/dates';

import { GroupAvatar } from './GroupAvatar';

interface Props {
  group: Group;
  /** It is the one shown beside the list. */
  isOpen: boolean;
  onPress: () => void;
}

/** A game left unfinished for longer is waiting to be taken up, and no longer counts as live. */
const LIVE_FOR_MS = 12 * 60 * 60 * 1000;

export function GroupRow({ group, isOpen, onPress }: Props): ReactElement {
  const summaries = useSummaries(group.id);
  const isOnline = useConnection() === 'online';
  const wasOvertaken = useOvertakenEdits(group).length > 0;
  const active = summaries.filter(({ status }) => status !== 'finished');
  const live = active.find(({ playedAt }) => Date.now() - playedAt < LIVE_FOR_MS);
  const [latest] = summaries;
  const counts = [
    counted(activePlayers(group.roster).length, 'player'),
    counted(summaries.length - active.length, 'game'),
    !live && active.length > 0 && `${active.length} unfinished`,
  ];
  const lines = [
    counts.filter(Boolean).join(' · '),
    live ? `Playing ${live.name}` : latest && `${dayLabel(latest.playedAt)}: ${latest.name}`,
    wasOvertaken && 'Your house rules edit was replaced',
  ];
  return (
    <ListCard
      leading={<GroupAvatar group={group} />}
      title={group.name}
      subtitle={lines.filter(Boolean).join('\n')}
      trailing={live && isOnline && <LiveBadge />}
      onPress={onPress}
      style={[styles.row, isOpen && styles.open]}
    />
  );
}

const styles = StyleSheet.create({
  row: { borderWidth: 1, borderColor: 'transparent' },
  open: { borderColor: colors.white, backgroundColor: colors.cardStrong },
});
