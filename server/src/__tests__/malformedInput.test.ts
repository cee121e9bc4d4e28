import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';
import { listRoutes } from './support/listRoutes';
import {
  corruptFile,
  createNestedJson,
  listFieldPaths,
  malformedValue,
  replaceField,
  toText,
} from './support/malformedValues';
import { setUpPostgresApi } from './support/setUpPostgresApi';
import type { Headers, Method } from './support/TestApi';
import { seedValidRequests, VALID_REQUESTS, type RequestInput } from './support/validRequests';

const SEED = 20270110;
const JSON_TYPE = 'application/json';
const FORM_TYPE = 'application/x-www-form-urlencoded';
const FILE_TYPE = 'application/octet-stream';
const SESSION_ENDING_ROUTES = ['post /auth/signout', 'delete /me', 'delete /admin/api/session'];

/** Every field gets these, and then generated values. */
const VALUES_FOR_EVERY_FIELD = ['a\u0000b', '\ud800', 2 ** 53 - 1, { toString: null }];
/** Path and query parameters get these as well. */
const VALUES_FOR_URL_FIELDS = ['99999999999999999999', '-1', '1.5', '__proto__'];
const GENERATED_VALUE_COUNT = 4;

const MALFORMED_BODIES: Body[] = [
  { contentType: JSON_TYPE, content: '{"email":' },
  { contentType: JSON_TYPE, content: createNestedJson(100_000) },
  { contentType: `${JSON_TYPE}; charset=none`, content: '{}' },
  { contentType: FILE_TYPE, content: 'PK\u0003\u0004\u0000' },
  { contentType: FORM_TYPE, content: 'email=%ZZ&email=%00&code[a]=1' },
];
const MALFORMED_ESCAPES = ['%ZZ', '%ED%A0%80'];

interface Body {
  contentType: string;
  content: string | Buffer;
}

const getApi = setUpPostgresApi();

let headers: Headers;

/** A user's and an editor's credentials at once, so that every route gets past its guard. */
async function signIn() {
  const { token } = await getApi().signIn();
  headers = { ...(await getApi().signInEditor()).headers, Authorization: `Bearer ${token}` };
}

beforeAll(async () => {
  await seedValidRequests(getApi());
  await signIn();
});

/** An array becomes a repeated name. */
function encodeFields(fields: Record<string, unknown> = {}): string {
  const pairs = Object.entries(fields).flatMap(([name, value]) =>
    (Array.isArray(value) ? [...value, ''] : [value]).map((item) => [name, toText(item)]),
  );
  return String(new URLSearchParams(pairs));
}

function encodeUrl(routePath: string, { params = {}, query }: RequestInput): string {
  const path = routePath.replace(/:(\w+)/g, (_match, name) =>
    encodeFields({ '': toText(params[name]) }).slice('='.length),
  );
  return `${path}?${encodeFields(query)}`;
}

function encodeBody({ json, form, file }: RequestInput): Body {
  if (file) return { contentType: FILE_TYPE, content: file };
  if (form) return { contentType: FORM_TYPE, content: encodeFields(form) };
  return { contentType: JSON_TYPE, content: JSON.stringify(json) ?? '' };
}

it('has a valid request for every route', () => {
  const routeNames = listRoutes(getApi().app).map(({ method, path }) => `${method} ${path}`);

  expect(Object.keys(VALID_REQUESTS).sort()).toEqual(routeNames.sort());
});

const cases = Object.entries(VALID_REQUESTS).flatMap(([routeName, requests]) =>
  [requests].flat().map((request) => [routeName, request] as const),
);

describe.each(cases)('%s (%#)', (routeName, validRequest) => {
  const [method, routePath] = routeName.split(' ') as [Method, string];
  const { expectedStatus = 200, prepareState, file, ...fields } = validRequest;
  const validUrl = encodeUrl(routePath, validRequest);
  const validBody = encodeBody(validRequest);

  async function sendRequest(url: string, { contentType, content }: Body) {
    await getApi().pool.query('DELETE FROM rate_limits');
    await prepareState?.(getApi());
    const response = await getApi().sendRequest(method, url, content, {
      ...headers,
      'Content-Type': contentType,
    });
    if (SESSION_ENDING_ROUTES.includes(routeName)) await signIn();
    return response;
  }

  async function expectNoServerError(url: string, body: Body) {
    const { status } = await sendRequest(url, body);
    const errorLine = getApi().logLines.findLast((line) => line.includes('"err"'));
    expect(status, `${url.slice(0, 200)} ${errorLine}`).toBeLessThan(500);
  }

  it('accepts the valid request', async () => {
    const { status, text } = await sendRequest(validUrl, validBody);

    expect(status, text).toBe(expectedStatus);
  });

  it('has no server error for a malformed body', async () => {
    for (const body of MALFORMED_BODIES) await expectNoServerError(validUrl, body);
  });

  // `params`, `query` and `form` are always objects; a JSON body can be any value.
  const fieldPaths = listFieldPaths(fields).filter((path) => path.length > 1 || path[0] === 'json');
  if (fieldPaths.length > 0) {
    it('has no server error for a malformed value in any field', async () => {
      for (const [index, fieldPath] of fieldPaths.entries()) {
        const property = fc.asyncProperty(malformedValue, (value) => {
          const input = replaceField(validRequest, fieldPath, value);
          return expectNoServerError(encodeUrl(routePath, input), encodeBody(input));
        });
        const isUrlField = fieldPath[0] === 'params' || fieldPath[0] === 'query';
        const values = [...VALUES_FOR_EVERY_FIELD, ...(isUrlField ? VALUES_FOR_URL_FIELDS : [])];
        await fc.assert(property, {
          seed: SEED + index,
          examples: values.map((value) => [value]),
          numRuns: values.length + GENERATED_VALUE_COUNT,
        });
      }
    });
  }

  if (fields.json) {
    it('has no server error for a deeply nested extra field', () => {
      const extraField = `{"extra":${createNestedJson(10_000)},`;
      const content = JSON.stringify(fields.json).replaceAll('{', extraField);
      return expectNoServerError(validUrl, { contentType: JSON_TYPE, content });
    });
  }

  if (fields.params ?? fields.query) {
    it.each(MALFORMED_ESCAPES)('has no server error for %j in its URL', (escape) => {
      const query = encodeFields(fields.query).replaceAll('=', `=${escape}`);
      return expectNoServerError(`${routePath.replace(/:\w+/g, escape)}?${query}`, validBody);
    });
  }

  if (file) {
    it('has no server error for a corrupted file', () =>
      fc.assert(
        fc.asyncProperty(corruptFile(file), (corruptedFile) =>
          expectNoServerError(validUrl, encodeBody({ file: corruptedFile })),
        ),
        { seed: SEED, numRuns: 40 },
      ));
  }
});
