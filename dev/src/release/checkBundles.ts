import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { TEST_EDITOR, TEST_USER } from '../testLogins';
import { APP_DIRECTORY, runExpo } from './runExpo';

const API_BASE_URL = 'https://api.example.com';
const MAX_BYTECODE_BYTES = 6_000_000;
const FORBIDDEN_SOURCE = /^\/?(dev|e2e|benchmarks|server|tools)\/|__tests__|\/opening_hours\//;
const FORBIDDEN_STRINGS = [TEST_USER, TEST_EDITOR].flatMap(({ email, password }) => [
  email,
  password,
]);

function readBundleFile(directory: string, extension: string): Buffer {
  const fileName = readdirSync(directory).find((name) => name.endsWith(extension));
  if (!fileName) throw new Error(`${directory} has no ${extension} file`);
  return readFileSync(path.join(directory, fileName));
}

function findProblems(bytecode: Buffer, sources: string[]): string[] {
  return [
    ...(bytecode.length > MAX_BYTECODE_BYTES ? [`exceeds ${MAX_BYTECODE_BYTES} bytes`] : []),
    ...(bytecode.includes(API_BASE_URL) ? [] : [`lacks EXPO_PUBLIC_API_URL, ${API_BASE_URL}`]),
    // Proves that the paths have the form that FORBIDDEN_SOURCE expects.
    ...(sources.includes('/app/mobile-app/index.ts') ? [] : ['lacks /app/mobile-app/index.ts']),
    ...sources
      .filter((source) => FORBIDDEN_SOURCE.test(source))
      .map((source) => `includes ${source}`),
    ...FORBIDDEN_STRINGS.filter((text) => bytecode.includes(text)).map(
      (text) => `contains "${text}"`,
    ),
  ];
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'rambla-bundles-'));
await runExpo(APP_DIRECTORY, ['export', '--source-maps', '--output-dir', outputDirectory], {
  EXPO_PUBLIC_API_URL: API_BASE_URL,
});

for (const platform of ['ios', 'android']) {
  const directory = path.join(outputDirectory, '_expo/static/js', platform);
  const bytecode = readBundleFile(directory, '.hbc');
  const { sources } = JSON.parse(readBundleFile(directory, '.map').toString());
  console.log(
    `${platform}: ${(bytecode.length / 1e6).toFixed(2)} MB of bytecode, ${sources.length} modules`,
  );
  for (const problem of findProblems(bytecode, sources)) {
    console.error(`The ${platform} bundle ${problem}`);
    process.exitCode = 1;
  }
}
rmSync(outputDirectory, { recursive: true });
