import { memo, type ReactElement } from 'react';
import { SUBCATEGORIES } from '@rambla/core';
import { Chip, ChipRow } from '@/components/ui';
import { useContent } from '@/hooks/useContent';
import type { SearchCriteria } from '@/hooks/useVenueSearch';
import { useStagedItems } from '@/hooks/useStagedItems';
import { exploreStrings } from '@/i18n/explore.strings';
import { getFacets } from '@/stores/venueIndexes';

const INITIAL_CHIP_COUNT = 4;

interface FilterChipsProps extends Omit<SearchCriteria, 'query'> {
  onChange: (changes: Partial<SearchCriteria>) => void;
}

export const FilterChips = memo(function FilterChips({
  isOpenNow,
  district,
  subcategory,
  onChange,
}: Readonly<FilterChipsProps>): ReactElement {
  const { districts } = useContent((state) => getFacets(state.venues));
  const stagedDistricts = useStagedItems(districts, INITIAL_CHIP_COUNT);
  return (
    // The key scrolls the row back to its start, where the subcategory's chip appears.
    <ChipRow key={subcategory}>
      {subcategory && (
        <Chip
          label={SUBCATEGORIES[subcategory].label}
          icon="close"
          isSelected
          onPress={() => onChange({ subcategory: undefined })}
        />
      )}
      <Chip
        label={exploreStrings.openNow}
        icon="schedule"
        isSelected={isOpenNow}
        onPress={() => onChange({ isOpenNow: !isOpenNow })}
      />
      {stagedDistricts.map((name) => (
        <Chip
          key={name}
          label={name}
          isSelected={name === district}
          onPress={() => onChange({ district: name === district ? undefined : name })}
        />
      ))}
    </ChipRow>
  );
});
