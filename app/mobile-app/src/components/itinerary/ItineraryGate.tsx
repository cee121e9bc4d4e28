import type { ReactNode } from 'react';
import { RecordsUnavailable } from '@/components/account/RecordsUnavailable';
import { ContentGate } from '@/components/content/ContentGate';
import { VenueListSkeleton } from '@/components/venue/VenueListSkeleton';
import { useAccount } from '@/hooks/useAccount';

/** Renders `children` once the user's records and the venues that they refer to have loaded. */
export function ItineraryGate({ children }: Readonly<{ children: ReactNode }>): ReactNode {
  const loadStatus = useAccount((state) => state.loadStatus);
  if (loadStatus === 'loading') return <VenueListSkeleton />;
  if (loadStatus === 'failed') return <RecordsUnavailable />;
  return <ContentGate>{children}</ContentGate>;
}
