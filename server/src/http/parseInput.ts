import type * as z from 'zod';
import { HttpError } from './HttpError';

/**
 * Validates a request's body, query or parameters. Throws a 400 for the first invalid field.
 * zod collects every issue first, so each array in `schema` needs a `max` that bounds their number.
 */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const [issue] = result.error.issues;
  throw new HttpError(400, 'invalid_request', issue?.message ?? 'The request is not valid.', {
    field: issue?.path.join('.') || undefined,
  });
}
