import { randomUUID } from 'node:crypto';

import type { User } from '../../core/src/model/account';
import {
  accountPrefix,
  DEVICE_PREFIX,
  type DeviceRecord,
  RECORD_KEY,
  STORAGE_FORMAT,
} from '../../core/src/sync/deviceRecord';

/** What a browser has stored after signing in, in the form of Playwright's `storageState`. */
export function signedInStorage(
  origin: string,
  { user, token }: { user: User; token: string },
  deviceId: string = randomUUID(),
) {
  const account = { user, server: origin };
  const record: DeviceRecord = {
    format: STORAGE_FORMAT,
    deviceId,
    server: null,
    guest: { displayName: 'Me', color: user.color },
    account,
    guestData: null,
  };
  const localStorage = [
    { name: DEVICE_PREFIX + RECORD_KEY, value: JSON.stringify(record) },
    { name: 'game-night/session', value: accountPrefix(account) + token },
  ];
  return { cookies: [], origins: [{ origin, localStorage }] };
}
