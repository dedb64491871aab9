import type { ReactElement } from 'react';

import { ConfirmDialog } from './ConfirmDialog';
import { useAction } from '@/hooks/useAction';

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  act: () => unknown;
}

/** Asks, acts, and closes. If the act fails, it stays and says why. */
export function ConfirmAction({ act, onClose, ...words }: Question & { onClose: () => void }): ReactElement {
  const { run, isBusy, error } = useAction(act, onClose);
  return <ConfirmDialog {...words} busy={isBusy} error={error} onConfirm={() => run()} onClose={onClose} />;
}
