import { memo, useMemo, type ReactElement } from 'react';
import { findMatchingSubcategories, SUBCATEGORIES, suggestSpelling } from '@rambla/core';
import { EmptyState, type ButtonProps } from '@/components/ui';
import { useContent } from '@/hooks/useContent';
import type { SearchCriteria } from '@/hooks/useVenueSearch';
import { exploreStrings } from '@/i18n/explore.strings';
import { getFacets, getSearchIndex, getSpellingDictionary } from '@/stores/venueIndexes';
import { illustrations } from '@/theme/illustrations';

interface NoResultsProps {
  query: string;
  isFilteredOut: boolean;
  onCriteriaChange: (changes: Partial<SearchCriteria>) => void;
}

export const NoResults = memo(function NoResults({
  query,
  isFilteredOut,
  onCriteriaChange,
}: Readonly<NoResultsProps>): ReactElement {
  const venues = useContent((state) => state.venues);
  const suggestion = useMemo(
    () => suggestSpelling(getSearchIndex(venues), getSpellingDictionary(venues), query),
    [venues, query],
  );

  function getAction(): ButtonProps {
    if (isFilteredOut) {
      return {
        label: exploreStrings.clearFilters,
        onPress: () =>
          onCriteriaChange({ isOpenNow: false, district: undefined, subcategory: undefined }),
      };
    }
    const [subcategory] = findMatchingSubcategories(getFacets(venues).subcategories, query);
    if (subcategory) {
      return {
        label: exploreStrings.getBrowseSubcategory(SUBCATEGORIES[subcategory].label),
        onPress: () => onCriteriaChange({ subcategory, query: '' }),
      };
    }
    return {
      label: suggestion
        ? exploreStrings.getSpellingSuggestion(suggestion)
        : exploreStrings.startAgain,
      onPress: () => onCriteriaChange({ query: suggestion ?? '' }),
    };
  }

  return (
    <EmptyState
      illustration={illustrations.magnifier}
      title={exploreStrings.noResultsTitle}
      message={
        isFilteredOut
          ? exploreStrings.filteredOutMessage
          : exploreStrings.getNoResultsMessage(query.trim())
      }
      action={getAction()}
      testID="no-results"
    />
  );
});
