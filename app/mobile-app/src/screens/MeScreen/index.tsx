import type { ReactElement } from 'react';
import { PageHeading, Screen } from '@/components/ui';

export function MeScreen(): ReactElement {
  return (
    <Screen>
      <PageHeading title="Me" />
    </Screen>
  );
}
