import * as z from 'zod';
import { deleteDataStrings } from '@/i18n/account.strings';

export const deleteDataSchema = z.object({
  confirmation: z
    .string()
    .trim()
    .refine(
      (text) => text === deleteDataStrings.confirmationWord,
      deleteDataStrings.confirmationError,
    ),
});

export interface DeleteDataFormProps {
  submitLabel: string;
  errorMessage?: string;
  onSubmit: () => Promise<void>;
}
