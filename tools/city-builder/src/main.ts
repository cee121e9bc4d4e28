import { parseArgs } from 'node:util';
import { Presets, SingleBar } from 'cli-progress';
import { buildCity } from './buildCity';
import { formatReport } from './formatReport';

const USAGE = 'Usage: npm run city:build -- --config FILE --output DIRECTORY [--skip-tiles]';

const progressBar = new SingleBar(
  {
    format: 'Tiles {bar} {value}/{total}',
    noTTYOutput: true,
    notTTYSchedule: 10_000,
    stream: process.stdout,
  },
  Presets.shades_classic,
);

function showTileProgress(completedCount: number, totalCount: number): void {
  if (completedCount === 1) progressBar.start(totalCount, completedCount);
  else progressBar.update(completedCount);
}

async function runCommand(): Promise<void> {
  const { values } = parseArgs({
    options: {
      config: { type: 'string' },
      output: { type: 'string' },
      'skip-tiles': { type: 'boolean', default: false },
      help: { type: 'boolean' },
    },
  });
  if (values.help) return console.log(USAGE);
  if (!values.config || !values.output)
    throw new Error(`--config and --output are required. ${USAGE}`);

  const result = await buildCity({
    configPath: values.config,
    outputDirectory: values.output,
    shouldSkipTiles: values['skip-tiles'],
    onTileProgress: showTileProgress,
  }).finally(() => progressBar.stop());
  console.log(formatReport(result, values.output));
}

try {
  await runCommand();
} catch (error) {
  console.error((error as Error).message.replace(/\s*\n\s*/g, ' '));
  process.exitCode = 1;
}
