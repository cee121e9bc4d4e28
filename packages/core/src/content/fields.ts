import * as z from 'zod';

/** Control characters other than tab and line breaks, and unpaired surrogates. */
const UNSTORABLE_CHARACTER = /[^\P{Cc}\t\n\r]|\p{Cs}/u;

/** Trimmed text that PostgreSQL can store. It may be empty. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, `Use at most ${maxLength} characters.`)
    .refine((text) => !UNSTORABLE_CHARACTER.test(text), 'Remove the invisible characters.');
}

export function createRequiredTextSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength).min(1, 'Fill this in.');
}

export const idSchema = createRequiredTextSchema(100);
export const instantSchema = z.iso.datetime({ offset: true });
export const calendarDateSchema = z.iso.date();
export const webUrlSchema = createTextSchema(2000).regex(
  /^https?:\/\/[^\s/?#]+\S*$/i,
  'Enter a link that starts with http:// or https://.',
);
