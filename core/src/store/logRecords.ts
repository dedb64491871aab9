import * as z from 'zod';
import { countSchema, idSchema, storedFields } from '../model/fields';
import type { Logged, Stamped } from '../model/log';
import type { RecordCodec } from './journal';

export interface LogState<Info> {
  info?: Info;
  /** The server has the game or group itself, if not yet all its entries. */
  uploaded?: boolean;
  /** A move that the server has yet to hear of. */
  move?: { groupId: string | null } | null;
  /** A deletion that the server has yet to hear of. */
  deleted?: boolean;
  /** Its removal from this device has begun. */
  forgotten?: boolean;
}

/** What a device notes about a log. An entry and its being unsent are one record. */
export type LogRecord<Entry, Info> =
  | { entry: Logged<Entry> }
  | { ack: string; seq: number; at?: number }
  | { refuse: string; reason: string }
  | { retry: string }
  | { discard: string }
  | { state: LogState<Info> }
  /** The server no longer holds what this device saw. */
  | { reset: true };

/** Left out of a stored entry when they repeat the entry before it. */
const INHERITED = ['kind', 'deviceId', 'authorId'] as const;

const loggedFields = storedFields.partial({ seq: true });

export function logRecordCodec<Entry extends Stamped, Info>(
  entrySchema: z.ZodType<Entry>,
  infoSchema: z.ZodType<Info>,
): RecordCodec<LogRecord<Entry, Info>> {
  const noteSchema = z.union([
    z.object({ ack: idSchema, seq: countSchema, at: countSchema.optional() }),
    z.object({ refuse: idSchema, reason: z.string() }),
    z.object({ retry: idSchema }),
    z.object({ discard: idSchema }),
    z.object({ reset: z.literal(true) }),
    z.object({
      state: z.object({
        info: infoSchema.optional(),
        uploaded: z.boolean().optional(),
        move: z.object({ groupId: idSchema.nullable() }).nullish(),
        deleted: z.boolean().optional(),
        forgotten: z.boolean().optional(),
      }),
    }),
  ]);

  return {
    pack(records) {
      let previous: Record<string, unknown> = {};
      return records.map((record) => {
        if (!('entry' in record)) return record;
        const whole: Record<string, unknown> = { ...(record.entry as object) };
        const { id, updatedAt, ...rest } = whole;
        for (const field of INHERITED) if (rest[field] === previous[field]) delete rest[field];
        previous = whole;
        return [id, updatedAt, rest];
      });
    },
    unpack(packed) {
      let previous: Record<string, unknown> = {};
      return packed.map((record) => {
        if (!Array.isArray(record)) return noteSchema.parse(record);
        const [id, updatedAt, rest] = record as [unknown, unknown, object];
        const whole: Record<string, unknown> = { id, updatedAt, ...rest };
        for (const field of INHERITED) whole[field] ??= previous[field];
        previous = whole;
        return { entry: { ...entrySchema.parse(whole), ...loggedFields.parse(whole) } };
      });
    },
  };
}
