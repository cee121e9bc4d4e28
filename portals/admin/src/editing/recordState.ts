import type { RecordOf } from '../api/records';

/** An inactive offer counts as a draft. */
export function isDraftRecord({ isDraft, data }: RecordOf): boolean {
  return isDraft || ('active' in data && !data.active);
}
