import { queryClient } from './queryClient';

export interface Session {
  editor: { id: string; email: string };
  csrfToken: string;
  /** An expired session stays in the cache, so that the open page and its form stay mounted. */
  isExpired?: boolean;
}

export const SESSION_QUERY_KEY = ['session'];

export function getSession(): Session | null {
  return queryClient.getQueryData<Session | null>(SESSION_QUERY_KEY) ?? null;
}

export function setSession(session: Session | null): void {
  queryClient.setQueryData(SESSION_QUERY_KEY, session);
}

export function markSessionExpired(): void {
  const session = getSession();
  if (session) setSession({ ...session, isExpired: true });
}
