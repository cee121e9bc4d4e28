import { CommandError } from '@rambla/server/src/cli/CommandError';
import which from 'which';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(): string {
  const { CHROMIUM_PATH } = process.env;
  const executablePath = (CHROMIUM_PATH ? [CHROMIUM_PATH] : COMMAND_NAMES)
    .map((command) => which.sync(command, { nothrow: true }))
    .find(Boolean);
  if (executablePath) return executablePath;
  throw new CommandError('Chromium was not found. Put it on PATH, or set CHROMIUM_PATH to it.');
}
