import { deleteCustomGame, type GameType, homesOfCustomGame, listed } from '@game-night/core';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { ActionMenu } from '@/components/ui/ActionMenu';
import { ConfirmAction } from '@/components/ui/ConfirmAction';
import { useTypeHomes } from '@/hooks/setup/useGameTypes';
import { useLibrary } from '@/hooks/store/useDevice';

interface Props {
  /** The menu is open while there is one. */
  type: GameType | undefined;
  groupId?: string;
  onClose: () => void;
}

export function CustomGameMenu({ type, groupId, onClose }: Props): ReactElement {
  const navigation = useNavigation();
  const library = useLibrary();
  const homes = useTypeHomes();
  const [doomed, setDoomed] = useState<GameType>();
  const homeNames = doomed ? homesOfCustomGame(homes, doomed).map(({ name }) => name) : [];

  return (
    <>
      {type && (
        <ActionMenu
          title={type.name}
          onClose={onClose}
          actions={[
            {
              label: 'History',
              icon: 'time-outline',
              onPress: () => navigation.navigate('TypeHistory', { name: type.name }),
            },
            {
              label: 'Edit',
              icon: 'create-outline',
              onPress: () => navigation.navigate('Builder', { gameTypeId: type.id, groupId }),
            },
            { label: 'Delete', icon: 'trash-outline', destructive: true, onPress: () => setDoomed(type) },
          ]}
        />
      )}
      {doomed && (
        <ConfirmAction
          title={`Delete ${doomed.name}?`}
          message={`It will no longer be listed in ${listed(homeNames)}. Games already played stay in history.`}
          confirmLabel="Delete"
          destructive
          onClose={() => setDoomed(undefined)}
          act={() => deleteCustomGame(library, doomed)}
        />
      )}
    </>
  );
}
