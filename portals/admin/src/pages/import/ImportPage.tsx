import type { ReactElement } from 'react';
import { PageHeader } from '../../components/PageHeader';

export function ImportPage(): ReactElement {
  return <PageHeader title="Import and export" />;
}
