import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { REQUEST_TIMEOUT_MS } from '@/services/api/apiClient';
import { INITIAL_RETRY_DELAY_MS, MAX_RETRY_DELAY_MS } from '@/services/sync/syncScheduler';
import { createErrorResponse, SimulatedServer } from '../SimulatedServer';
import { VirtualPhone } from '../VirtualPhone';

type Failure = (init: RequestInit) => Promise<Response>;

beforeEach(() => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'Date'] });
  // The largest jitter factor makes each delay the full backoff.
  vi.spyOn(Math, 'random').mockReturnValue(1);
});
afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

/** Returns a phone with one pending change, whose first `failureCount` attempts fail. */
async function createFailingPhone(failure: Failure, failureCount = 1) {
  const server = new SimulatedServer();
  const attemptTimesMs: number[] = [];
  const phone = new VirtualPhone({
    apiBaseUrl: '',
    createUuid: randomUUID,
    getNow: () => new Date(),
    fetch(path, init = {}) {
      const isWrite = String(init.body).includes('changeId');
      const isFailure = isWrite && attemptTimesMs.push(Date.now()) <= failureCount;
      return isFailure ? failure(init) : server.handleRequest(String(path), init);
    },
  });
  await phone.account.signInWithPassword({ email: 'a@example.com', password: 'password' });
  await phone.account.syncNow();
  await phone.account.setFavourite('x', true);
  await vi.advanceTimersByTimeAsync(0);
  return { phone, attemptTimesMs };
}

const failWithServerError: Failure = async () => createErrorResponse(503, 'unavailable');

it.each<[string, Failure]>([
  ['a 5xx', failWithServerError],
  ['a 429', async () => createErrorResponse(429, 'rate_limited')],
  ["a captive portal's page", async () => new Response('<html>', { status: 403 })],
  [
    'a timeout',
    ({ signal }) => new Promise((_, reject) => signal?.addEventListener('abort', reject)),
  ],
])('retries after %s', async (_name, failure) => {
  const { phone } = await createFailingPhone(failure);
  expect(phone.account.pendingChangeCount).toBe(1);

  await vi.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS + INITIAL_RETRY_DELAY_MS);

  expect(phone.account).toMatchObject({ pendingChangeCount: 0, rejectedEntries: [] });
});

it('doubles the delay up to five minutes', async () => {
  const { attemptTimesMs } = await createFailingPhone(failWithServerError, 10);

  await vi.advanceTimersByTimeAsync(10 * MAX_RETRY_DELAY_MS);

  const delays = attemptTimesMs
    .slice(1)
    .map((time, index) => (time - attemptTimesMs[index]!) / 1000);
  expect(delays).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);
});

it('waits for Retry-After', async () => {
  const { attemptTimesMs } = await createFailingPhone(
    async () => new Response('', { status: 429, headers: { 'Retry-After': '60' } }),
  );

  await vi.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);

  expect(attemptTimesMs[1]! - attemptTimesMs[0]!).toBe(60_000);
});

it("doesn't skip the delay for a new change", async () => {
  const { phone, attemptTimesMs } = await createFailingPhone(failWithServerError);

  await phone.account.setFavourite('y', true);
  await vi.advanceTimersByTimeAsync(0);

  expect(attemptTimesMs).toHaveLength(1);
});

it.each<[string, (phone: VirtualPhone) => void]>([
  ['reconnect', (phone) => [false, true].forEach((isOnline) => phone.setOnline(isOnline))],
  [
    'return to the foreground',
    (phone) =>
      [false, true].forEach((isInForeground) => phone.environment.setState({ isInForeground })),
  ],
  ['restart', (phone) => phone.restart()],
])('retries at once on %s', async (_name, trigger) => {
  const { phone, attemptTimesMs } = await createFailingPhone(failWithServerError);

  trigger(phone);
  await vi.advanceTimersByTimeAsync(0);

  expect(attemptTimesMs).toHaveLength(2);
});
