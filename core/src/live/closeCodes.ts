/** Why the server closed a socket. After any other close, a client reconnects. */
export const CLOSE_CODES = {
  signedOut: 4401,
  /** The code is unknown, stopped or expired. */
  noBroadcast: 4404,
  rateLimited: 4429,
} as const;
