import * as z from 'zod';
import { entryOf, idSchema, roundSchema, scoreSchema, wholeNumberSchema } from '../model/fields';

/** The entries that rules files fold. Each ignores the kinds that are not its own. */
export const moveSchema = z.discriminatedUnion('kind', [
  entryOf('score', { columnId: idSchema, round: roundSchema, value: scoreSchema.nullable() }),
  /** Sets who deals the given round; null hides the chip. */
  entryOf('dealer', { columnId: idSchema.nullable(), round: roundSchema }),
  /** Vouches for the doubtful score now in a cell. */
  entryOf('confirm', { columnId: idSchema, round: roundSchema }),
  entryOf('flagging', { on: z.boolean() }),
  entryOf('point', { columnId: idSchema, value: scoreSchema }),
  entryOf('next', {}),
  entryOf('dart', {
    segment: wholeNumberSchema('A segment', 0, 25).refine(
      (segment) => segment <= 20 || segment === 25,
      'A segment is 0 to 20, or 25 for the bull.',
    ),
    multiplier: wholeNumberSchema('A multiplier', 1, 3),
  }),
]);
export type Move = z.infer<typeof moveSchema>;
