import { type GameSetup, shareGameType } from '@game-night/core';
import type { ReactElement } from 'react';

import { GroupChooser } from '@/components/setup/GroupChooser';
import { MissingScreen } from '@/components/setup/MissingScreen';
import { SidelineSetup } from '@/components/setup/SidelineSetup';
import { TableSetup } from '@/components/setup/TableSetup';
import { useStartGame } from '@/hooks/game/useStartGame';
import { useCountsFor } from '@/hooks/setup/useCountsFor';
import { useGameType } from '@/hooks/setup/useGameTypes';
import { useLibrary } from '@/hooks/store/useDevice';

import type { ScreenProps } from '../navigation/types';

export function SetupScreen({ route }: ScreenProps<'Setup'>): ReactElement {
  const { gameTypeId, groupId } = route.params;
  const library = useLibrary();
  const startGame = useStartGame();
  const isSideline = useGameType(gameTypeId)?.category === 'sideline';
  const countsFor = useCountsFor(isSideline ? 'sideline' : 'table', groupId);
  const type = useGameType(gameTypeId, countsFor.group?.id);
  if (!type) return <MissingScreen subject="game" />;

  const start = (setup: GameSetup): void => {
    // The group gets the game as it is listed, without this table's settings.
    if (setup.groupId) shareGameType(library, setup.groupId, type);
    countsFor.remember();
    startGame(setup);
  };

  const Form = isSideline ? SidelineSetup : TableSetup;
  return (
    <Form key={gameTypeId} type={type} group={countsFor.group} onStart={start}>
      <GroupChooser countsFor={countsFor} />
    </Form>
  );
}
