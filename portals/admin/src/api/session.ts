import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { hasStatus } from './ApiError';
import { requestJson } from './client';
import { queryClient } from './queryClient';
import { getSession, SESSION_QUERY_KEY, setSession, type Session } from './sessionCache';

async function fetchSession(): Promise<Session | null> {
  try {
    return await requestJson<Session>('/session');
  } catch (error) {
    if (hasStatus(error, 401)) return getSession();
    throw error;
  }
}

export const sessionQuery = queryOptions({ queryKey: SESSION_QUERY_KEY, queryFn: fetchSession });

/** Refetched on window focus, which picks up the CSRF token of a sign-in in another tab. */
export function useSession(): UseQueryResult<Session | null> {
  return useQuery({ ...sessionQuery, refetchOnMount: false });
}

export async function signIn(credentials: { email: string; password: string }): Promise<void> {
  setSession(await requestJson<Session>('/session', { method: 'POST', body: credentials }));
  void queryClient.invalidateQueries();
}

export async function signOut(): Promise<void> {
  await requestJson('/session', { method: 'DELETE' }).catch((error: unknown) => {
    if (!hasStatus(error, 401)) throw error;
  });
  setSession(null);
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== SESSION_QUERY_KEY[0] });
}
