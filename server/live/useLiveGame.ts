import { type Board, followLive, type LiveState, readLiveCode } from '@game-night/core/live';
import { useEffect, useState } from 'preact/hooks';

import { openSocket } from '../../utils/openSocket';
import { systemClock } from '../../utils/systemClock';
import { playSound } from './sounds';
import type { Visit } from './useAddressCode';

const CONNECTING: LiveState = { connection: 'connecting', board: undefined };
const UNKNOWN: LiveState = { connection: 'unknown', board: undefined };
const FIRST_ANSWER_MS = 3_000;

/** Any failure but an unknown code is left to the socket, which keeps trying. */
async function fetchState(code: string): Promise<LiveState> {
  try {
    const response = await fetch(`/live/${code}`);
    const { board, error } = (await response.json()) as { board?: Board; error?: string };
    return error === 'not_found' ? UNKNOWN : { connection: 'connecting', board };
  } catch {
    return CONNECTING;
  }
}

function follow(code: string, first: LiveState, show: (state: LiveState) => void): () => void {
  const channel = followLive({
    code,
    clock: systemClock,
    openSocket: (events) => openSocket(location.origin, events),
    changed: ({ connection, board }) =>
      show({ connection, board: board ?? (connection === 'unknown' ? undefined : first.board) }),
    sounded: playSound,
  });
  const wake = (): void => channel.wake();
  addEventListener('online', wake);
  addEventListener('offline', wake);
  document.addEventListener('visibilitychange', wake);
  return () => {
    channel.stop();
    removeEventListener('online', wake);
    removeEventListener('offline', wake);
    document.removeEventListener('visibilitychange', wake);
  };
}

export function useLiveGame(visit: Visit): LiveState {
  const [shown, setShown] = useState<{ visit: Visit; state: LiveState }>();
  useEffect(() => {
    const code = readLiveCode(visit.typed)?.code;
    const show = (state: LiveState): void => setShown({ visit, state });
    if (!code) return show(UNKNOWN);

    let isCurrent = true;
    let stop: (() => void) | undefined;
    const silence = new Promise<LiveState>((resolve) => setTimeout(resolve, FIRST_ANSWER_MS, CONNECTING));
    void Promise.race([fetchState(code), silence]).then((first) => {
      if (!isCurrent) return;
      show(first);
      if (first !== UNKNOWN) stop = follow(code, first, show);
    });
    return () => {
      isCurrent = false;
      stop?.();
    };
  }, [visit]);
  return shown?.visit === visit ? shown.state : CONNECTING;
}
