import { accountHandlers } from './accounts';
import { broadcastHandlers } from './broadcasts';
import { gameHandlers } from './games';
import { groupHandlers } from './groups';
import { historyHandlers } from './history';
import { memberHandlers } from './members';
import type { Handlers } from './types';

export const HANDLERS: Handlers = {
  async health({ store }) {
    await store.read(({ db }) => db.selectFrom('logs').select('id').limit(1).execute());
    return {};
  },
  serverInfo: async ({ serverInfo }) => serverInfo(),
  ...accountHandlers,
  ...gameHandlers,
  ...broadcastHandlers,
  ...groupHandlers,
  ...memberHandlers,
  ...historyHandlers,
};
