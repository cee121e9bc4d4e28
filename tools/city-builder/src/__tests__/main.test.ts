import { spawnSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { expect, it } from 'vitest';
import { createNode, createStreet, TEST_CITY } from './support/createFeatures';
import { useTemporaryDirectory } from './support/useTemporaryDirectory';

const MAIN_PATH = fileURLToPath(new URL('../main.ts', import.meta.url));
const EXTRACT = [createStreet('Markt'), createNode([0, 10], { amenity: 'cafe', name: 'Luna' })]
  .map((feature) => JSON.stringify(feature))
  .join('\n');

const { createFile, getPath } = useTemporaryDirectory();

function runMain(...args: string[]) {
  return spawnSync(process.execPath, ['--import', 'tsx', MAIN_PATH, ...args], { encoding: 'utf8' });
}

function runBuild({ config = {}, extract = EXTRACT } = {}) {
  createFile('city.geojsonseq', extract);
  const configPath = createFile(
    'city.json',
    JSON.stringify({ ...TEST_CITY, extractPath: 'city.geojsonseq', ...config }),
  );
  return runMain('--config', configPath, '--output', getPath('output'), '--skip-tiles');
}

function expectOneErrorLine(result: ReturnType<typeof runMain>, expectedText: string) {
  expect(result.status).toBe(1);
  expect(result.stderr.trimEnd().split('\n')).toEqual([expect.stringContaining(expectedText)]);
}

it('writes the venues and the walking graph but no tiles with --skip-tiles', () => {
  expect(runBuild().status).toBe(0);
  expect(readdirSync(getPath('output'))).toEqual(['venues.json', 'walking-graph.bin']);
});

it('reports how many venues have unknown hours', () => {
  expect(runBuild().stdout).toContain('Unknown hours: 1');
});

it('prints one line for a missing option', () => {
  expectOneErrorLine(runMain(), '--config and --output are required');
});

it('prints one line for an invalid config', () => {
  expectOneErrorLine(
    runBuild({ config: { timeZone: 'Mars/Olympus' } }),
    'timeZone: must be an IANA',
  );
});

it('prints one line for a broken extract', () => {
  expectOneErrorLine(runBuild({ extract: '<html>\n</html>' }), 'line 1 is not a GeoJSON feature');
});

it('keeps the previous assets when a build fails', () => {
  mkdirSync(getPath('output'));
  const venuesPath = createFile('output/venues.json', 'previous');
  const extractWithoutStreets = EXTRACT.split('\n')[1];
  expect(runBuild({ extract: extractWithoutStreets }).status).toBe(1);
  expect(readFileSync(venuesPath, 'utf8')).toBe('previous');
});
