import { Refusal } from '@game-night/core';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { TextField } from '@/components/ui/TextField';

interface Props {
  title: string;
  initial?: string;
  submitLabel: string;
  /** A `Refusal` that it throws is shown under the field. */
  onSubmit: (name: string) => void;
  onClose: () => void;
}

export function PlaylistNameDialog({
  title,
  initial = '',
  submitLabel,
  onSubmit,
  onClose,
}: Props): ReactElement {
  const [name, setName] = useState(initial);
  const [problem, setProblem] = useState<string>();

  function submit(): void {
    try {
      onSubmit(name);
      onClose();
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      setProblem(error.message);
    }
  }

  return (
    <Dialog
      title={title}
      dirty={name !== initial}
      onClose={onClose}
      actions={<Button grow variant="action" label={submitLabel} onPress={submit} />}
    >
      <TextField
        label="Playlist name"
        placeholder="Friday classics"
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        value={name}
        error={problem}
        onChangeText={(text) => {
          setName(text);
          setProblem(undefined);
        }}
        onSubmitEditing={submit}
      />
    </Dialog>
  );
}
