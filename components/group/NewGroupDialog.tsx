import { createGroup } from '@game-night/core';
import { type ReactElement, useState } from 'react';

import { TextField } from '@/components/ui/TextField';
import { useLibrary } from '@/hooks/store/useDevice';

import { NameDialog } from './NameDialog';

interface Props {
  onCreated: (groupId: string) => void;
  onClose: () => void;
}

export function NewGroupDialog({ onCreated, onClose }: Props): ReactElement {
  const library = useLibrary();
  const [ownName, setOwnName] = useState('');
  return (
    <NameDialog
      title="New group"
      label="Group name"
      placeholder="Friday Table"
      submitLabel="Create group"
      onSubmit={(name) => onCreated(createGroup(library, name, ownName.trim() || undefined))}
      onClose={onClose}
    >
      <TextField
        label="Your name on its roster"
        placeholder={library.user.displayName}
        autoCapitalize="words"
        autoCorrect={false}
        value={ownName}
        onChangeText={setOwnName}
      />
    </NameDialog>
  );
}
