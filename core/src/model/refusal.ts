import type * as z from 'zod';

export const REFUSAL_STATUS = {
  invalid: 400,
  over_limit: 400,
  signed_out: 401,
  wrong_credentials: 401,
  wrong_password: 403,
  forbidden: 403,
  not_keeper: 403,
  invite_invalid: 403,
  not_found: 404,
  id_taken: 409,
  email_taken: 409,
  conflict: 409,
  deleted: 410,
  too_large: 413,
  rate_limited: 429,
  unavailable: 503,
} as const;

export type RefusalCode = keyof typeof REFUSAL_STATUS;

/** A "no" with a stable code and a sentence for the user, from the server or the device's own checks. */
export class Refusal extends Error {
  constructor(
    readonly code: RefusalCode,
    message: string,
    /** Set when one entry is at fault and the rest of its batch could go on without it. */
    readonly entryId?: string,
  ) {
    super(message);
  }

  get status(): number {
    return REFUSAL_STATUS[this.code];
  }
}

export function isRefusal(error: unknown, ...codes: RefusalCode[]): error is Refusal {
  return error instanceof Refusal && codes.includes(error.code);
}

export function parseOrRefuse<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  throw new Refusal('invalid', result.error.issues[0]?.message ?? result.error.message);
}
