import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const ROOT_DIRECTORY = path.join(import.meta.dirname, '../../..');
export const APP_DIRECTORY = path.join(ROOT_DIRECTORY, 'app/mobile-app');

const EXPO_CLI = path.join(ROOT_DIRECTORY, 'node_modules/expo/bin/cli');

/** Runs the Expo CLI offline. `settings` are its only build settings: no `.env` file is read. */
export async function runExpo(
  directory: string,
  expoArguments: string[],
  settings: Record<string, string>,
): Promise<void> {
  const { PATH, HOME, TMPDIR } = process.env;
  const flags = { CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1' };
  await promisify(execFile)(process.execPath, [EXPO_CLI, ...expoArguments], {
    cwd: directory,
    env: { PATH, HOME, TMPDIR, ...flags, ...settings } as NodeJS.ProcessEnv,
    maxBuffer: Infinity,
  });
}
