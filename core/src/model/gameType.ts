import * as z from 'zod';
import {
  idSchema,
  labelSchema,
  nameSchema,
  roundSchema,
  scoreSchema,
  targetSchema,
  winDirectionSchema,
} from './fields';

export const categorySchema = z.enum(['card', 'dice', 'sideline', 'yard', 'darts', 'custom']);
export type Category = z.infer<typeof categorySchema>;

const MAX_ROUND_LABELS = 50;
const MAX_OPTIONS = 20;

export const gameTypeSchema = z.object({
  id: idSchema,
  name: nameSchema,
  category: categorySchema.default('custom'),
  winDirection: winDirectionSchema,
  targetScore: targetSchema.nullish(),
  /** Reaching the target ends the game without waiting for the round to be complete. */
  endsAtOnce: z.boolean().optional(),
  rounds: roundSchema.nullish(),
  hasDealer: z.boolean().default(false),
  /** A short label for each round, repeating from the first when they run out. */
  wildsByRound: z.array(labelSchema).max(MAX_ROUND_LABELS).nullish(),
  /** Says what a round's label means, with `{}` standing for it: "{} wild". */
  roundCaption: labelSchema.optional(),
  /** Names the rules file; one that this release lacks plays as a scorecard. */
  rulesKey: idSchema.default('scorecard'),
  /** Settings that only its rules file reads. */
  options: z
    .record(idSchema, z.union([scoreSchema, z.boolean()]))
    .refine((options) => Object.keys(options).length <= MAX_OPTIONS, `At most ${MAX_OPTIONS} options.`)
    .optional(),
  builtIn: z.boolean().default(false),
});
export type GameType = z.infer<typeof gameTypeSchema>;

export const QUICK_GAME: GameType = {
  id: 'quick-game',
  name: 'Quick Game',
  category: 'custom',
  winDirection: 'high',
  hasDealer: true,
  rulesKey: 'scorecard',
  builtIn: true,
};
