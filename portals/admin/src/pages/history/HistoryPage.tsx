import type { ReactElement } from 'react';
import { PageHeader } from '../../components/PageHeader';

export function HistoryPage(): ReactElement {
  return <PageHeader title="History" />;
}
