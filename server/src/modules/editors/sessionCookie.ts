import { parse as parseCookies } from 'cookie';
import type { CookieOptions, Request } from 'express';
import { hashToken } from '../../security/tokens';

export const SESSION_COOKIE_NAME = 'rambla_editor';

export function getSessionCookieOptions(publicUrl: string): CookieOptions {
  return {
    httpOnly: true,
    sameSite: 'strict',
    secure: publicUrl.startsWith('https:'),
    path: '/admin/api',
  };
}

/** Returns an empty string for a request without the cookie. */
export function getSessionToken(request: Request): string {
  return parseCookies(request.headers.cookie ?? '')[SESSION_COOKIE_NAME] ?? '';
}

/** Derived from the session token, which another site cannot read. */
export function getCsrfToken(sessionToken: string): string {
  return hashToken(`csrf:${sessionToken}`);
}
