import * as z from 'zod';
import { GUEST_NAME, profileSchema, userSchema } from '../model/account';
import { colorAt } from '../model/colors';
import { idSchema } from '../model/fields';
import { type Disk, readJson } from '../store/disk';

/** Covers every key that the app stores. Raise it only together with a migration. */
export const STORAGE_FORMAT = 2;
export const DEVICE_PREFIX = 'game-night/device/';
export const GUEST_PREFIX = 'game-night/guest/';
export const RECORD_KEY = 'record';

const accountSchema = z.object({ user: userSchema, server: z.string() });
export type Account = z.infer<typeof accountSchema>;

const recordSchema = z.object({
  /** Format 1 lacks only newer kinds of entry, and has summaries that `Games` brings up to date. */
  format: z.literal([1, STORAGE_FORMAT]),
  deviceId: idSchema,
  /** Replaces the server that the app was built for. */
  server: z.string().nullable(),
  guest: profileSchema,
  /** Whose data is shown. It outlasts a refused token, so that their games stay playable. */
  account: accountSchema.nullable(),
  guestData: z.enum(['offered', 'moving']).nullable(),
});
export type DeviceRecord = z.infer<typeof recordSchema>;

const newerSchema = z.object({ format: z.int().gt(STORAGE_FORMAT) });

export function accountPrefix({ server, user }: Account): string {
  return `game-night/account/${encodeURIComponent(server)}/${user.id}/`;
}

export async function readDeviceRecord(disk: Disk, newId: () => string): Promise<DeviceRecord> {
  const record = await readJson(disk, RECORD_KEY, z.union([recordSchema, newerSchema]).parse);
  if (record && 'deviceId' in record) return record;
  if (record)
    throw new Error(
      'The games on this device were saved by a newer Game Night. Update the app to open them.',
    );
  const guest = { displayName: GUEST_NAME, color: colorAt(0) };
  return { format: STORAGE_FORMAT, deviceId: newId(), server: null, guest, account: null, guestData: null };
}
