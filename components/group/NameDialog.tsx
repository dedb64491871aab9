import { type ReactElement, type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { TextField } from '@/components/ui/TextField';
import { useAction } from '@/hooks/useAction';

interface Props {
  title: string;
  label: string;
  initial?: string;
  placeholder?: string;
  submitLabel: string;
  /** If it throws or rejects, the message is shown under the field and the dialog stays. */
  onSubmit: (name: string) => unknown;
  onClose: () => void;
  /** More fields, under the name. */
  children?: ReactNode;
  /** Set while those hold a change. */
  dirty?: boolean;
}

export function NameDialog(props: Props): ReactElement {
  const { title, label, initial = '', placeholder, submitLabel, onSubmit, onClose, children, dirty } = props;
  const [name, setName] = useState(initial);
  const save = useAction(onSubmit, onClose);
  return (
    <Dialog
      title={title}
      dirty={dirty || name !== initial}
      onClose={onClose}
      actions={
        <Button grow variant="action" label={submitLabel} busy={save.isBusy} onPress={() => save.run(name)} />
      }
    >
      <TextField
        label={label}
        placeholder={placeholder}
        autoFocus
        selectTextOnFocus
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        value={name}
        error={save.error}
        onChangeText={(text) => {
          setName(text);
          save.clearError();
        }}
        onSubmitEditing={() => save.run(name)}
      />
      {children}
    </Dialog>
  );
}
