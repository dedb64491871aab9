import { counted } from '@game-night/core';
import type { ReactElement } from 'react';

import { ConfirmAction } from '@/components/ui/ConfirmAction';
import { useDevice, useLibrary } from '@/hooks/store/useDevice';

export function SignOutDialog({ onClose }: { onClose: () => void }): ReactElement {
  const device = useDevice();
  const waiting = useLibrary().countWaiting();

  const warning = `The server does not have ${counted(waiting, 'change')} yet. Unsent work stays hidden on this device, and syncs only when you sign in here again.`;
  return (
    <ConfirmAction
      title="Sign out?"
      message={waiting > 0 ? warning : 'Your games and groups are hidden here until you sign in again.'}
      confirmLabel={waiting > 0 ? 'Sign out anyway' : 'Sign out'}
      destructive={waiting > 0}
      act={() => device.signOut()}
      onClose={onClose}
    />
  );
}
