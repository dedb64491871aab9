import { type GameType, type Group, type NightProgress, type NightSlot, tableFor } from '@game-night/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { TableSetup } from '@/components/setup/TableSetup';
import { Banner } from '@/components/ui/Banner';
import { useNightActions } from '@/hooks/setup/useNightActions';

interface Props {
  group: Group;
  progress: NightProgress;
  slot: NightSlot;
  type: GameType;
}

export function NightTableForm({ group, progress, slot, type }: Props): ReactElement {
  const navigation = useNavigation();
  const { playWith } = useNightActions(group, progress);
  const gameId = slot.summary?.id;
  return (
    <TableSetup
      type={type}
      group={group}
      initial={tableFor(group, progress, type)}
      onStart={(setup) => playWith(slot, setup)}
    >
      {!!gameId && (
        <Banner
          tone="warning"
          message="This game has already been started. If you start it again, each that is finished counts."
          action={{ label: 'Open', onPress: () => navigation.navigate('Game', { gameId }) }}
        />
      )}
    </TableSetup>
  );
}
