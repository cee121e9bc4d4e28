import { ApiError } from '@/services/api/apiClient';

/** Returns the field that a failed request's error belongs to, or `root` for the whole form. */
export function getErrorField<Field extends string>(
  error: unknown,
  fieldsByErrorCode: Readonly<Record<string, Field>>,
): Field | 'root' {
  return (error instanceof ApiError && fieldsByErrorCode[error.code]) || 'root';
}
