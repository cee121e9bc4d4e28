import { ApiError } from './ApiError';
import { getSession, markSessionExpired } from './sessionCache';

export const API_BASE_PATH = '/admin/api';

interface RequestOptions {
  method?: 'GET' | 'POST' | 'PUT' | 'DELETE';
  /** A `Blob` is sent as it is; any other value as JSON. */
  body?: unknown;
  /** Entries whose value is `undefined` or empty are omitted. */
  query?: Record<string, string | number | boolean | undefined>;
  signal?: AbortSignal;
}

function createUrl(path: string, query: RequestOptions['query'] = {}): string {
  const parameters = new URLSearchParams();
  for (const [name, value] of Object.entries(query)) {
    if (value !== undefined && value !== '') parameters.set(name, String(value));
  }
  return `${API_BASE_PATH}${path}${parameters.size > 0 ? `?${parameters}` : ''}`;
}

function createRequestInit({ method = 'GET', body, signal }: RequestOptions): RequestInit {
  const headers = new Headers({ 'X-CSRF-Token': getSession()?.csrfToken ?? '' });
  if (body === undefined) return { method, headers, signal };
  const isFile = body instanceof Blob;
  headers.set('Content-Type', isFile ? 'application/octet-stream' : 'application/json');
  return { method, headers, signal, body: isFile ? body : JSON.stringify(body) };
}

async function readApiError(response: Response): Promise<ApiError> {
  const body = await response.json().catch(() => undefined);
  const { code = 'unknown', message = 'The server had a problem. Try again.' } = body?.error ?? {};
  return new ApiError(response.status, code, message, body);
}

/** Calls `API_BASE_PATH + path` and rejects with an `ApiError` unless the status is 2xx. */
export async function requestJson<Result = void>(
  path: string,
  options: RequestOptions = {},
): Promise<Result> {
  const response = await fetch(createUrl(path, options.query), createRequestInit(options)).catch(
    () => {
      throw new ApiError(0, 'network', 'We can’t reach the server. Check your connection.');
    },
  );
  if (response.status === 401) markSessionExpired();
  if (!response.ok) throw await readApiError(response);
  const hasJsonBody = response.headers.get('Content-Type')?.includes('json');
  return hasJsonBody ? response.json() : (undefined as Result);
}
