import type { Logger } from './logger';
import type { Storage } from './storage';

const PURGE_INTERVAL_MS = 60 * 60 * 1000;

/** Purges expired records now and then hourly. Returns a function that cancels the schedule. */
export function schedulePurge(storage: Storage, logger: Logger): () => void {
  function runPurge(): void {
    storage.purgeExpired(new Date()).catch((err) => logger.error({ err }, 'Purge failed'));
  }
  runPurge();
  const interval = setInterval(runPurge, PURGE_INTERVAL_MS);
  return () => clearInterval(interval);
}
