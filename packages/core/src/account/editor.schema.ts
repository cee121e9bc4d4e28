import * as z from 'zod';
import { newPasswordSchema } from './auth.schema';

/** The body that accepts an invitation or resets a password. `token` comes from the e-mail. */
export const editorPasswordRequestSchema = z.object({
  token: z.string().max(100),
  password: newPasswordSchema,
});
export type EditorPasswordRequest = z.infer<typeof editorPasswordRequestSchema>;

export interface EditorSummary {
  id: string;
  email: string;
  status: 'active' | 'invited' | 'invitationExpired';
  createdAt: string;
  lastSignedInAt: string | null;
}
