import type { ReactElement } from 'react';

import { NightTableForm } from '@/components/playlist/NightTableForm';
import { MissingScreen } from '@/components/setup/MissingScreen';
import { useNights } from '@/hooks/setup/useNights';
import { useGroup } from '@/hooks/store/useGroups';

import type { ScreenProps } from '../navigation/types';

export function NightTableScreen({ route }: ScreenProps<'NightTable'>): ReactElement {
  const { groupId, nightId, position } = route.params;
  const group = useGroup(groupId)?.group;
  const progress = useNights(group).find(({ night }) => night.id === nightId);
  const slot = progress?.slots[position];
  if (!group || !progress || !slot?.type) return <MissingScreen subject="game" />;
  return <NightTableForm group={group} progress={progress} slot={slot} type={slot.type} />;
}
