import path from 'node:path';
import { linkSchemeSchema } from '@rambla/core';
import * as z from 'zod';
import { CommandError } from '../cli/CommandError';
import { DEFAULT_CITY_DIRECTORY } from '../paths';

const EMAIL_ADDRESS = /[^\s<>]+@[^\s<>]+/;

export const portSchema = z
  .string()
  .regex(/^\d+$/, 'must be a port number')
  .transform(Number)
  .pipe(z.number().max(65_535, 'must be at most 65535'));

/** A raw `/` or `#` in a password ends the host early, and part of the password becomes the host. */
function hasEncodedCredentials(url: string): boolean {
  const { pathname, hash } = new URL(url);
  return !(pathname + hash).includes('@');
}

/** The settings of commands that only use the database. */
export const databaseSettingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  CITY_DIRECTORY: z
    .string()
    .default(DEFAULT_CITY_DIRECTORY)
    .transform((directory) => path.resolve(directory)),
});

export const serverSettingsSchema = databaseSettingsSchema.extend({
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, abort: true, error: 'must be an smtp:// or smtps:// URL' })
    .refine(hasEncodedCredentials, 'must have its user and password percent-encoded'),
  MAIL_FROM: z.string().regex(EMAIL_ADDRESS, 'must contain an e-mail address'),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, abort: true, error: 'must be an http:// or https:// URL' })
    .refine((url) => new URL(url).pathname === '/', 'must not have a path')
    .transform((url) => new URL(url).origin),
  LINK_SCHEME: linkSchemeSchema,
  OPERATOR_NAME: z.string().optional(),
  OPERATOR_ADDRESS: z.string().optional(),
  CONTACT_EMAIL: z.email('must be an e-mail address').optional(),
  PORT: portSchema.default(4000),
  LISTEN_ADDRESS: z.union([z.ipv4(), z.ipv6()], 'must be an IP address').optional(),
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

/** Who runs this deployment, as the public pages show it. */
export interface Operator {
  name?: string;
  postalAddress?: string;
  email: string;
}

export function getOperator(settings: ServerSettings): Operator {
  return {
    name: settings.OPERATOR_NAME,
    postalAddress: settings.OPERATOR_ADDRESS,
    email: settings.CONTACT_EMAIL ?? settings.MAIL_FROM.match(EMAIL_ADDRESS)![0],
  };
}
