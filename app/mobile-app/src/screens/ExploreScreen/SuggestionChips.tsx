import type { ReactElement } from 'react';
import {
  findMatchingStreets,
  findMatchingSubcategories,
  SUBCATEGORIES,
  type Subcategory,
} from '@rambla/core';
import { Chip, ChipRow } from '@/components/ui';
import { useContent } from '@/hooks/useContent';
import { getFacets, getStreetIndex } from '@/stores/venueIndexes';

const MAX_CHIP_COUNT_PER_KIND = 3;

interface SuggestionChipsProps {
  query: string;
  onSubcategoryPress: (subcategory: Subcategory) => void;
  onStreetPress: (street: string) => void;
}

/** The subcategories and streets that match `query`. */
export function SuggestionChips({
  query,
  onSubcategoryPress,
  onStreetPress,
}: Readonly<SuggestionChipsProps>): ReactElement | null {
  const venues = useContent((state) => state.venues);
  const subcategories = findMatchingSubcategories(getFacets(venues).subcategories, query);
  const streets = findMatchingStreets(getStreetIndex(venues), query);
  if (subcategories.length === 0 && streets.length === 0) return null;
  return (
    <ChipRow>
      {subcategories.slice(0, MAX_CHIP_COUNT_PER_KIND).map((subcategory) => (
        <Chip
          key={subcategory}
          label={SUBCATEGORIES[subcategory].label}
          icon="category"
          fill="soft"
          onPress={() => onSubcategoryPress(subcategory)}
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
}
