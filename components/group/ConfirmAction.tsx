import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useAction } from '@/hooks/group/useAction';

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  destructive?: boolean;
  act: () => unknown;
}

/** Asks, acts, and closes. If the act fails, it stays and says why. */
export function ConfirmAction({ act, onClose, ...words }: Question & { onClose: () => void }): ReactElement {
  const { run, isBusy, error } = useAction(act, onClose);
  return <ConfirmDialog {...words} busy={isBusy} error={error} onConfirm={() => run()} onClose={onClose} />;
}
