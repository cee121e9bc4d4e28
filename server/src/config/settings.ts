import path from 'node:path';
import * as z from 'zod';
import { CommandError } from '../cli/runCommand';
import { DEFAULT_CITY_DIRECTORY } from '../paths';

const EMAIL_ADDRESS = /[^\s<>]+@[^\s<>]+/;

export const portSchema = z
  .string()
  .regex(/^\d+$/, 'must be a port number')
  .transform(Number)
  .pipe(z.number().max(65_535, 'must be at most 65535'));

/** The settings of commands that only use the database. */
export const databaseSettingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  CITY_DIRECTORY: z
    .string()
    .default(DEFAULT_CITY_DIRECTORY)
    .transform((directory) => path.resolve(directory)),
});

export const serverSettingsSchema = databaseSettingsSchema.extend({
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string().regex(EMAIL_ADDRESS, 'must contain an e-mail address'),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, abort: true, error: 'must be an http:// or https:// URL' })
    .refine((url) => new URL(url).pathname === '/', 'must not have a path')
    .transform((url) => new URL(url).origin),
  CONTACT_EMAIL: z.email('must be an e-mail address').optional(),
  PORT: portSchema.default(4000),
  TRUSTED_PROXY_COUNT: z
    .string()
    .regex(/^\d$/, 'must be a number from 0 to 9')
    .transform(Number)
    .default(0),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error'], 'must be debug, info, warn or error')
    .default('info'),
});
export type ServerSettings = z.infer<typeof serverSettingsSchema>;

/** Throws one `CommandError` that names every missing or invalid variable. Empty means unset. */
export function readSettings<Settings>(
  schema: z.ZodType<Settings>,
  environment: NodeJS.ProcessEnv = process.env,
): Settings {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(variables);
  if (result.success) return result.data;

  const problems = result.error.issues.map(({ path: [key], message }) => {
    const name = String(key);
    return name in variables ? `${name} ${message}` : `${name} is not set`;
  });
  throw new CommandError(`Invalid settings: ${problems.join('; ')}.`);
}

/** The address on the privacy page. It defaults to the sender's. */
export function getContactEmail({ CONTACT_EMAIL, MAIL_FROM }: ServerSettings): string {
  return CONTACT_EMAIL ?? MAIL_FROM.match(EMAIL_ADDRESS)?.[0] ?? MAIL_FROM;
}
