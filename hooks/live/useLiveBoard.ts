import { followLive, type LiveState } from '@game-night/core';
import { useEffect, useState } from 'react';

import { useDevice } from '@/hooks/store/useDevice';
import { watchNetwork } from '@/services/device/network';
import { playSound } from '@/services/sound';

const CONNECTING: LiveState = { connection: 'connecting', board: undefined };

/** Follows a broadcast while mounted. The socket carries the code and never a token. */
export function useLiveBoard(server: string, code: string): LiveState {
  const { clock, transport } = useDevice().platform;
  const [state, setState] = useState(CONNECTING);
  useEffect(() => {
    const channel = followLive({
      code,
      clock,
      openSocket: (events) => transport.openSocket(server, events),
      changed: setState,
      sounded: playSound,
    });
    const stopWatching = watchNetwork(() => channel.wake());
    return () => {
      stopWatching();
      channel.stop();
      setState(CONNECTING);
    };
  }, [clock, transport, server, code]);
  return state;
}
