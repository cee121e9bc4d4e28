import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { CommandError } from '@rambla/server/src/cli/CommandError';
import { REPOSITORY_DIRECTORY } from '@rambla/server/src/paths';
import getPort, { portNumbers } from 'get-port';

interface ExpoOptions {
  /** Prefixes each line of output. */
  name: string;
  projectDirectory: string;
  flag: '--web' | '--dev-client';
  /** The next free port is used if this one is taken. */
  preferredPort: number;
  environment: Record<string, string>;
}

export interface ExpoServer {
  port: number;
  /** Resolves once the server accepts requests. */
  ready: Promise<void>;
  /** Resolves to the error to report if the process was not meant to exit. */
  exit: Promise<CommandError>;
  stop(): Promise<void>;
}

const READY_LINE_PREFIX = 'Waiting on';
const ROUTINE_LINE =
  /^(\s*$|Expo Autolinking|Starting |Waiting on|Logs for|Networking has been|Skipping dependency)/;

export async function startExpo(options: ExpoOptions): Promise<ExpoServer> {
  const { name, projectDirectory, flag, preferredPort, environment } = options;
  const cwd = path.join(REPOSITORY_DIRECTORY, projectDirectory);
  const cliPath = createRequire(path.join(cwd, 'package.json')).resolve('expo/bin/cli');
  const port = await getPort({ port: portNumbers(preferredPort, preferredPort + 100) });

  const child = spawn(process.execPath, [cliPath, 'start', flag, '--port', String(port)], {
    cwd,
    stdio: ['ignore', 'pipe', 'pipe'],
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      BROWSER: 'none',
      ...environment,
    },
  });
  process.once('exit', () => child.kill());

  const exit = once(child, 'exit').then(
    ([code, signal]) => new CommandError(`${name} exited unexpectedly (${signal ?? code}).`),
  );
  const ready = new Promise<void>((resolve) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        if (line.includes(READY_LINE_PREFIX)) resolve();
        if (!ROUTINE_LINE.test(line)) console.log(`[${name}] ${line}`);
      });
    }
  });

  return {
    port,
    ready,
    exit,
    async stop() {
      child.kill();
      await exit;
    },
  };
}
