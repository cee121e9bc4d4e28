import {
  accountDataSchema,
  favouritesResponseSchema,
  itinerariesResponseSchema,
  progressSchema,
  sessionSchema,
  type AccountData,
  type PasswordRequest,
  type Session,
  type VerifyRequest,
} from '@rambla/core';
import { ApiError, type ApiClient } from '../api/apiClient';
import {
  EMPTY_RECORDS,
  selectEntries,
  type QueueEntry,
  type RecordKind,
  type Snapshot,
} from './userRecords';

export interface AccountApi {
  requestEmailLink(email: string): Promise<void>;
  verifyCode(request: VerifyRequest): Promise<Session>;
  verifyPassword(request: PasswordRequest): Promise<Session>;
  revokeToken(token: string): Promise<void>;
  getAccountData(token: string): Promise<AccountData>;
  deleteAccount(token: string): Promise<void>;
  /** An empty `batch` is a pull. */
  putBatch(
    token: string,
    kind: RecordKind,
    batch: readonly QueueEntry[],
  ): Promise<Partial<Snapshot>>;
}

/** Whether the API itself refused the request. A 4xx page from a captive portal is no refusal. */
export function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && !error.isRetryable && error.code !== 'invalidResponse';
}

export function isUnauthorized(error: unknown): boolean {
  return isRefusal(error) && error.status === 401;
}

export function createAccountApi({ requestJson, sendRequest }: ApiClient): AccountApi {
  return {
    requestEmailLink: (email) =>
      sendRequest({ method: 'POST', path: '/auth/email-link', body: { email } }),
    verifyCode: (body) =>
      requestJson({ method: 'POST', path: '/auth/verify', body }, sessionSchema),
    verifyPassword: (body) =>
      requestJson({ method: 'POST', path: '/auth/password', body }, sessionSchema),
    revokeToken: (token) => sendRequest({ method: 'POST', path: '/auth/signout', token }),
    getAccountData: (token) => requestJson({ path: '/me', token }, accountDataSchema),
    deleteAccount: (token) => sendRequest({ method: 'DELETE', path: '/me', token }),

    async putBatch(token, kind, batch) {
      const request = { method: 'PUT', path: `/me/${kind}`, token } as const;
      const body = { changes: batch.map(({ change }) => change) };
      switch (kind) {
        case 'favourites':
          return requestJson({ ...request, body }, favouritesResponseSchema);
        case 'itineraries':
          return requestJson({ ...request, body }, itinerariesResponseSchema);
        case 'progress': {
          const [entry] = selectEntries(batch, 'progress');
          const queuedProgress = entry?.change.progress ?? EMPTY_RECORDS.snapshot.progress;
          const progress = await requestJson({ ...request, body: queuedProgress }, progressSchema);
          return { progress };
        }
      }
    },
  };
}
