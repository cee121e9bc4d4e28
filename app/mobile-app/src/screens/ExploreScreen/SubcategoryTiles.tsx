import { memo, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { Subcategory } from '@rambla/core';
import { spacing } from '@rambla/tokens';
import { Deferred } from '@/components/ui';
import { useContent } from '@/hooks/useContent';
import type { SearchCriteria } from '@/hooks/useVenueSearch';
import { useStagedItems } from '@/hooks/useStagedItems';
import { getFacets } from '@/stores/venueIndexes';
import { SubcategorySheet } from './SubcategorySheet';
import { AllTypesTile, SubcategoryTile } from './SubcategoryTile';

const FEATURED_SUBCATEGORIES: readonly Subcategory[] = [
  'restaurant',
  'cafe',
  'museum',
  'pharmacy',
  'bar',
  'park',
  'bakery',
  'theatre',
];

const INITIAL_TILE_COUNT = 6;

interface SubcategoryTilesProps {
  onCriteriaChange: (changes: Partial<SearchCriteria>) => void;
}

export const SubcategoryTiles = memo(function SubcategoryTiles({
  onCriteriaChange,
}: Readonly<SubcategoryTilesProps>): ReactElement | null {
  const { subcategories } = useContent((state) => getFacets(state.venues));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const featuredSubcategories = useStagedItems(
    FEATURED_SUBCATEGORIES.filter((key) => subcategories.includes(key)),
    INITIAL_TILE_COUNT,
  );
  if (subcategories.length === 0) return null;
  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.row}
      >
        {featuredSubcategories.map((subcategory) => (
          <SubcategoryTile
            key={subcategory}
            subcategory={subcategory}
            onPress={() => onCriteriaChange({ subcategory })}
          />
        ))}
        <Deferred>
          <AllTypesTile onPress={() => setIsSheetOpen(true)} />
        </Deferred>
      </ScrollView>
      {isSheetOpen && (
        <SubcategorySheet
          subcategories={subcategories}
          onSelect={(subcategory) => {
            setIsSheetOpen(false);
            onCriteriaChange({ subcategory });
          }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  row: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
