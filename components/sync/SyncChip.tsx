import { formatNumber } from '@game-night/core';
import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/Chip';
import { useConnection } from '@/hooks/store/useConnection';
import { useSession } from '@/hooks/store/useDevice';

interface Props {
  /** How many entries the server has yet to confirm. */
  waiting: number;
}

export function SyncChip({ waiting }: Props): ReactElement {
  const connection = useConnection();
  const { mode } = useSession();
  const count = waiting > 0 ? ` · ${formatNumber(waiting)} waiting` : '';
  if (mode === 'guest') return <Chip icon="phone-portrait-outline" label="On this device" />;
  if (connection === 'local') return <Chip icon="cloud-offline-outline" label={`Signed out${count}`} />;
  if (connection === 'offline') return <Chip icon="cloud-offline-outline" label={`Offline${count}`} />;
  if (connection === 'connecting') return <Chip icon="cloud-outline" label={`Connecting${count}`} />;
  if (waiting > 0) return <Chip icon="cloud-upload-outline" label="Syncing" />;
  return <Chip icon="cloud-done-outline" label="Synced" />;
}
