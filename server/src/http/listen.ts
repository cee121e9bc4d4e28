import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { CommandError } from '../cli/CommandError';

/** Longer than the idle timeout of common proxies, so that the proxy closes a connection first. */
const KEEP_ALIVE_TIMEOUT_MS = 75_000;
const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_CHECK_INTERVAL_MS = 50;

interface ListenOptions {
  port: number;
  /** The setting that `port` came from, for the error message. */
  settingName: string;
  /** Every interface by default. */
  host?: string;
}

export async function startListening(
  { port, settingName, host }: ListenOptions,
  listener?: RequestListener,
): Promise<Server> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, listener);
  try {
    await once(server.listen(port, host), 'listening');
    return server;
  } catch (cause) {
    const { code } = cause as NodeJS.ErrnoException;
    if (code === 'EADDRNOTAVAIL') {
      throw new CommandError(`${host} is not an address of this machine.`, { cause });
    }
    const reason = code === 'EADDRINUSE' ? 'is already in use' : `cannot be opened (${code})`;
    throw new CommandError(`Port ${port} ${reason}. Set ${settingName} to another port.`, {
      cause,
    });
  }
}

export function getPort(server: Server): number {
  return (server.address() as AddressInfo).port;
}

/** Stops accepting connections and waits for the requests in progress. */
export async function closeServer(server: Server, timeoutMs = SHUTDOWN_TIMEOUT_MS): Promise<void> {
  const idleCheck = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const timeout = setTimeout(() => server.closeAllConnections(), timeoutMs);
  await once(server.close(), 'close');
  clearInterval(idleCheck);
  clearTimeout(timeout);
}
