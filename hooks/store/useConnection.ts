import { type Connection, Watchable } from '@game-night/core';

import { useSession } from './useDevice';
import { useWatched } from './useWatched';

const LOCAL = new Watchable<Connection | 'local'>(() => 'local');

/** `local` without a session: a guest, or an account whose token was refused. */
export function useConnection(): Connection | 'local' {
  const { syncer } = useSession();
  return useWatched<Connection | 'local'>(syncer?.connection ?? LOCAL);
}
