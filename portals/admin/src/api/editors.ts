import type { EditorPasswordRequest, EditorSummary } from '@rambla/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { requestJson } from './client';
import { queryClient } from './queryClient';
import { setSession, type Session } from './sessionCache';

export interface PasswordLink {
  email: string;
  isInvitation: boolean;
}

const EDITORS_QUERY_KEY = ['editors'];

export function useEditors(): UseQueryResult<{ editors: EditorSummary[] }> {
  return useQuery({
    queryKey: EDITORS_QUERY_KEY,
    queryFn: () => requestJson<{ editors: EditorSummary[] }>('/editors'),
  });
}

export async function inviteEditor(email: string): Promise<void> {
  await requestJson('/editors', { method: 'POST', body: { email } });
  await queryClient.invalidateQueries({ queryKey: EDITORS_QUERY_KEY });
}

export async function removeEditor(id: string): Promise<void> {
  await requestJson(`/editors/${id}`, { method: 'DELETE' });
  await queryClient.invalidateQueries({ queryKey: EDITORS_QUERY_KEY });
}

export function requestPasswordReset(body: { email: string }): Promise<void> {
  return requestJson('/password/reset', { method: 'POST', body });
}

export function usePasswordLink(token: string): UseQueryResult<PasswordLink> {
  return useQuery({
    queryKey: ['password-link', token],
    queryFn: () => requestJson<PasswordLink>('/password/link', { method: 'POST', body: { token } }),
    staleTime: 'static',
  });
}

/** Also signs the editor in. */
export async function setPassword(body: EditorPasswordRequest): Promise<void> {
  setSession(await requestJson<Session>('/password', { method: 'POST', body }));
}
