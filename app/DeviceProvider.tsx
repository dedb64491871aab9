import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { RetryState } from '@/components/ui/RetryState';
import { Screen } from '@/components/ui/Screen';
import { DeviceContext, useLibrary } from '@/hooks/store/useDevice';
import { useDeviceStart } from '@/hooks/store/useDeviceStart';

// A call that needs the server must fail when offline, not wait and look as if it were queued.
// The few answers are kept while the account is, and a finished call keeps nothing, its password least of all.
const QUERY_DEFAULTS = {
  queries: { networkMode: 'always', retry: false, gcTime: Infinity },
  mutations: { networkMode: 'always', gcTime: 0 },
} as const;

function QueryProvider({ children }: PropsWithChildren): ReactElement {
  const [client] = useState(() => new QueryClient({ defaultOptions: QUERY_DEFAULTS }));
  const library = useLibrary();
  // What was read for one account is not shown to the next.
  useEffect(() => () => void client.resetQueries(), [client, library]);
  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}

/** Shows the app once the device's store is open. */
export function DeviceProvider({ children }: PropsWithChildren): ReactElement {
  const [start, reopen] = useDeviceStart();
  if (start.phase === 'open') {
    return (
      <DeviceContext value={start.device}>
        <QueryProvider>{children}</QueryProvider>
      </DeviceContext>
    );
  }
  return (
    <Screen>
      {start.phase === 'failed' && <RetryState message={start.message} onRetry={reopen} />}
      {start.phase === 'displaced' && (
        <EmptyState
          icon="browsers-outline"
          title="Open in another tab"
          message="Game Night runs in one tab at a time, so that no score is overwritten."
          action={{ label: 'Use here', onPress: reopen }}
        />
      )}
    </Screen>
  );
}
