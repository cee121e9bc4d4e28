import { useCallback, useMemo, type ReactElement } from 'react';
import { getStreetVenues } from '@rambla/core';
import { lineHeights } from '@rambla/tokens';
import { ContentGate } from '@/components/content/ContentGate';
import { EmptyState, Screen, ScreenScrollView } from '@/components/ui';
import { useContent } from '@/hooks/useContent';
import { useScrollThreshold } from '@/hooks/useScrollThreshold';
import { streetStrings } from '@/i18n/street.strings';
import type { RootScreenProps } from '@/navigation/routes.types';
import { illustrations } from '@/theme/illustrations';
import { StreetVenueList } from './StreetVenueList';

export function StreetScreen({
  navigation,
  route,
}: Readonly<RootScreenProps<'Street'>>): ReactElement {
  const { street } = route.params;
  const allVenues = useContent((state) => state.venues);
  const venues = useMemo(() => getStreetVenues(allVenues, street), [allVenues, street]);
  const { isPastThreshold: isHeadingHidden, onScroll } = useScrollThreshold(lineHeights.heading);
  const openVenue = useCallback(
    (venueId: string) => navigation.navigate('Venue', { venueId }),
    [navigation],
  );
  return (
    <Screen
      title={isHeadingHidden ? street : undefined}
      titleLineCount={1}
      onBack={navigation.goBack}
      testID="street-screen"
    >
      <ContentGate>
        {venues.length > 0 ? (
          <StreetVenueList
            street={street}
            onScroll={onScroll}
            venues={venues}
            onVenuePress={openVenue}
          />
        ) : (
          <ScreenScrollView>
            <EmptyState
              illustration={illustrations.barrier}
              title={streetStrings.emptyTitle}
              message={streetStrings.emptyMessage}
              action={{
                label: streetStrings.browseStreets,
                onPress: () => navigation.popTo('Tabs', { screen: 'Explore' }),
              }}
              testID="street-empty"
            />
          </ScreenScrollView>
        )}
      </ContentGate>
    </Screen>
  );
}
