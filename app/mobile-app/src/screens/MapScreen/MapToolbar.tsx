import type { ReactElement } from 'react';
import { sizes } from '@rambla/tokens';
import { Banner, IconButton, Text, XStack, YStack } from '@/components/ui';
import { useContent } from '@/hooks/useContent';
import type { MapFilters, MapVenue } from '@/hooks/useMapVenues';
import { commonStrings } from '@/i18n/common.strings';
import { mapStrings } from '@/i18n/map.strings';
import { formatVenueCount } from '@/i18n/venue.strings';
import { useFloatingShadow } from '@/theme';
import { MapPanel } from './MapPanel';

interface MapToolbarProps {
  mapVenues: readonly MapVenue[];
  filters: MapFilters;
  onFiltersPress: () => void;
  onFiltersClear: () => void;
}

export function MapToolbar({
  mapVenues,
  filters,
  onFiltersPress,
  onFiltersClear,
}: Readonly<MapToolbarProps>): ReactElement {
  const boxShadow = useFloatingShadow();
  const openCount = mapVenues.filter(({ status }) => status === 'open').length;
  const filterCount = filters.categories.length + Number(filters.isOpenNow);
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
        <YStack
          flexShrink={1}
          justifyContent="center"
          minHeight="$control"
          paddingHorizontal={20}
          paddingVertical="$xs"
          borderRadius="$dialog"
          backgroundColor="$card"
          boxShadow={boxShadow}
        >
          <Text weight="bold" role="heading" maxFontSizeMultiplier={1.4}>
            {formatVenueCount(mapVenues.length)}
            <Text
              weight="bold"
              color={openCount > 0 ? 'open' : 'muted'}
              maxFontSizeMultiplier={1.4}
            >
              {` · ${mapStrings.getOpenCount(openCount)}`}
            </Text>
          </Text>
        </YStack>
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
