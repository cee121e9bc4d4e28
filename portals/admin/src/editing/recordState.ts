import type { RecordOf } from '../api/records';

export function getRecordTitle({ data }: RecordOf): string {
  return 'name' in data ? data.name : data.title;
}

/** An inactive offer counts as a draft. */
export function isDraftRecord({ isDraft, data }: RecordOf): boolean {
  return isDraft || ('active' in data && !data.active);
}
