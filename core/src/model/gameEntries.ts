import * as z from 'zod';
import { moveSchema } from '../rules/moves';
import {
  colorSchema,
  columnIdsSchema,
  entryOf,
  idSchema,
  labelSchema,
  roundSchema,
  scoreSchema,
  seenSchema,
  winDirectionSchema,
} from './fields';
import { LIMITS } from './limits';

/** Who sits in a column. The label is a copy of their name, for readers who lack the roster. */
export const seatSchema = z.object({
  label: labelSchema.optional(),
  color: colorSchema.optional(),
  playerId: idSchema.nullish(),
  /** Teammates, who all get the column's result. */
  partnerIds: z.array(idSchema).max(LIMITS.columns).optional(),
  teamName: labelSchema.optional(),
});
export type Seat = z.infer<typeof seatSchema>;

const reviewedIdsSchema = z.array(idSchema).max(LIMITS.batchEntries);

export const gameEntrySchema = z.discriminatedUnion('kind', [
  /** Adds a column or changes the given fields of one. */
  entryOf('column', {
    columnId: idSchema,
    ...seatSchema.shape,
    sittingOut: z.boolean().optional(),
    removed: z.boolean().optional(),
    /** Stands in for the rounds played before the column joined. */
    startingScore: scoreSchema.nullish(),
    /** The round in which it joined. Without one, a starting score covers all before its first score. */
    fromRound: roundSchema.optional(),
    /** Places the column although it missed rounds. */
    alwaysPlaced: z.boolean().optional(),
  }),
  entryOf('order', { columnIds: columnIdsSchema }),
  entryOf('direction', { winDirection: winDirectionSchema }),
  /** The target is an entry's id or a step. */
  entryOf('undo', { target: idSchema }),
  entryOf('finish', {
    name: labelSchema.optional(),
    /** Columns that win their ties, the earlier first. */
    tieBreak: columnIdsSchema.optional(),
    seen: seenSchema.optional(),
  }),
  entryOf('reopen', {}),
  /** Whether a finish counts the set or round in play as it stands. It does until this says otherwise. */
  entryOf('openPlay', { counts: z.boolean() }),
  /** Always for its author; null gives their column up. */
  entryOf('claim', {
    columnId: idSchema.nullable(),
    label: labelSchema.optional(),
    color: colorSchema.optional(),
  }),
  entryOf('unclaim', { columnId: idSchema }),
  /** Starts its `term`, kept by its author on its device. */
  entryOf('takeover', { term: z.int().min(1).max(LIMITS.stamp), label: labelSchema.optional() }),
  /** The keeper's answer to entries that arrived from an earlier term. */
  entryOf('review', {
    accept: reviewedIdsSchema,
    dismiss: reviewedIdsSchema,
    /** What is accepted takes effect where it was played, and not here. */
    inPlace: z.boolean().optional(),
  }),
  ...moveSchema.options,
]);
export type GameEntry = z.infer<typeof gameEntrySchema>;
export type GameEntryOf<Kind extends GameEntry['kind']> = Extract<GameEntry, { kind: Kind }>;

/** The step of entries that lay the table, which Undo never offers. */
export const SETUP_STEP = 'setup';
