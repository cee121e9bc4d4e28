import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '@rambla/tokens';
import { LastUpdatedLabel } from '@/components/content/LastUpdatedLabel';
import { LocationNotice } from '@/components/location/LocationNotice';
import { IconButton, Screen, useBottomPadding, XStack, YStack } from '@/components/ui';
import { useBackPress } from '@/hooks/useBackPress';
import { useVenue } from '@/hooks/useContent';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { NO_FILTERS } from '@/hooks/useMapVenues';
import { mapStrings } from '@/i18n/map.strings';
import type { TabScreenProps } from '@/navigation/routes.types';
import { useFloatingShadow } from '@/theme';
import { FilterSheet } from './FilterSheet';
import { MapOverlayContext } from './MapOverlays';
import { MapPanel } from './MapPanel';
import { MapToolbar } from './MapToolbar';
import { useMapScreen } from './useMapScreen';
import { VenueCard } from './VenueCard';
import { VenueListSheet } from './VenueListSheet';
import { VenueMap } from './VenueMap';

export function MapScreen({ navigation, route }: Readonly<TabScreenProps<'Map'>>): ReactElement {
  const clearLink = useCallback(() => navigation.setParams({ venueId: undefined }), [navigation]);
  const bottomPadding = useBottomPadding();
  const panelInset = bottomPadding + spacing.lg;
  const [cardHeight, setCardHeight] = useState(0);
  const map = useMapScreen(useVenue(route.params?.venueId), clearLink, panelInset + cardHeight);
  const { location, filters, mapVenues, selection } = map;
  const filteredVenues = useMemo(() => mapVenues.map(({ venue }) => venue), [mapVenues]);
  const [openSheet, setOpenSheet] = useState<'filters' | 'list'>();
  const openList = useCallback(() => setOpenSheet('list'), []);
  const topInset = useSafeAreaInsets().top;
  const boxShadow = useFloatingShadow();
  const isCompact = useIsCompactLayout();
  const hasLocationNotice = map.isWaitingForUser && !location.fix && location.status !== 'checking';
  const hasPanel = selection !== undefined || hasLocationNotice;
  useBackPress(hasPanel, map.clearSelection);

  const closeSheet = (): void => setOpenSheet(undefined);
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
        paddingTop={topInset + spacing.sm}
        paddingBottom={panelInset}
        pointerEvents="box-none"
      >
        <MapToolbar
          mapVenues={mapVenues}
          filters={filters}
          onListPress={openList}
          onFiltersPress={() => setOpenSheet('filters')}
          onFiltersClear={() => map.setFilters(NO_FILTERS)}
        />
        {!(hasPanel && isCompact) && (
          <LastUpdatedLabel alignSelf="flex-start" backgroundColor="$card" boxShadow={boxShadow} />
        )}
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
          <MapPanel key={selection.venue.id} onMeasure={setCardHeight}>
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
      {openSheet === 'filters' && (
        <FilterSheet
          filters={filters}
          matchCount={mapVenues.length}
          onChange={map.setFilters}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'list' && (
        <VenueListSheet
          title={mapStrings.getListTitle(mapVenues.length, location.fix !== null)}
          venues={filteredVenues}
          userPosition={location.fix}
          onVenuePress={openVenue}
          onClose={closeSheet}
        />
      )}
      {map.listedVenues.length > 0 && (
        <VenueListSheet
          title={mapStrings.getPlacesHere(map.listedVenues.length)}
          venues={map.listedVenues}
          userPosition={null}
          onVenuePress={openVenue}
          onClose={map.clearSelection}
        />
      )}
    </Screen>
  );
}
