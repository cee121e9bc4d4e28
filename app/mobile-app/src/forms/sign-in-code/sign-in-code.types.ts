import {
  displayNameSchema,
  newPasswordSchema,
  signInCodeSchema,
  type VerifyRequest,
} from '@rambla/core';
import * as z from 'zod';
import type { SignInPurpose } from '@/services/sync/accountStorage';

export type SignInCodeValues = Omit<VerifyRequest, 'email'>;

const codeSchema = z.object({ code: signInCodeSchema });
const codeAndPasswordSchema = codeSchema.extend({ password: newPasswordSchema });

/** Each schema drops the fields that its purpose doesn't show. */
export const signInCodeSchemas: Record<
  SignInPurpose,
  z.ZodType<SignInCodeValues, SignInCodeValues>
> = {
  signIn: codeSchema,
  resetPassword: codeAndPasswordSchema,
  createAccount: codeAndPasswordSchema.extend({ displayName: displayNameSchema }),
};

export interface SignInCodeFormProps {
  purpose: SignInPurpose;
  /** The code of a tapped link. It is submitted at once unless the form also needs a password. */
  linkCode?: string;
  /** A rejection is shown in the form. */
  onSubmit: (values: SignInCodeValues) => Promise<void>;
}
