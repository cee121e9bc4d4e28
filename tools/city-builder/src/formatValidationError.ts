import type * as z from 'zod';

/** Formats every issue of `error` on one line. */
export function formatValidationError(error: z.ZodError): string {
  return error.issues
    .map(({ path, message }) => (path.length > 0 ? `${path.join('.')}: ${message}` : message))
    .join('; ');
}
