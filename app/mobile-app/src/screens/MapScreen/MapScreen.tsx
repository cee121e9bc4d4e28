import { useCallback, useState, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '@rambla/tokens';
import { LastUpdatedLabel } from '@/components/content/LastUpdatedLabel';
import { LocationNotice } from '@/components/location/LocationNotice';
import { IconButton, Screen, useBottomPadding, XStack, YStack } from '@/components/ui';
import { useBackPress } from '@/hooks/useBackPress';
import { useVenue } from '@/hooks/useContent';
import { mapStrings } from '@/i18n/map.strings';
import type { TabScreenProps } from '@/navigation/routes.types';
import { ClusterSheet } from './ClusterSheet';
import { FilterSheet, NO_FILTERS } from './FilterSheet';
import { MapOverlayContext } from './MapOverlays';
import { MapPanel } from './MapPanel';
import { MapToolbar } from './MapToolbar';
import { useMapScreen } from './useMapScreen';
import { VenueCard } from './VenueCard';
import { VenueMap } from './VenueMap';

export function MapScreen({ navigation, route }: Readonly<TabScreenProps<'Map'>>): ReactElement {
  const clearLink = useCallback(() => navigation.setParams({ venueId: undefined }), [navigation]);
  const map = useMapScreen(useVenue(route.params?.venueId), clearLink);
  const { location, filters, mapVenues, selection } = map;
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const bottomPadding = useBottomPadding();
  const hasLocationNotice = map.isWaitingForUser && !location.fix && location.status !== 'checking';
  useBackPress(selection !== undefined || hasLocationNotice, map.clearSelection);

  const openVenue = (venueId: string): void => navigation.navigate('Venue', { venueId });

  return (
    <Screen isEdgeToEdge testID="map-screen">
      <MapOverlayContext value={{ userPosition: location.fix, selection }}>
        <VenueMap
          mapVenues={mapVenues}
          target={map.target}
          creditInset={bottomPadding - spacing.lg}
          onVenuePress={map.selectVenue}
          onClusterPress={map.openCluster}
          onMapPress={map.clearSelection}
        />
      </MapOverlayContext>
      <YStack
        flex={1}
        gap="$sm"
        paddingHorizontal="$lg"
        paddingTop={useSafeAreaInsets().top + spacing.sm}
        paddingBottom={bottomPadding + spacing.lg}
        pointerEvents="box-none"
      >
        <MapToolbar
          mapVenues={mapVenues}
          filters={filters}
          onFiltersPress={() => setIsFilterSheetOpen(true)}
          onFiltersClear={() => map.setFilters(NO_FILTERS)}
        />
        <LastUpdatedLabel alignSelf="flex-start" />
        <XStack marginTop="auto" alignSelf="flex-end">
          <IconButton
            icon={location.fix ? 'my-location' : 'location-searching'}
            color="accent"
            size={sizes.control}
            isFloating
            accessibilityLabel={mapStrings.locate}
            onPress={map.locateUser}
          />
        </XStack>
        {hasLocationNotice && !selection && (
          <MapPanel>
            <LocationNotice location={location} purpose="map" />
          </MapPanel>
        )}
        {selection && (
          <MapPanel key={selection.venue.id}>
            <VenueCard
              venue={selection.venue}
              userPosition={location.fix}
              onDetailsPress={openVenue}
              onDirectionsPress={(venueId) => navigation.navigate('Directions', { venueId })}
              onClose={map.clearSelection}
            />
          </MapPanel>
        )}
      </YStack>
      <FilterSheet
        isOpen={isFilterSheetOpen}
        filters={filters}
        matchCount={mapVenues.length}
        onChange={map.setFilters}
        onClose={() => setIsFilterSheetOpen(false)}
      />
      <ClusterSheet
        venues={map.listedVenues}
        onClose={map.clearSelection}
        onVenuePress={(venueId) => {
          map.clearSelection();
          openVenue(venueId);
        }}
      />
    </Screen>
  );
}
