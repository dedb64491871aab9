import type { ServerMessage } from '@game-night/core';

/** A message, serialised once for all who get it. */
export interface Outgoing {
  readonly text: string;
  /** For the transport, so that it frames the text once too. */
  frame?: Buffer;
}

export function outgoing(message: ServerMessage): Outgoing {
  return { text: JSON.stringify(message), frame: undefined };
}

/** The far end of a socket. */
export interface Peer {
  /** It has not yet read what it was sent. */
  readonly isBehind: boolean;
  send(message: Outgoing): void;
  onceCaughtUp(run: () => void): void;
  close(code: number): void;
}

/** Standard close codes, after which a client reconnects. */
export const GOING_AWAY = 1001;
export const TRY_AGAIN_LATER = 1013;
