import {
  favouritesRequestSchema,
  itinerariesRequestSchema,
  passwordRequestSchema,
  progressSchema,
} from '@rambla/core';
import { createAccountService } from '@rambla/server/src/modules/account/account.service';
import { InMemoryAccountRepository } from '../repositories/InMemoryAccountRepository';

const START_INSTANT = '2026-01-01T00:00:00.000Z';

export function createErrorResponse(status: number, code: string): Response {
  return Response.json({ error: { code, message: code } }, { status });
}

/**
 * The server's account service without sockets, so that a run depends on its seed alone.
 * Sign-in accepts any password, and an account's uid is its e-mail address.
 */
export class SimulatedServer {
  readonly accountService = createAccountService({
    repository: new InMemoryAccountRepository(),
    getNow: () => new Date(START_INSTANT),
  });

  private readonly userIdsByToken = new Map<string, string>();
  private tokenCount = 0;

  revokeToken(token: string): void {
    this.userIdsByToken.delete(token);
  }

  async handleRequest(path: string, { headers, body }: RequestInit): Promise<Response> {
    const json: unknown = body ? JSON.parse(String(body)) : undefined;
    if (path === '/auth/password') return this.signIn(passwordRequestSchema.parse(json).email);

    const token = new Headers(headers).get('Authorization')?.replace('Bearer ', '') ?? '';
    const userId = this.userIdsByToken.get(token);
    if (!userId) return createErrorResponse(401, 'unauthorized');

    switch (path) {
      case '/auth/signout':
        this.revokeToken(token);
        return new Response(null, { status: 204 });
      case '/me/favourites': {
        const { changes } = favouritesRequestSchema.parse(json);
        const favouritesJson = await this.accountService.syncFavourites(userId, changes);
        return Response.json({ favourites: JSON.parse(favouritesJson) });
      }
      case '/me/itineraries': {
        const { changes } = itinerariesRequestSchema.parse(json);
        const itineraries = await this.accountService.syncItineraries(userId, changes);
        return Response.json({ itineraries });
      }
      case '/me/progress': {
        const progress = progressSchema.parse(json);
        return Response.json(await this.accountService.syncProgress(userId, progress));
      }
      default:
        throw new Error(`path ${path} is not simulated`);
    }
  }

  private signIn(email: string): Response {
    const token = `token-${++this.tokenCount}`;
    this.userIdsByToken.set(token, email);
    return Response.json({ token, user: { uid: email, email, createdAt: START_INSTANT } });
  }
}
