import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import supertest from 'supertest';
import { onTestFinished, vi } from 'vitest';
import { POLL_OPTIONS } from './interruptRequest';

const MAIN_PATH = path.join(import.meta.dirname, '../../../main.ts');

export const INSTANCE_PUBLIC_URL = 'https://instance.example.com';

/** Runs the server's entry point in a process of its own, until the current test ends. */
export async function startInstance(databaseUrl: string) {
  const child = spawn(process.execPath, ['--import', 'tsx', MAIN_PATH], {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      SMTP_URL: 'smtp://mail.invalid',
      MAIL_FROM: 'hello@example.com',
      PUBLIC_URL: INSTANCE_PUBLIC_URL,
      LISTEN_ADDRESS: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: 'info',
    },
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  const exitCode = once(child, 'exit').then(([code]) => code as number | null);

  const logLines: string[] = [];
  createInterface(child.stdout).on('line', (line) => logLines.push(line));
  const waitForLogLine = (message: string) =>
    vi.waitUntil(() => logLines.find((line) => line.includes(`"${message}"`)), POLL_OPTIONS);

  const { port } = JSON.parse(await waitForLogLine('Listening'));
  return {
    client: supertest(`http://127.0.0.1:${port}`),
    exitCode,
    async killProcess() {
      child.kill('SIGKILL');
      await exitCode;
    },
    async requestShutdown() {
      child.kill('SIGTERM');
      await waitForLogLine('Shutting down');
    },
  };
}
