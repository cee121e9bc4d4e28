import { memo, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { SUBCATEGORIES } from '@rambla/core';
import { Chip, ChipRow } from '@/components/ui';
import { useContent } from '@/hooks/useContent';
import { useStagedItems } from '@/hooks/useStagedItems';
import { exploreStrings } from '@/i18n/explore.strings';
import { getFacets } from '@/stores/venueIndexes';
import type { CriteriaStore } from './criteria.store';

const INITIAL_CHIP_COUNT = 4;

export const FilterChips = memo(function FilterChips({
  criteriaStore,
}: Readonly<{ criteriaStore: CriteriaStore }>): ReactElement {
  const isOpenNow = useStore(criteriaStore, ({ criteria }) => criteria.isOpenNow);
  const district = useStore(criteriaStore, ({ criteria }) => criteria.district);
  const subcategory = useStore(criteriaStore, ({ criteria }) => criteria.subcategory);
  const { updateCriteria } = criteriaStore.getState();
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
          onPress={() => updateCriteria({ subcategory: undefined })}
        />
      )}
      <Chip
        label={exploreStrings.openNow}
        icon="schedule"
        isSelected={isOpenNow}
        onPress={() => updateCriteria({ isOpenNow: !isOpenNow })}
      />
      {stagedDistricts.map((name) => (
        <Chip
          key={name}
          label={name}
          isSelected={name === district}
          onPress={() => updateCriteria({ district: name === district ? undefined : name })}
        />
      ))}
    </ChipRow>
  );
});
