import * as z from 'zod';
import { countSchema, idSchema } from '../model/fields';
import { boardSchema, soundSchema } from '../model/game';
import { gameEntrySchema } from '../model/gameEntries';
import { groupEntrySchema } from '../model/groupEntries';
import { REFUSAL_STATUS, type RefusalCode } from '../model/refusal';
import { storedGameEntrySchema, storedGroupEntrySchema } from './routes';

export const refusalSchema = z.object({
  error: z.enum(Object.keys(REFUSAL_STATUS) as RefusalCode[]),
  message: z.string(),
  entryId: z.string().optional(),
});

/** A message about a log names it by exactly one of these. */
const aboutLog = { gameId: idSchema.optional(), groupId: idSchema.optional() };

export const clientMessageSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('hello'),
    token: z.string().max(200).optional(),
    code: z.string().max(200).optional(),
  }),
  /** A `lean` subscriber replays the log itself: it gets no boards, and `changed` in place of a large batch. */
  z.object({ type: z.literal('subscribe'), ...aboutLog, lean: z.boolean().optional() }),
  z.object({ type: z.literal('unsubscribe'), ...aboutLog }),
  z.object({
    type: z.literal('entry'),
    ...aboutLog,
    entry: z.discriminatedUnion('kind', [...gameEntrySchema.options, ...groupEntrySchema.options]),
  }),
  z.object({ type: z.literal('ping') }),
]);
export type ClientMessage = z.infer<typeof clientMessageSchema>;

export const serverMessageSchema = z.discriminatedUnion('type', [
  /** Answers a hello with a token. */
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('subscribed'), ...aboutLog }),
  /** Goes to every subscriber, the sender too. */
  z.object({
    type: z.literal('entry'),
    ...aboutLog,
    entry: z.union([storedGameEntrySchema, storedGroupEntrySchema]),
  }),
  z.object({ type: z.literal('ack'), ...aboutLog, entryId: idSchema, head: countSchema }),
  /** Read the log again: its info, its games or many entries changed. With no log named: the account or its list of groups. */
  z.object({ type: z.literal('changed'), ...aboutLog }),
  z.object({ type: z.literal('board'), gameId: idSchema.optional(), board: boardSchema }),
  z.object({
    type: z.literal('sound'),
    gameId: idSchema.optional(),
    entryId: idSchema.optional(),
    sound: soundSchema,
  }),
  /** With a log named and no `entryId`, there is no subscription to it, or no longer. */
  refusalSchema.extend({ type: z.literal('error'), ...aboutLog }),
  z.object({ type: z.literal('pong') }),
]);
export type ServerMessage = z.infer<typeof serverMessageSchema>;
