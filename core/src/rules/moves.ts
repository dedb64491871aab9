import * as z from 'zod';
import { entryOf, idSchema, roundSchema, scoreSchema, seenSchema, wholeNumberSchema } from '../model/fields';

export const yahtzeeBoxSchema = z.enum([
  'ones',
  'twos',
  'threes',
  'fours',
  'fives',
  'sixes',
  'threeOfAKind',
  'fourOfAKind',
  'fullHouse',
  'smallStraight',
  'largeStraight',
  'yahtzee',
  'chance',
]);
export type YahtzeeBox = z.infer<typeof yahtzeeBoxSchema>;

export const YAHTZEE_DICE = 5;

export const chipFaceSchema = z.enum(['left', 'center', 'right', 'dot']);
export type ChipFace = z.infer<typeof chipFaceSchema>;

/** What one, two or three darts cannot add up to, short of the 180 maximum. */
const IMPOSSIBLE_TURNS = [163, 166, 169, 172, 173, 175, 176, 178, 179];

export const turnTotalSchema = wholeNumberSchema('A turn', 0, 180).refine(
  (total) => !IMPOSSIBLE_TURNS.includes(total),
  { error: ({ input }) => `No three darts total ${String(input)}.` },
);

/** The entries that rules files fold. Each ignores the kinds that are not its own. */
export const moveSchema = z.discriminatedUnion('kind', [
  /** `replaces` is what its author saw in the cell, which tells a correction from a clash after a take-over. */
  entryOf('score', {
    columnId: idSchema,
    round: roundSchema,
    value: scoreSchema.nullable(),
    replaces: scoreSchema.nullish(),
  }),
  /** A blank round, under an id that no round has had. The others keep theirs. */
  entryOf('insertRound', { round: roundSchema, before: roundSchema }),
  entryOf('deleteRound', { round: roundSchema, seen: seenSchema.optional() }),
  /** Sets who deals the given round; null hides the chip. */
  entryOf('dealer', { columnId: idSchema.nullable(), round: roundSchema }),
  /** Vouches for the doubtful score now in a cell. */
  entryOf('confirm', { columnId: idSchema, round: roundSchema }),
  entryOf('flagging', { on: z.boolean() }),
  entryOf('point', { columnId: idSchema, value: scoreSchema }),
  /** Ends the turn or period. On a scorecard it ends the round that it names, blanks and all. */
  entryOf('next', { round: roundSchema.optional() }),
  entryOf('dart', {
    segment: wholeNumberSchema('A segment', 0, 25).refine(
      (segment) => segment <= 20 || segment === 25,
      'A segment is 0 to 20, or 25 for the bull.',
    ),
    multiplier: wholeNumberSchema('A multiplier', 1, 3),
  }),
  /** A whole turn of 501 or 301, in place of its darts. */
  entryOf('turn', { total: turnTotalSchema }),
  /** A dart in whichever number the thrower needs next in Around the Clock. */
  entryOf('hit', {}),
  entryOf('instantWin', { columnId: idSchema }),
  /** Scores five dice in an open Yahtzee box. */
  entryOf('dice', {
    columnId: idSchema,
    box: yahtzeeBoxSchema,
    dice: z.array(wholeNumberSchema('A die', 1, 6)).length(YAHTZEE_DICE, 'A roll is five dice.'),
  }),
  /** Writes a score straight into a Yahtzee box; null clears it. */
  entryOf('box', { columnId: idSchema, box: yahtzeeBoxSchema, value: scoreSchema.nullable() }),
  entryOf('roll', { total: wholeNumberSchema('A roll of two dice', 2, 12) }),
  entryOf('doubles', {}),
  entryOf('bank', { columnId: idSchema }),
  /** One die of a Left Right Center roll. */
  entryOf('face', { face: chipFaceSchema }),
]);
export type Move = z.infer<typeof moveSchema>;
export type MoveOf<Kind extends Move['kind']> = Extract<Move, { kind: Kind }>;

const MOVE_KINDS = new Set<string>(moveSchema.options.map((move) => move.shape.kind.value));

export function isMove({ kind }: { kind: string }): boolean {
  return MOVE_KINDS.has(kind);
}
