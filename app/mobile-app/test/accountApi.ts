import { act } from '@testing-library/react-native';
import { SimulatedServer } from '@rambla/dev/src/simulation/SimulatedServer';
import { createJsonResponse } from './createTestServices';
import { flushAsyncWork, type renderApp } from './renderApp';

export const EMAIL = 'visitor@example.com';
export const CODE = '12345678';
export const PASSWORD = 'walk-the-rambla';

export type TestApp = Awaited<ReturnType<typeof renderApp>>;

export function createRefusal(status: number, code: string, message = code) {
  return createJsonResponse({ error: { code, message } }, status);
}

/** The server's account service, with a sign-in that accepts only `CODE` and `PASSWORD`. */
export function createAccountTestApi() {
  const server = new SimulatedServer();
  const requests: { method?: string; path: string; body: Record<string, unknown> }[] = [];
  /** Replaces the response for a path. */
  const overrides = new Map<string, () => Response>();

  async function handleRequest(path: string, init: RequestInit) {
    const body = init.body ? JSON.parse(String(init.body)) : {};
    requests.push({ method: init.method, path, body });
    const override = overrides.get(path);
    if (override) return override();

    if (path === '/auth/email-link') return new Response(null, { status: 202 });
    if (path === '/me') return new Response(null, { status: 204 });
    if (path === '/auth/password' && body.password !== PASSWORD) {
      return createRefusal(401, 'invalid_credentials', 'Wrong password.');
    }
    if (path !== '/auth/verify') return server.handleRequest(path, init);
    if (body.code !== CODE) return createRefusal(400, 'invalid_code', 'Wrong code.');
    const credentials = JSON.stringify({ email: body.email, password: PASSWORD });
    return server.handleRequest('/auth/password', { body: credentials });
  }

  return {
    handleRequest,
    overrides,
    getRequestBodies: (path: string) =>
      requests.filter((request) => request.path === path).map(({ body }) => body),
  };
}

export function getAccount(app: TestApp) {
  return app.getStores().account.getState();
}

export async function signIn(app: TestApp) {
  await act(async () => {
    await getAccount(app).signInWithPassword({ email: EMAIL, password: PASSWORD });
    await getAccount(app).syncNow();
  });
}

export async function addFavourites(app: TestApp, ...venueIds: string[]) {
  for (const venueId of venueIds) await act(() => getAccount(app).setFavourite(venueId, true));
  await flushAsyncWork();
}
