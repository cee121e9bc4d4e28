import type { ReactNode } from 'react';
import { LoadFailedBanner } from '@/components/account/LoadFailedBanner';
import { ContentGate } from '@/components/content/ContentGate';
import { YStack } from '@/components/ui';
import { VenueListSkeleton } from '@/components/venue/VenueListSkeleton';
import { useAccount } from '@/hooks/useAccount';

/** Renders `children` once the user's records and the venues that they refer to have loaded. */
export function ItineraryGate({ children }: Readonly<{ children: ReactNode }>): ReactNode {
  const loadStatus = useAccount((state) => state.loadStatus);
  if (loadStatus === 'loading') return <VenueListSkeleton />;
  if (loadStatus === 'failed') {
    return (
      <YStack padding="$lg">
        <LoadFailedBanner />
      </YStack>
    );
  }
  return <ContentGate>{children}</ContentGate>;
}
