import { emailSchema, passwordRequestSchema } from '@rambla/core';
import * as z from 'zod';
import type { SignInPurpose } from '@/services/sync/accountStorage';

export type SignInMethod = 'link' | 'password';

export interface SignInValues {
  email: string;
  password: string;
}

export const signInSchemas: Record<SignInMethod, z.ZodType<SignInValues, SignInValues>> = {
  link: z.object({ email: emailSchema, password: z.string() }),
  password: passwordRequestSchema,
};

/** A rejection of either submit handler is shown in the form. */
export interface SignInFormProps {
  purpose: SignInPurpose;
  method: SignInMethod;
  initialEmail: string;
  onSubmitEmail: (email: string) => Promise<void>;
  onSubmitPassword: (values: SignInValues) => Promise<void>;
}
