import type { ReactElement } from 'react';
import { StatusChip } from '../components/StatusChip';

export function DraftChip({ isDraft }: Readonly<{ isDraft: boolean }>): ReactElement {
  return isDraft ? <StatusChip label="Draft" /> : <StatusChip label="Published" tone="success" />;
}
