import type { ReactElement } from 'react';
import { PageHeader } from '../../components/PageHeader';

export function SignInPage(): ReactElement {
  return <PageHeader title="Sign in" />;
}
