import * as z from 'zod';
import { createApiClient, REQUEST_TIMEOUT_MS } from '../apiClient';

const bodySchema = z.object({ value: z.number() });

function createClient(fetchResponse: (url: string, init: RequestInit) => Promise<Response>) {
  return createApiClient({ apiBaseUrl: 'https://api.test/', fetch: fetchResponse as typeof fetch });
}

function requestWithResponse(body: string, init?: ResponseInit) {
  return createClient(async () => new Response(body, init)).requestJson({ path: '/a' }, bodySchema);
}

function rejectOnAbort(signal: RequestInit['signal']) {
  return new Promise<never>((_resolve, reject) => signal?.addEventListener('abort', reject));
}

afterEach(() => jest.useRealTimers());

describe('apiClient', () => {
  it('sends the body as JSON with the bearer token', async () => {
    const fetchResponse = jest.fn(async () => new Response(null, { status: 204 }));

    await createClient(fetchResponse).sendRequest({
      method: 'PUT',
      path: '/me',
      body: { a: 1 },
      token: 'secret',
    });

    expect(fetchResponse).toHaveBeenCalledWith(
      'https://api.test/me',
      expect.objectContaining({
        method: 'PUT',
        body: '{"a":1}',
        headers: expect.objectContaining({ Authorization: 'Bearer secret' }),
      }),
    );
  });

  it('resolves to the validated body', async () => {
    await expect(requestWithResponse('{"value":1,"extra":2}')).resolves.toEqual({ value: 1 });
  });

  it("rejects with the server's status, code and Retry-After", async () => {
    const body = JSON.stringify({ error: { code: 'rate_limited', message: 'Wait.' } });

    await expect(
      requestWithResponse(body, { status: 429, headers: { 'Retry-After': '30' } }),
    ).rejects.toMatchObject({ status: 429, code: 'rate_limited', retryAfterSeconds: 30 });
  });

  it.each([
    [400, false],
    [401, false],
    [429, true],
    [503, true],
  ])('reports status %i with isRetryable %s', async (status, isRetryable) => {
    await expect(requestWithResponse('', { status })).rejects.toMatchObject({ isRetryable });
  });

  it('reports an unreachable server as a network error', async () => {
    const client = createClient(() => Promise.reject(new TypeError('Network request failed')));

    await expect(client.sendRequest({ path: '/a' })).rejects.toMatchObject({
      code: 'network',
      isRetryable: true,
    });
  });

  it("does not take a captive portal's 200 for a completed call", async () => {
    const client = createClient(async () => new Response('<html></html>'));

    await expect(client.sendRequest({ method: 'DELETE', path: '/me' })).rejects.toMatchObject({
      code: 'invalidResponse',
    });
  });

  it.each([
    ['response', (_url: string, { signal }: RequestInit) => rejectOnAbort(signal)],
    [
      'body',
      async (_url: string, { signal }: RequestInit) =>
        Object.assign(new Response(), { text: () => rejectOnAbort(signal) }),
    ],
  ])('times out when the %s takes 8 seconds', async (_stage, fetchResponse) => {
    jest.useFakeTimers();
    const result = createClient(fetchResponse)
      .sendRequest({ path: '/a' })
      .catch((error) => error);

    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

    expect(await result).toMatchObject({ code: 'timeout' });
  });
});
