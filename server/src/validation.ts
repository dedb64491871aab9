import { idSchema, Refusal } from '@game-night/core';
import * as z from 'zod';

const withId = z.object({ id: idSchema });

/** The id of the entry that an issue's path leads into, if it has a usable one. */
function entryIdAt(input: unknown, [field, index]: readonly PropertyKey[]): string | undefined {
  if (field !== 'entry' && field !== 'entries') return undefined;
  const { entry, entries } = input as { entry?: unknown; entries?: unknown[] };
  const atFault = field === 'entry' ? entry : typeof index === 'number' && entries?.[index];
  return withId.safeParse(atFault).data?.id;
}

export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const { issues } = result.error;
  // A list that is too long matters more than what is wrong inside it.
  const issue = issues.find(({ code, path }) => code === 'too_big' && path.length === 1) ?? issues[0];
  const { code, path = [], message = '' } = issue ?? {};
  // Our own messages are sentences for people. Zod's need the field's name.
  const sentence = message.endsWith('.') ? message : `${z.core.toDotPath(path) || 'Request'}: ${message}.`;
  throw new Refusal(code === 'too_big' ? 'over_limit' : 'invalid', sentence, entryIdAt(input, path));
}

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new Refusal('invalid', 'That is not valid JSON.');
  }
}

export interface RefusalBody {
  error: Refusal['code'];
  message: string;
  entryId?: string;
}

export function bodyOf({ code, message, entryId }: Refusal): RefusalBody {
  return { error: code, message, entryId };
}
