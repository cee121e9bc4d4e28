import { join } from 'node:path';
import type { BuildResult } from './buildCity';

export function formatReport({ venueReport, files }: BuildResult, outputDirectory: string): string {
  const { venueCount, duplicateCount, hoursCounts, rejections } = venueReport;
  return [
    `Venues: ${venueCount} (${duplicateCount} duplicates merged, ${rejections.length} skipped)`,
    ...rejections.map((rejection) => `  Skipped ${rejection}`),
    `Weekly hours: ${hoursCounts.weekly}`,
    `Unknown hours: ${venueCount - hoursCounts.weekly}`,
    `  ${hoursCounts.missing} not listed`,
    `  ${hoursCounts.holidays} with holiday rules`,
    `  ${hoursCounts.irregular} seasonal, conditional or never open`,
    `  ${hoursCounts.invalid} malformed or ambiguous`,
    ...[...files].map(
      ([name, contents]) =>
        `Wrote ${join(outputDirectory, name)} (${Math.ceil(Buffer.byteLength(contents) / 1000)} kB)`,
    ),
  ].join('\n');
}
