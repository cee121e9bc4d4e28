import type { ReactElement } from 'react';
import { sizes } from '@rambla/tokens';
import { Banner, IconButton, XStack } from '@/components/ui';
import { useContent } from '@/hooks/useContent';
import { countActiveFilters, type MapFilters, type MapVenue } from '@/hooks/useMapVenues';
import { commonStrings } from '@/i18n/common.strings';
import { mapStrings } from '@/i18n/map.strings';
import { MapPanel } from './MapPanel';
import { VenueCountPill } from './VenueCountPill';

interface MapToolbarProps {
  mapVenues: readonly MapVenue[];
  filters: MapFilters;
  onListPress: () => void;
  onFiltersPress: () => void;
  onFiltersClear: () => void;
}

export function MapToolbar({
  mapVenues,
  filters,
  onListPress,
  onFiltersPress,
  onFiltersClear,
}: Readonly<MapToolbarProps>): ReactElement {
  const filterCount = countActiveFilters(filters);
  const contentStatus = useContent((state) => state.status);
  const refreshContent = useContent((state) => state.refresh);

  if (contentStatus === 'loading') {
    return (
      <MapPanel>
        <Banner icon="sync" title={mapStrings.loadingPlaces} />
      </MapPanel>
    );
  }
  if (contentStatus === 'unavailable') {
    const action = { label: commonStrings.retry, onPress: refreshContent };
    return (
      <MapPanel>
        <Banner icon="cloud-off" {...mapStrings.placesUnavailable} action={action} />
      </MapPanel>
    );
  }
  return (
    <>
      <XStack gap="$md" justifyContent="space-between" pointerEvents="box-none">
        <VenueCountPill mapVenues={mapVenues} onPress={onListPress} />
        <IconButton
          icon="tune"
          size={sizes.control}
          isFloating
          fill={filterCount > 0 ? 'primary' : 'card'}
          color={filterCount > 0 ? 'onPrimary' : 'accent'}
          accessibilityLabel={mapStrings.getFiltersLabel(filterCount)}
          onPress={onFiltersPress}
        />
      </XStack>
      {filterCount > 0 && mapVenues.length === 0 && (
        <MapPanel>
          <Banner
            icon="filter-alt-off"
            {...mapStrings.noMatches}
            action={{ label: mapStrings.clearFilters, onPress: onFiltersClear }}
          />
        </MapPanel>
      )}
    </>
  );
}
