import type { ReactElement } from 'react';

export function Workbench(): ReactElement {
  return <iframe title="Rambla" src={location.href} width={390} height={844} />;
}
