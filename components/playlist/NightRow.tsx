import { describeProgress, type NightProgress } from '@game-night/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/Icon';
import { ListCard } from '@/components/ui/ListCard';
import { size } from '@/constants/theme';
import { dayLabel } from '@/utils/dates';

interface Props {
  groupId: string;
  progress: NightProgress;
}

export function NightRow({ groupId, progress }: Props): ReactElement {
  const navigation = useNavigation();
  const { night, current } = progress;
  const day = current ? '' : `${dayLabel(night.startedAt)} · `;
  return (
    <ListCard
      icon={current ? 'moon' : 'trophy-outline'}
      title={night.name}
      subtitle={day + describeProgress(progress)}
      trailing={<Icon name="chevron-forward" size={size.iconInline} />}
      onPress={() => navigation.navigate('Night', { groupId, nightId: night.id })}
    />
  );
}
