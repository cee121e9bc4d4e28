import type { Request } from 'express';
import { createUnauthorizedError } from './auth.errors';

/** Throws a 401 if `request` has no bearer token. */
export function getBearerToken(request: Request): string {
  const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  if (!token) throw createUnauthorizedError();
  return token;
}
