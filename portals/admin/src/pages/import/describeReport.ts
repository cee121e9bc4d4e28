import type { ImportReport } from '@rambla/core';

function formatCount(count: number, pluralNoun: string): string {
  return `${count.toLocaleString('en-GB')} ${count === 1 ? pluralNoun.slice(0, -1) : pluralNoun}`;
}

/** For example "2 venues added and 1 venue changed". */
export function describeChanges({ kind, counts }: ImportReport): string {
  const outcomes = (['added', 'changed'] as const).filter((outcome) => counts[outcome] > 0);
  return outcomes
    .map((outcome) => `${formatCount(counts[outcome], kind)} ${outcome}`)
    .join(' and ');
}

export function describeRefusals({ counts }: ImportReport): string {
  return `${formatCount(counts.refused, 'rows')} can’t be imported`;
}

export function getImportLabel({ kind, counts }: ImportReport): string {
  return `Import ${formatCount(counts.added + counts.changed, kind)}`;
}
