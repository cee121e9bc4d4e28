import type { ReactElement } from 'react';
import { PageHeader } from '../../components/PageHeader';

export function EditorsPage(): ReactElement {
  return <PageHeader title="Editors" />;
}
