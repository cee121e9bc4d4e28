import { ApiError } from '@/services/api/apiClient';
import { requestErrorStrings } from './account.strings';
import { commonStrings } from './common.strings';

/** Returns the text for a failed account action. The API's own messages are written for users. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) return commonStrings.saveFailed;
  const isFromApi = error.status !== undefined && error.code !== 'invalidResponse';
  return isFromApi ? error.message : requestErrorStrings.unreachable;
}
