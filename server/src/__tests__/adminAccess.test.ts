import { describe, expect, it } from 'vitest';
import { SESSION_COOKIE_NAME } from '../modules/editors/sessionCookie';
import { listRoutes } from './support/listRoutes';
import { setUpPostgresApi } from './support/setUpPostgresApi';
import type { Headers } from './support/TestApi';

const ADMIN_API_PATH = '/admin/api';
const SIGN_IN_ROUTES = ['/session', '/password', '/password/link', '/password/reset'].map(
  (path) => `post ${ADMIN_API_PATH}${path}`,
);

const getApi = setUpPostgresApi();

function listGuardedRoutes() {
  return listRoutes(getApi().app).filter(
    ({ method, path }) =>
      path.startsWith(ADMIN_API_PATH) && !SIGN_IN_ROUTES.includes(`${method} ${path}`),
  );
}

async function listUnexpectedResponses(
  headers: Headers,
  expectedStatus: number,
  routes = listGuardedRoutes(),
) {
  const unexpectedResponses: string[] = [];
  for (const { method, path } of routes) {
    const { status } = await getApi().sendRequest(method, path, {}, headers);
    if (status !== expectedStatus) unexpectedResponses.push(`${method} ${path}: ${status}`);
  }
  return unexpectedResponses;
}

describe('the routes under /admin/api', () => {
  it('are enumerated from nested routers too', () => {
    expect(listGuardedRoutes()).toEqual(
      expect.arrayContaining([
        { method: 'put', path: '/admin/api/venues/:id' },
        { method: 'post', path: '/admin/api/import' },
        { method: 'delete', path: '/admin/api/editors/:id' },
      ]),
    );
  });

  it('refuse a guest', async () => {
    expect(await listUnexpectedResponses({}, 401)).toEqual([]);
  });

  it('refuse the token of an app user who has an editor’s address', async () => {
    const { email } = await getApi().signInEditor();
    const { token } = await getApi().signIn(email);
    const headers = { Authorization: `Bearer ${token}`, Cookie: `${SESSION_COOKIE_NAME}=${token}` };

    expect(await listUnexpectedResponses(headers, 401)).toEqual([]);
  });

  it('refuse a write that has the CSRF token of another session', async () => {
    const editor = await getApi().signInEditor();
    const otherEditor = await getApi().signInEditor();
    const headers = { ...otherEditor.headers, Cookie: editor.headers.Cookie };
    const writeRoutes = listGuardedRoutes().filter(({ method }) => method !== 'get');

    expect(await listUnexpectedResponses(headers, 403, writeRoutes)).toEqual([]);
  });
});
