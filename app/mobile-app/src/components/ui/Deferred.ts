import { useDeferredValue, type ReactNode } from 'react';

/** Mounts `children` after the first frame. For content that starts off screen or loads anyway. */
export function Deferred({ children }: Readonly<{ children: ReactNode }>): ReactNode {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}
