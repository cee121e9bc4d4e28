import * as z from 'zod';
import { createTextSchema, instantSchema } from '../content';

export const SIGN_IN_CODE_LENGTH = 8;
/** 256 bits in base64url. */
const LINK_TOKEN_LENGTH = 43;
export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'That e-mail address is too long.')
  .pipe(z.email('Enter an e-mail address, like name@example.com.'));

export const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`)
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`);

export const signInCodeSchema = z
  .string()
  .trim()
  .regex(
    new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`),
    `Enter the ${SIGN_IN_CODE_LENGTH}-digit code.`,
  );

export const displayNameSchema = createTextSchema(60);

export const emailLinkRequestSchema = z.object({ email: emailSchema });

/** The query of an e-mailed link. */
export const mailLinkSchema = z.object({
  email: emailSchema,
  code: signInCodeSchema,
  /** Checked instead of `code`. It cannot be guessed, so no rate limit applies to it. */
  linkToken: z.string().length(LINK_TOKEN_LENGTH, 'This link is incomplete.').optional(),
});
export type MailLink = z.infer<typeof mailLinkSchema>;

export const verifyRequestSchema = mailLinkSchema.extend({
  password: newPasswordSchema.optional(),
  displayName: displayNameSchema.optional(),
});
export type VerifyRequest = z.infer<typeof verifyRequestSchema>;

export const passwordRequestSchema = z.object({
  email: emailSchema,
  password: z
    .string()
    .min(1, 'Enter your password.')
    .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`),
});
export type PasswordRequest = z.infer<typeof passwordRequestSchema>;

export const userProfileSchema = z.object({
  uid: z.string(),
  email: z.string(),
  displayName: z.string().optional(),
  createdAt: instantSchema,
  deletionRequestedAt: instantSchema.optional(),
});
export type UserProfile = z.infer<typeof userProfileSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userProfileSchema });
export type Session = z.infer<typeof sessionSchema>;

export const errorResponseSchema = z.object({
  error: z.object({ code: z.string(), message: z.string() }),
});
