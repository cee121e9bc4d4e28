import { memo, useDeferredValue, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  findMatchingStreets,
  findMatchingSubcategories,
  SUBCATEGORIES,
  type Street,
  type Subcategory,
} from '@rambla/core';
import { sizes } from '@rambla/tokens';
import { Chip, ChipRow } from '@/components/ui';
import { useContent } from '@/hooks/useContent';
import type { SearchCriteria } from '@/hooks/useVenueSearch';
import { getFacets, getStreetIndex } from '@/stores/venueIndexes';

const MAX_CHIP_COUNT_PER_KIND = 3;

interface Suggestions {
  subcategories: readonly Subcategory[];
  streets: readonly Street[];
}

interface SuggestionHandlers {
  onCriteriaChange: (changes: Partial<SearchCriteria>) => void;
  onStreetPress: (street: string) => void;
}

function hasSuggestions({ subcategories, streets }: Suggestions): boolean {
  return subcategories.length + streets.length > 0;
}

const SuggestionRow = memo(function SuggestionRow({
  subcategories,
  streets,
  onCriteriaChange,
  onStreetPress,
}: Readonly<Suggestions & SuggestionHandlers>): ReactElement {
  return (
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
  );
});

/** The subcategories and streets that match `query`. */
export function SuggestionChips({
  query,
  ...handlers
}: Readonly<SuggestionHandlers & { query: string }>): ReactElement | null {
  const venues = useContent((state) => state.venues);
  const suggestions = useMemo<Suggestions>(
    () => ({
      subcategories: findMatchingSubcategories(getFacets(venues).subcategories, query),
      streets: findMatchingStreets(getStreetIndex(venues), query),
    }),
    [venues, query],
  );
  // The chips follow the results in a deferred render. Their space is reserved, so no row moves.
  const deferredSuggestions = useDeferredValue(suggestions);
  if (!hasSuggestions(suggestions)) return null;
  return (
    <View style={styles.container}>
      {hasSuggestions(deferredSuggestions) && (
        <SuggestionRow {...deferredSuggestions} {...handlers} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { minHeight: sizes.touchTarget } });
