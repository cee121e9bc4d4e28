import { mailLinkSchema, type MailLink, type UserProfile } from '@rambla/core';
import type { RootParamList } from '@/navigation/routes.types';
import type { SignInRequest } from '@/services/sync/accountStorage';

const CODE_LIFETIME_MS = 10 * 60_000;

export type SignInStep =
  | { name: 'start'; hasInvalidLink: boolean }
  | { name: 'code'; request: SignInRequest; link?: MailLink }
  | ({ name: 'confirmLink' } & MailLink)
  | { name: 'signedIn'; email: string };

interface SignInContext {
  params: RootParamList['SignIn'];
  user: UserProfile | null;
  request: SignInRequest | null;
  isAwaitingCode: boolean;
  now: Date;
}

export function isCodeStillValid(request: SignInRequest | null, now: Date): boolean {
  return request !== null && now.getTime() - Date.parse(request.requestedAt) < CODE_LIFETIME_MS;
}

export function getSignInStep({
  params,
  user,
  request,
  isAwaitingCode,
  now,
}: SignInContext): SignInStep {
  const link = mailLinkSchema.safeParse(params).data;
  if (user && (!link || link.email === user.email)) return { name: 'signedIn', email: user.email };
  if (link) {
    // An expired `request` can't be the source of a valid link.
    return !user && request?.email === link.email && isCodeStillValid(request, now)
      ? { name: 'code', request, link }
      : { name: 'confirmLink', ...link };
  }
  if (request && isAwaitingCode) return { name: 'code', request };
  return { name: 'start', hasInvalidLink: Boolean(params?.email ?? params?.code) };
}
