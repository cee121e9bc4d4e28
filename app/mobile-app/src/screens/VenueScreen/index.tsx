import type { ReactElement } from 'react';
import { ContentGate } from '@/components/content/ContentGate';
import { EmptyState, Screen, ScreenScrollView, Skeleton, SkeletonGroup } from '@/components/ui';
import { useVenue } from '@/hooks/useContent';
import { venueStrings } from '@/i18n/venue.strings';
import type { RootScreenProps } from '@/navigation/routes.types';
import { illustrations } from '@/theme/illustrations';
import { VenueDetail } from './VenueDetail';

function VenueSkeleton(): ReactElement {
  return (
    <SkeletonGroup padding="$lg">
      <Skeleton height={160} borderRadius="$panel" />
      <Skeleton width="70%" height={28} />
      <Skeleton width="45%" />
      <Skeleton height={220} marginTop="$md" borderRadius="$panel" />
    </SkeletonGroup>
  );
}

export function VenueScreen({
  navigation,
  route,
}: Readonly<RootScreenProps<'Venue'>>): ReactElement {
  const venue = useVenue(route.params.venueId);
  if (venue) return <VenueDetail key={venue.id} venue={venue} navigation={navigation} />;
  return (
    <Screen onBack={navigation.goBack} testID="venue-screen">
      <ContentGate skeleton={<VenueSkeleton />}>
        <ScreenScrollView>
          <EmptyState
            illustration={illustrations.barrier}
            title={venueStrings.missingTitle}
            message={venueStrings.missingMessage}
            action={{
              label: venueStrings.explore,
              onPress: () => navigation.popTo('Tabs', { screen: 'Explore' }),
            }}
            testID="venue-not-listed"
          />
        </ScreenScrollView>
      </ContentGate>
    </Screen>
  );
}
