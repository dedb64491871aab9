import {
  addPlayers,
  changePlayer,
  counted,
  type Group,
  listed,
  type Player,
  Refusal,
  sortTypedNames,
} from '@game-night/core';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { TextField } from '@/components/ui/TextField';
import { useAction } from '@/hooks/useAction';
import { attempt } from '@/hooks/store/attempt';
import { useLibrary } from '@/hooks/store/useDevice';
import { showToast } from '@/services/toast';

interface Props {
  group: Group;
  onClose: () => void;
}

const NAMES_IN_A_TOAST = 3;

export function AddPlayersDialog({ group, onClose }: Props): ReactElement {
  const navigation = useNavigation();
  const library = useLibrary();
  const [typed, setTyped] = useState('');
  const { fresh, existing } = sortTypedNames(group.roster, typed);
  const add = useAction(() => {
    if (fresh.length === 0) {
      const advice = existing.length > 0 ? 'For someone else of that name, add an initial.' : 'Enter a name.';
      throw new Refusal('invalid', advice);
    }
    addPlayers(library, group.id, fresh);
    setTyped('');
    showToast(`Added ${fresh.length > NAMES_IN_A_TOAST ? counted(fresh.length, 'player') : listed(fresh)}`);
  }, onClose);

  function offer(player: Player): ReactElement {
    const open = (): void => {
      onClose();
      navigation.navigate('Player', { groupId: group.id, playerId: player.id });
    };
    const bringBack = (): void => attempt(() => changePlayer(library, player, { retired: false }));
    if (player.retired) {
      const action = { label: 'Bring back', onPress: bringBack };
      return (
        <Banner key={player.id} message={`${player.name} is here already, but retired.`} action={action} />
      );
    }
    // Leaving for their page would lose the other names.
    const action = fresh.length === 0 ? { label: 'Open', onPress: open } : undefined;
    return <Banner key={player.id} message={`${player.name} is already on the roster.`} action={action} />;
  }

  const label = fresh.length > 1 ? `Add ${counted(fresh.length, 'player')}` : 'Add';
  return (
    <Dialog
      title="Add players"
      dirty={typed !== ''}
      onClose={onClose}
      actions={<Button grow variant="action" label={label} onPress={() => add.run()} />}
    >
      <TextField
        label="Names"
        hint="Put commas or new lines between names. Players need no account."
        placeholder="Ana, Ben, Cy"
        multiline
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        value={typed}
        error={add.error}
        onChangeText={(text) => {
          setTyped(text);
          add.clearError();
        }}
      />
      {existing.map(offer)}
    </Dialog>
  );
}
