import * as z from 'zod';
import { colorSchema, countSchema, dateSchema, idSchema, labelSchema, winDirectionSchema } from './fields';
import { categorySchema, gameTypeSchema } from './gameType';

/** What is known of a game apart from its log. */
export const gameInfoSchema = z.object({
  id: idSchema,
  /** A copy, so that editing the type never rescores history. Null for a quick game. */
  gameType: gameTypeSchema.nullable(),
  groupId: idSchema.nullable(),
  season: labelSchema.nullable(),
  playedAt: dateSchema,
  createdBy: idSchema,
  /** The device that keeps term 0; null leaves it to any of the creator's. */
  deviceId: idSchema.nullable(),
  broadcastCode: z.string().nullable(),
});
export type GameInfo = z.infer<typeof gameInfoSchema>;

const gameStatusSchema = z.enum(['active', 'finished', 'reopened']);
export type GameStatus = z.infer<typeof gameStatusSchema>;

const placingSchema = z.object({
  columnId: idSchema,
  /** Empty for a column that was never named. */
  label: z.string(),
  /** Given for a column whose seat has no name: the 3 of "Player 3". */
  number: z.int().optional(),
  /** Given where someone typed one. It is then the label too. */
  teamName: z.string().optional(),
  /** Absent from a summary in format 1. */
  color: colorSchema.optional(),
  sittingOut: z.boolean().optional(),
  playerId: idSchema.optional(),
  partnerIds: z.array(idSchema).optional(),
  claimedBy: idSchema.optional(),
  total: z.number(),
  place: z.int().nullable(),
});
export type Placing = z.infer<typeof placingSchema>;

/** What lists, history and stats know of a game. Once it is finished, `placings` is its Result. */
export const gameSummarySchema = z.object({
  id: idSchema,
  groupId: idSchema.nullable(),
  /** The game type's name, or the one given at Finish. */
  name: z.string(),
  category: categorySchema,
  season: z.string().optional(),
  /** Which of `placings` is the keeper's own team; the first when absent. */
  ownSide: countSchema.optional(),
  status: gameStatusSchema,
  winDirection: winDirectionSchema,
  playedAt: dateSchema,
  headline: z.string(),
  /** Absent, like `keeperId`, on a result that came from claiming a column by live code. */
  createdBy: idSchema.optional(),
  keeperId: idSchema.optional(),
  /** The newest `seq` that the summary takes in. */
  head: countSchema,
  placings: z.array(placingSchema),
});
export type GameSummary = z.infer<typeof gameSummarySchema>;

/** A game as plain text, with a cell for each column in stored order. */
const boardRowSchema = z.object({ label: z.string(), cells: z.array(z.string()) });
export type BoardRow = z.infer<typeof boardRowSchema>;

/** All that the holder of a live code sees. */
export const boardSchema = z.object({
  name: z.string(),
  category: categorySchema,
  status: gameStatusSchema,
  winDirection: winDirectionSchema,
  over: z.boolean(),
  headline: z.string(),
  columns: z.array(
    z.object({
      id: idSchema,
      label: z.string(),
      color: colorSchema,
      total: z.number(),
      place: z.int().nullable(),
      note: z.string(),
      claimed: z.boolean(),
    }),
  ),
  rows: z.array(boardRowSchema),
  /** The one number to show large, such as Bank's pot or the score of the set in play. */
  figure: z.object({ label: z.string(), value: z.string() }).optional(),
  dealerId: idSchema.optional(),
});
export type Board = z.infer<typeof boardSchema>;

export const soundSchema = z.enum(['double', 'bust']);
export type Sound = z.infer<typeof soundSchema>;
