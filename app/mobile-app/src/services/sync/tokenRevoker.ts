import type { AppServices, Unsubscribe } from '../services.types';
import { isRefusal, type AccountApi } from './accountApi';

export interface TokenRevoker {
  /** Retries failed revocations on reconnect and on return to the foreground. */
  start(): Unsubscribe;
  revokeInBackground(token: string): void;
}

/**
 * Pending tokens are held in memory only, so that a sign-out leaves no credential in storage.
 * If the process ends first, no copy of the token remains, and its session expires when idle.
 */
export function createTokenRevoker(
  { network, lifecycle }: Pick<AppServices, 'network' | 'lifecycle'>,
  api: AccountApi,
): TokenRevoker {
  const failedTokens = new Set<string>();

  function revokeInBackground(token: string): void {
    failedTokens.delete(token);
    api.revokeToken(token).catch((error: unknown) => {
      if (!isRefusal(error)) failedTokens.add(token);
    });
  }

  function retryRevocations(canRetry: boolean): void {
    if (canRetry) [...failedTokens].forEach(revokeInBackground);
  }

  return {
    revokeInBackground,
    start() {
      const unsubscribeFromNetwork = network.subscribe(retryRevocations);
      const unsubscribeFromLifecycle = lifecycle.subscribe(retryRevocations);
      return () => {
        unsubscribeFromNetwork();
        unsubscribeFromLifecycle();
      };
    },
  };
}
