import type { Logger } from './logger';

const MAINTENANCE_INTERVAL_MS = 60 * 60 * 1000;

/** Runs each of `jobs` now and then hourly. Returns a function that cancels the schedule. */
export function scheduleMaintenance(
  jobs: Record<string, () => Promise<void>>,
  logger: Logger,
): () => void {
  function runJobs(): void {
    for (const [jobName, runJob] of Object.entries(jobs)) {
      runJob().catch((err) => logger.error({ err, jobName }, 'Maintenance job failed'));
    }
  }
  runJobs();
  const interval = setInterval(runJobs, MAINTENANCE_INTERVAL_MS);
  return () => clearInterval(interval);
}
