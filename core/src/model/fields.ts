import * as z from 'zod';
import { LIMITS } from './limits';
import { cleanName } from './names';
import { formatNumber } from './wording';

/** Counts code points, so that an emoji is not charged twice. */
function fits(limit: number): (text: string) => boolean {
  return (text) => text.length <= limit || (text.length <= limit * 2 && [...text].length <= limit);
}

export const idSchema = z
  .string()
  .regex(/^[A-Za-z0-9_-]{1,64}$/, 'An id is 1 to 64 letters, digits, hyphens or underscores.');

/** A name that may be left empty. */
export const labelSchema = z
  .string()
  .overwrite(cleanName)
  .refine(fits(LIMITS.nameLength), `A name holds at most ${LIMITS.nameLength} characters.`);

export const nameSchema = labelSchema.min(1, 'Enter a name.');

export const houseRulesSchema = z
  .string()
  .refine(
    fits(LIMITS.houseRulesLength),
    `House rules hold at most ${formatNumber(LIMITS.houseRulesLength)} characters.`,
  );

export const colorSchema = z.string().regex(/^#[0-9A-Fa-f]{6}$/, 'A colour is written as #RRGGBB.');

export function wholeNumberSchema(what: string, min: number, max: number): z.ZodNumber {
  const rule = `${what} is a whole number from ${formatNumber(min)} to ${formatNumber(max)}.`;
  return z.number(rule).int(rule).min(min, rule).max(max, rule);
}

export const scoreSchema = wholeNumberSchema('A score', -LIMITS.score, LIMITS.score);
export const targetSchema = wholeNumberSchema('A target', 1, LIMITS.score);
export const roundSchema = wholeNumberSchema('A round', 1, LIMITS.rounds);
export const dateSchema = wholeNumberSchema('A date in milliseconds', 0, LIMITS.stamp);
export const countSchema = z.int().min(0);
export const winDirectionSchema = z.enum(['high', 'low']);
export type WinDirection = z.infer<typeof winDirectionSchema>;

export const columnIdsSchema = z
  .array(idSchema)
  .max(LIMITS.columns, `A game has at most ${LIMITS.columns} columns.`);

/** The newest stamp that an entry's author had of each earlier term. What is newer waits for their review. */
export const seenSchema = z
  .array(z.object({ term: countSchema, updatedAt: countSchema }))
  .max(LIMITS.batchEntries);

/** The fields that every entry of every log carries. */
export const entryFields = {
  id: idSchema,
  updatedAt: countSchema,
  deviceId: idSchema,
  /** The turn at keeping score that wrote this entry; 0 when absent. */
  term: countSchema.optional(),
  /** Entries that share a step are undone together. */
  step: idSchema.optional(),
};

export function entryOf<Kind extends string, Fields extends z.ZodRawShape>(
  kind: Kind,
  fields: Fields,
): z.ZodObject<Omit<typeof entryFields, keyof Fields> & { kind: z.ZodLiteral<Kind> } & Fields> {
  return z.object({ ...entryFields, kind: z.literal(kind), ...fields }) as never;
}

/** What the server adds to an entry when it stores one. */
export const storedFields = z.object({
  seq: countSchema,
  authorId: idSchema,
  receivedAt: countSchema.optional(),
});
