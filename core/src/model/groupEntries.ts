import * as z from 'zod';
import {
  colorSchema,
  entryOf,
  houseRulesSchema,
  idSchema,
  nameSchema,
  roundSchema,
  targetSchema,
  wholeNumberSchema,
} from './fields';
import { seatSchema } from './gameEntries';
import { gameTypeSchema } from './gameType';
import { LIMITS } from './limits';

export const playlistContentSchema = z.object({
  name: nameSchema,
  gameTypeIds: z
    .array(idSchema)
    .max(LIMITS.playlistGames, `A playlist holds at most ${LIMITS.playlistGames} games.`),
});
export type PlaylistContent = z.infer<typeof playlistContentSchema>;

export const groupEntrySchema = z.discriminatedUnion('kind', [
  /** Adds a player, which takes a name, or changes the given fields of one. */
  entryOf('player', {
    playerId: idSchema,
    name: nameSchema.optional(),
    color: colorSchema.optional(),
    retired: z.boolean().optional(),
  }),
  /** Counts a player as another; null parts them again. */
  entryOf('merge', { playerId: idSchema, into: idSchema.nullable() }),
  /** For the whole group, or for one game. `basedOn` is the version its author saw, null for none. */
  entryOf('houseRules', {
    text: houseRulesSchema,
    gameName: nameSchema.optional(),
    basedOn: idSchema.nullish(),
  }),
  /** The group's own target and round count for a game; null leaves the game's usual one. */
  entryOf('gameDefaults', {
    gameName: nameSchema,
    targetScore: targetSchema.nullable(),
    rounds: roundSchema.nullable(),
  }),
  /** `before` is what its author saw, so that edits made apart can both be kept. */
  entryOf('playlist', {
    playlistId: idSchema,
    ...playlistContentSchema.shape,
    before: playlistContentSchema.optional(),
    deleted: z.boolean().optional(),
  }),
  entryOf('gameType', { gameType: gameTypeSchema, deleted: z.boolean().optional() }),
  /** Starts an evening of a playlist's games. */
  entryOf('night', {
    nightId: idSchema,
    ...playlistContentSchema.shape,
    seats: z.array(seatSchema).max(LIMITS.columns),
  }),
  /** A game started at a position of the night; null skips whatever is unfinished there. */
  entryOf('nightGame', {
    nightId: idSchema,
    position: wholeNumberSchema('A position', 0, LIMITS.playlistGames - 1),
    gameId: idSchema.nullable(),
    /** Play Again: its author knew that the position had a result. */
    again: z.boolean().optional(),
  }),
  entryOf('nightEnd', { nightId: idSchema }),
]);
export type GroupEntry = z.infer<typeof groupEntrySchema>;
export type GroupEntryOf<Kind extends GroupEntry['kind']> = Extract<GroupEntry, { kind: Kind }>;
