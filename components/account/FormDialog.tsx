import type { ReactElement, ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';

import type { SchemaForm } from '@/hooks/useSchemaForm';

interface Props {
  title: string;
  form: Omit<SchemaForm<string>, 'field'>;
  submitLabel?: string;
  destructive?: boolean;
  onClose: () => void;
  children: ReactNode;
}

export function FormDialog(props: Props): ReactElement {
  const { title, form, submitLabel = 'Save', destructive, onClose, children } = props;
  const actions = (
    <>
      <Button grow label="Cancel" onPress={onClose} />
      <Button
        grow
        variant={destructive ? 'destructive' : 'action'}
        label={submitLabel}
        busy={form.isBusy}
        onPress={form.submit}
      />
    </>
  );
  return (
    <Dialog title={title} dirty={form.isDirty} onClose={onClose} actions={actions}>
      {!!form.failure && <Banner tone="error" message={form.failure} />}
      {children}
    </Dialog>
  );
}
