import type { ReactNode } from 'react';
import { VenueListSkeleton } from '@/components/venue/VenueListSkeleton';
import { useContent } from '@/hooks/useContent';
import { isReadingCache } from '@/stores/content.store';
import { ContentUnavailable } from './ContentUnavailable';

interface ContentGateProps {
  /** Defaults to a skeleton of venue rows. */
  skeleton?: ReactNode;
  children: ReactNode;
}

/** Renders `children` once content exists; until then a skeleton, or the error with Retry. */
export function ContentGate({ skeleton, children }: Readonly<ContentGateProps>): ReactNode {
  const status = useContent((state) => state.status);
  const isCachePending = useContent(isReadingCache);
  // Reading the cache takes a few frames, in which a skeleton would only flash.
  if (isCachePending) return null;
  if (status === 'loading') return skeleton ?? <VenueListSkeleton />;
  if (status === 'unavailable') return <ContentUnavailable />;
  return children;
}
