import type { ReactElement } from 'react';

import { AppText } from './AppText';
import { Banner } from './Banner';
import { Button } from './Button';
import { Dialog } from './Dialog';

interface Props {
  visible?: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  busy?: boolean;
  /** Why the last try failed. */
  error?: string | null;
  /** Does not close the dialog, so that it can show `busy` and `error`. */
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmDialog(props: Props): ReactElement {
  const { visible, title, message, confirmLabel, cancelLabel = 'Cancel' } = props;
  const { destructive, busy, error, onConfirm, onClose } = props;
  const actions = (
    <>
      <Button grow label={cancelLabel} onPress={onClose} />
      <Button
        grow
        label={confirmLabel}
        variant={destructive ? 'destructive' : 'action'}
        busy={busy}
        onPress={() => onConfirm()}
      />
    </>
  );
  return (
    <Dialog visible={visible} title={title} onClose={onClose} actions={actions}>
      <AppText>{message}</AppText>
      {!!error && <Banner tone="error" message={error} />}
    </Dialog>
  );
}
