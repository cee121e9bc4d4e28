import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { spacing } from '@rambla/tokens';
import { LastUpdatedLabel } from '@/components/content/LastUpdatedLabel';
import { SearchField } from '@/components/ui';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { EMPTY_CRITERIA, hasActiveCriteria, type SearchCriteria } from '@/hooks/useVenueSearch';
import { exploreStrings } from '@/i18n/explore.strings';
import { BrowseList } from './BrowseList';
import { CollapsingHeader } from './CollapsingHeader';
import { DEFAULT_HEADING_HEIGHT, ExploreHeading } from './ExploreHeading';
import { FilterChips } from './FilterChips';
import { ListLayer } from './ListLayer';
import { ResultList } from './ResultList';
import { useSearchPreparation } from './useSearchPreparation';
import { useSearchReset } from './useSearchReset';

interface ExploreContentProps {
  onVenuePress: (venueId: string) => void;
  onStreetPress: (street: string) => void;
}

export function ExploreContent(listProps: Readonly<ExploreContentProps>): ReactElement {
  const isCompactLayout = useIsCompactLayout();
  const [criteria, setCriteria] = useState(EMPTY_CRITERIA);
  const [headingHeight, setHeadingHeight] = useState<number>(DEFAULT_HEADING_HEIGHT);
  const scrollOffset = useSharedValue(0);
  const isSearching = criteria.query !== '' || hasActiveCriteria(criteria);
  const isSearchPrepared = useSearchPreparation();

  const updateCriteria = useCallback(
    (changes: Partial<SearchCriteria>) => setCriteria((current) => ({ ...current, ...changes })),
    [],
  );
  const resetCriteria = useCallback(() => setCriteria(EMPTY_CRITERIA), []);
  useSearchReset(isSearching, resetCriteria);

  return (
    <View style={styles.container}>
      <CollapsingHeader
        heading={<ExploreHeading hasSkyline />}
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
      <View style={styles.container}>
        <ListLayer isShown={!isSearching}>
          <BrowseList
            topInset={headingHeight}
            scrollOffset={scrollOffset}
            onCriteriaChange={updateCriteria}
            {...listProps}
          />
        </ListLayer>
        {(isSearchPrepared || isSearching) && (
          <ListLayer isShown={isSearching}>
            <ResultList criteria={criteria} onCriteriaChange={updateCriteria} {...listProps} />
          </ListLayer>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
