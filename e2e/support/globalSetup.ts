import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import express from 'express';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '../..');
const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/preview');

function runNpm(directory: string, ...npmArguments: string[]): void {
  execFileSync('npm', npmArguments, {
    cwd: directory,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

/**
 * Builds the back office and the preview, serves the preview and sets PREVIEW_URL. If PREVIEW_URL
 * already names a running preview, nothing is built. Resolves to the teardown function.
 */
export default async function setUpPreview(): Promise<() => void> {
  if (process.env.PREVIEW_URL) return () => undefined;

  runNpm(path.join(ROOT_DIRECTORY, 'portals/admin'), 'run', 'build');
  runNpm(PREVIEW_DIRECTORY, 'run', 'build');

  const root = path.join(PREVIEW_DIRECTORY, 'dist');
  const server = express()
    .use(express.static(root, { dotfiles: 'allow' }))
    .use((_request, response) => response.sendFile('index.html', { root }))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  process.env.PREVIEW_URL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return () => void server.close();
}
