import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import type { LeaveGuard } from '@/hooks/useLeaveGuard';

export function LeaveQuestion({ guard }: { guard: LeaveGuard }): ReactElement {
  return (
    <ConfirmDialog
      visible={guard.isAsking}
      title="Discard what you entered?"
      message="It has not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      destructive
      onConfirm={guard.leave}
      onClose={guard.stay}
    />
  );
}
