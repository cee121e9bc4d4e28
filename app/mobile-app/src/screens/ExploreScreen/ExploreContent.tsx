import { useCallback, useDeferredValue, useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { spacing } from '@rambla/tokens';
import { LastUpdatedLabel } from '@/components/content/LastUpdatedLabel';
import { SearchField } from '@/components/ui';
import { useContent } from '@/hooks/useContent';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { EMPTY_CRITERIA, hasActiveCriteria, type SearchCriteria } from '@/hooks/useVenueSearch';
import { exploreStrings } from '@/i18n/explore.strings';
import { getSearchIndex } from '@/stores/venueIndexes';
import { BrowseList } from './BrowseList';
import { CollapsingHeader } from './CollapsingHeader';
import { DEFAULT_HEADING_HEIGHT, ExploreHeading } from './ExploreHeading';
import { FilterChips } from './FilterChips';
import { ResultList } from './ResultList';
import { useSearchReset } from './useSearchReset';

/** The search index is built after the first frames, and before the user is likely to type. */
const INDEX_BUILD_DELAY_MS = 500;

interface ExploreContentProps {
  onVenuePress: (venueId: string) => void;
  onStreetPress: (street: string) => void;
}

export function ExploreContent(listProps: Readonly<ExploreContentProps>): ReactElement {
  const venues = useContent((state) => state.venues);
  const isCompactLayout = useIsCompactLayout();
  const [criteria, setCriteria] = useState(EMPTY_CRITERIA);
  const [headingHeight, setHeadingHeight] = useState<number>(DEFAULT_HEADING_HEIGHT);
  const scrollOffset = useSharedValue(0);
  const isSearching = criteria.query !== '' || hasActiveCriteria(criteria);
  // Replacing the list in a deferred render keeps it from delaying the first keystroke.
  const areResultsShown = useDeferredValue(isSearching) && isSearching;

  const updateCriteria = useCallback(
    (changes: Partial<SearchCriteria>) => setCriteria((current) => ({ ...current, ...changes })),
    [],
  );
  const resetCriteria = useCallback(() => setCriteria(EMPTY_CRITERIA), []);
  useSearchReset(isSearching, resetCriteria);

  useEffect(() => {
    const timeoutId = setTimeout(() => getSearchIndex(venues), INDEX_BUILD_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [venues]);

  return (
    <View style={styles.container}>
      <CollapsingHeader
        heading={<ExploreHeading />}
        headingHeight={headingHeight}
        onHeadingHeightChange={setHeadingHeight}
        scrollOffset={scrollOffset}
        isCollapsed={isSearching}
      >
        <View style={styles.search}>
          <SearchField
            accessibilityLabel={exploreStrings.searchLabel}
            placeholder={
              isCompactLayout
                ? exploreStrings.shortSearchPlaceholder
                : exploreStrings.searchPlaceholder
            }
            maxLength={200}
            value={criteria.query}
            onChangeText={(query) => updateCriteria({ query })}
            testID="search-input"
          />
        </View>
        <FilterChips
          isOpenNow={criteria.isOpenNow}
          district={criteria.district}
          subcategory={criteria.subcategory}
          onChange={updateCriteria}
        />
        <LastUpdatedLabel marginHorizontal="$lg" marginTop="$xs" />
      </CollapsingHeader>
      {areResultsShown ? (
        <ResultList criteria={criteria} onCriteriaChange={updateCriteria} {...listProps} />
      ) : (
        <BrowseList
          topInset={headingHeight}
          scrollOffset={scrollOffset}
          onCriteriaChange={updateCriteria}
          {...listProps}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
