import type { ServerMessage } from '../api/messages';
import type { Board, Sound } from '../model/game';
import { Channel, type ChannelOptions } from './channel';
import { CLOSE_CODES } from './closeCodes';

export interface LiveState {
  /** `unknown` is a code that never gave a board; `ended` is one that did. */
  connection: 'connecting' | 'live' | 'lost' | 'ended' | 'unknown' | 'rateLimited';
  board: Board | undefined;
}

export interface FollowOptions extends Pick<ChannelOptions, 'clock' | 'openSocket'> {
  code: string;
  changed(state: LiveState): void;
  sounded(sound: Sound): void;
}

/** Follows a broadcast by its code, for the live page and the app alike. */
export function followLive({ code, changed, sounded, clock, openSocket }: FollowOptions): Channel {
  let board: Board | undefined;
  const channel: Channel = new Channel({
    clock,
    openSocket,
    hello: { type: 'hello', code },
    received(text) {
      // Unchecked, to keep the schemas out of the live page's bundle.
      const message = JSON.parse(text) as ServerMessage;
      if (message.type === 'sound') sounded(message.sound);
      if (message.type !== 'board') return;
      board = message.board;
      changed({ connection: 'live', board });
    },
    lost(closeCode) {
      if (closeCode === CLOSE_CODES.noBroadcast) {
        channel.stop();
        changed({ connection: board ? 'ended' : 'unknown', board });
      } else {
        changed({ connection: closeCode === CLOSE_CODES.rateLimited ? 'rateLimited' : 'lost', board });
      }
    },
  });
  return channel;
}
