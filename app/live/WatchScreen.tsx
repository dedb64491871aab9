import { NO_LIVE_GAME } from '@game-night/core';
import type { ReactElement } from 'react';

import { LiveBoard } from '@/components/live/LiveBoard';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { useLiveBoard } from '@/hooks/live/useLiveBoard';
import { useSession } from '@/hooks/store/useDevice';
import { CONNECTION_NOTICES } from '@/utils/liveView';

import type { ScreenProps } from '../navigation/types';

export function WatchScreen({ route, navigation }: ScreenProps<'Watch'>): ReactElement {
  const session = useSession();
  const { code, server = session.server } = route.params;
  const { connection, board } = useLiveBoard(server, code);
  const notice = CONNECTION_NOTICES[connection];
  const hasEnded = connection === 'ended';
  const another = { label: 'Enter another code', onPress: () => navigation.popTo('Join') };

  return (
    <Screen scroll header={<TopBar title={`Code ${code}`} />}>
      {connection === 'unknown' ? (
        <EmptyState
          icon="radio-outline"
          title={NO_LIVE_GAME}
          message="Ask the scorekeeper for the code under Broadcast."
          action={another}
        />
      ) : (
        notice && (
          <Banner
            icon={hasEnded ? 'stop-circle-outline' : 'cloud-offline-outline'}
            tone="warning"
            message={notice}
            action={hasEnded ? another : undefined}
          />
        )
      )}
      {connection === 'connecting' && <LoadingState label="Connecting…" />}
      {board && (
        <LiveBoard
          server={server}
          code={code}
          board={board}
          isConnected={connection === 'live'}
          hasEnded={hasEnded}
        />
      )}
    </Screen>
  );
}
