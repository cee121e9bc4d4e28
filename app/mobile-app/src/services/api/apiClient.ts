import type * as z from 'zod';
import { errorResponseSchema } from '@rambla/core';
import type { AppServices } from '../services.types';
import { ApiError } from './ApiError';

export { ApiError };

export const REQUEST_TIMEOUT_MS = 8000;

export interface ApiRequest {
  method?: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  body?: unknown;
  token?: string;
}

export type ResponseSchema<Body> = Pick<z.ZodType<Body>, 'safeParse'>;

/** Both methods reject with an `ApiError`. */
export interface ApiClient {
  requestJson<Body>(request: ApiRequest, responseSchema: ResponseSchema<Body>): Promise<Body>;
  /** For calls that the API answers with 202 or 204. */
  sendRequest(request: ApiRequest): Promise<void>;
}

interface ApiResponse {
  status: number;
  /** Undefined if the body is not JSON. */
  body: unknown;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function createResponseError(path: string, response: Response, body: unknown): ApiError {
  const { status } = response;
  const error = errorResponseSchema.safeParse(body).data?.error;
  return new ApiError(error?.message ?? `${path} responded with status ${status}`, {
    code: error?.code ?? 'invalidResponse',
    status,
    retryAfterSeconds: Number(response.headers.get('Retry-After')) || undefined,
  });
}

export function createApiClient({
  apiBaseUrl,
  fetch,
}: Pick<AppServices, 'apiBaseUrl' | 'fetch'>): ApiClient {
  const baseUrl = apiBaseUrl.replace(/\/$/, '');

  async function fetchResponse({ method, path, body, token }: ApiRequest): Promise<ApiResponse> {
    const controller = new AbortController();
    const timeoutId = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    let response: Response;
    let responseBody: unknown;
    try {
      response = await fetch(`${baseUrl}${path}`, {
        method: method ?? 'GET',
        headers: {
          Accept: 'application/json',
          ...(body !== undefined && { 'Content-Type': 'application/json' }),
          ...(token !== undefined && { Authorization: `Bearer ${token}` }),
        },
        body: JSON.stringify(body),
        signal: controller.signal,
      });
      responseBody = parseJson(await response.text());
    } catch (cause) {
      throw controller.signal.aborted
        ? new ApiError(`${path} timed out after ${REQUEST_TIMEOUT_MS} ms`, { code: 'timeout' })
        : new ApiError(`${path} is unreachable`, { code: 'network', cause });
    } finally {
      clearTimeout(timeoutId);
    }
    if (!response.ok) throw createResponseError(path, response, responseBody);
    return { status: response.status, body: responseBody };
  }

  return {
    async requestJson(request, responseSchema) {
      const result = responseSchema.safeParse((await fetchResponse(request)).body);
      if (result.success) return result.data;
      throw new ApiError(`${request.path} responded with an unexpected body`, {
        code: 'invalidResponse',
        cause: result.error,
      });
    },

    async sendRequest(request) {
      const { status } = await fetchResponse(request);
      // A captive portal answers 200 to a request that never reached the API.
      if (status !== 202 && status !== 204) {
        throw new ApiError(`${request.path} responded with status ${status}, expected 202 or 204`, {
          code: 'invalidResponse',
        });
      }
    },
  };
}
