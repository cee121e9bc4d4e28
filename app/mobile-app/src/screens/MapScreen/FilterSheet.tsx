import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Image } from 'expo-image';
import { CATEGORY_LABELS, VENUE_CATEGORIES, type VenueCategory } from '@rambla/core';
import { Button, Chip, Sheet, Text, XStack, YStack, type IconName } from '@/components/ui';
import { countActiveFilters, NO_FILTERS, type MapFilters } from '@/hooks/useMapVenues';
import { mapStrings } from '@/i18n/map.strings';
import { useScheme } from '@/theme';
import { markerImages } from './markerImages';

const CATEGORY_ICONS: Record<VenueCategory, IconName> = {
  shop: 'shopping-bag',
  service: 'room-service',
  attraction: 'museum',
  food: 'restaurant',
  other: 'apartment',
};

function GroupHeading({ title }: Readonly<{ title: string }>): ReactElement {
  return (
    <Text weight="bold" color="muted" role="heading" aria-level={2}>
      {title}
    </Text>
  );
}

function MarkerLegend(): ReactElement {
  const images = markerImages[useScheme()];
  return (
    <XStack flexWrap="wrap" columnGap="$sm" marginLeft={-8}>
      {(['open', 'closed', 'unknown'] as const).map((status) => (
        <XStack key={status}>
          <Image accessibilityLabel="" source={images[status]} style={styles.marker} />
          <Text variant="meta" color="muted">
            {mapStrings.statuses[status]}
          </Text>
        </XStack>
      ))}
    </XStack>
  );
}

interface FilterSheetProps {
  filters: MapFilters;
  matchCount: number;
  onChange: (filters: MapFilters) => void;
  onClose: () => void;
}

export function FilterSheet({
  filters,
  matchCount,
  onChange,
  onClose,
}: Readonly<FilterSheetProps>): ReactElement {
  const { categories, isOpenNow } = filters;
  const toggleCategory = (category: VenueCategory): void =>
    onChange({
      isOpenNow,
      categories: categories.includes(category)
        ? categories.filter((selectedCategory) => selectedCategory !== category)
        : [...categories, category],
    });

  return (
    <Sheet
      isOpen
      title={mapStrings.filterTitle}
      onClose={onClose}
      testID="map-filter-sheet"
      footer={
        <>
          <Button label={mapStrings.getShowPlaces(matchCount)} onPress={onClose} />
          <Button
            label={mapStrings.clearFilters}
            variant="ghost"
            isDisabled={countActiveFilters(filters) === 0}
            onPress={() => onChange(NO_FILTERS)}
          />
        </>
      }
    >
      <YStack alignItems="flex-start" gap="$xs">
        <GroupHeading title={mapStrings.availability} />
        <Chip
          label={mapStrings.openNow}
          icon="schedule"
          fill="soft"
          isSelected={isOpenNow}
          onPress={() => onChange({ categories, isOpenNow: !isOpenNow })}
        />
      </YStack>
      <YStack gap="$xs">
        <GroupHeading title={mapStrings.categories} />
        <XStack flexWrap="wrap" columnGap="$sm">
          {VENUE_CATEGORIES.map((category) => (
            <Chip
              key={category}
              label={CATEGORY_LABELS[category]}
              icon={CATEGORY_ICONS[category]}
              fill="soft"
              isSelected={categories.includes(category)}
              onPress={() => toggleCategory(category)}
            />
          ))}
        </XStack>
      </YStack>
      <YStack>
        <GroupHeading title={mapStrings.legend} />
        <MarkerLegend />
      </YStack>
    </Sheet>
  );
}

const styles = StyleSheet.create({ marker: { width: 40, height: 40 } });
