import { createGroup, labelSchema } from '@game-night/core';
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
      dirty={ownName !== ''}
      onSubmit={(name) => onCreated(createGroup(library, name, ownName.trim() || undefined))}
      onClose={onClose}
    >
      <TextField
        label="Your name on its roster"
        placeholder={library.user.displayName}
        autoCapitalize="words"
        autoCorrect={false}
        value={ownName}
        error={labelSchema.safeParse(ownName).error?.issues[0]?.message}
        onChangeText={setOwnName}
      />
    </NameDialog>
  );
}
