import { counted } from '@game-night/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useDevice, useLibrary } from '@/hooks/store/useDevice';

export function SignOutDialog({ onClose }: { onClose: () => void }): ReactElement {
  const device = useDevice();
  const waiting = useLibrary().countWaiting();
  const signOut = useMutation({ mutationFn: () => device.signOut(), onSuccess: onClose });
  const warning = `The server does not have ${counted(waiting, 'change')} yet. Unsent work stays hidden on this device, and syncs only when you sign in here again.`;
  return (
    <ConfirmDialog
      title="Sign out?"
      message={waiting > 0 ? warning : 'Your games and groups are hidden here until you sign in again.'}
      confirmLabel={waiting > 0 ? 'Sign out anyway' : 'Sign out'}
      destructive={waiting > 0}
      busy={signOut.isPending}
      error={signOut.error?.message}
      onConfirm={signOut.mutate}
      onClose={onClose}
    />
  );
}
