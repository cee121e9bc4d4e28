import { readFile } from 'node:fs/promises';
import * as z from 'zod';
import { formatValidationError } from './formatValidationError';

/** `description` names the file in the error, as in "Cannot read the config city.json". */
export async function readJsonFile<Value>(
  path: string,
  schema: z.ZodType<Value>,
  description: string,
): Promise<Value> {
  try {
    // TextDecoder drops the byte order mark that some editors write.
    return schema.parse(JSON.parse(new TextDecoder().decode(await readFile(path))));
  } catch (cause) {
    const reason =
      cause instanceof z.ZodError ? formatValidationError(cause) : (cause as Error).message;
    throw new Error(`Cannot read the ${description} ${path}: ${reason}`, { cause });
  }
}
