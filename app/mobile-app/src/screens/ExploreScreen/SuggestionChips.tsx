import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { findMatchingStreets, findMatchingSubcategories, SUBCATEGORIES } from '@rambla/core';
import { Chip, ChipRow } from '@/components/ui';
import { useContent } from '@/hooks/useContent';
import type { SearchCriteria } from '@/hooks/useVenueSearch';
import { getFacets, getStreetIndex } from '@/stores/venueIndexes';

const MAX_CHIP_COUNT_PER_KIND = 3;

/** With less width beside the result count, the chips take the next line. */
const MIN_WIDTH = 160;

export interface SuggestionChipsProps {
  query: string;
  onCriteriaChange: (changes: Partial<SearchCriteria>) => void;
  onStreetPress: (street: string) => void;
}

/** The subcategories and streets that match `query`. */
export const SuggestionChips = memo(function SuggestionChips({
  query,
  onCriteriaChange,
  onStreetPress,
}: Readonly<SuggestionChipsProps>): ReactElement | null {
  const venues = useContent((state) => state.venues);
  const subcategories = findMatchingSubcategories(getFacets(venues).subcategories, query);
  const streets = findMatchingStreets(getStreetIndex(venues), query);
  if (subcategories.length + streets.length === 0) return null;
  return (
    <View style={styles.container}>
      <ChipRow>
        {subcategories.slice(0, MAX_CHIP_COUNT_PER_KIND).map((subcategory) => (
          <Chip
            key={subcategory}
            label={SUBCATEGORIES[subcategory].label}
            icon="category"
            fill="soft"
            onPress={() => onCriteriaChange({ subcategory, query: '' })}
            testID="subcategory-suggestion"
          />
        ))}
        {streets.slice(0, MAX_CHIP_COUNT_PER_KIND).map(({ name }, index) => (
          <Chip
            key={index}
            label={name}
            icon="signpost"
            fill="soft"
            onPress={() => onStreetPress(name)}
            testID="street-suggestion"
          />
        ))}
      </ChipRow>
    </View>
  );
});

const styles = StyleSheet.create({ container: { flexGrow: 1, flexBasis: MIN_WIDTH, minWidth: 0 } });
