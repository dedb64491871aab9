import { editPlayer, type Group, type Player } from '@game-night/core';
import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { ColorPicker } from '@/components/ui/ColorPicker';
import { useLibrary } from '@/hooks/store/useDevice';

import { NameDialog } from './NameDialog';

interface Props {
  group: Group;
  player: Player;
  onClose: () => void;
}

export function EditPlayerDialog({ group, player, onClose }: Props): ReactElement {
  const library = useLibrary();
  // Changes are measured from what was shown, so a field left alone does not undo another member's edit.
  const [shown] = useState(player);
  const [color, setColor] = useState(player.color);
  return (
    <NameDialog
      title={`Edit ${shown.name}`}
      label="Name"
      initial={shown.name}
      submitLabel="Save"
      dirty={color !== shown.color}
      onSubmit={(name) => editPlayer(library, group.roster, shown, { name, color })}
      onClose={onClose}
    >
      {player.linkedUserId === library.user.id ? (
        <AppText variant="small" muted>
          Your colour is the one that you chose in Settings.
        </AppText>
      ) : (
        <ColorPicker label="Colour" value={color} onChange={setColor} />
      )}
    </NameDialog>
  );
}
