import type * as z from 'zod';

/** A schema's first complaint about each field, in the shape that formik wants. */
export function formErrors(schema: z.ZodType, values: unknown): Record<string, string> {
  const issues = schema.safeParse(values).error?.issues ?? [];
  return Object.fromEntries(issues.map(({ path, message }) => [String(path[0]), message]).reverse());
}
