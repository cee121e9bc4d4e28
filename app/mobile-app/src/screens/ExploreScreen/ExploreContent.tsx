import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { spacing } from '@rambla/tokens';
import { LastUpdatedLabel } from '@/components/content/LastUpdatedLabel';
import { BrowseList } from './BrowseList';
import { CollapsingHeader } from './CollapsingHeader';
import { createCriteriaStore, isSearchOpen } from './criteria.store';
import { DEFAULT_HEADING_HEIGHT, ExploreHeading } from './ExploreHeading';
import { FilterChips } from './FilterChips';
import { ListLayer } from './ListLayer';
import { QueryField } from './QueryField';
import { ResultList } from './ResultList';
import { useSearchPreparation } from './useSearchPreparation';
import { useSearchReset } from './useSearchReset';

interface ExploreContentProps {
  onVenuePress: (venueId: string) => void;
  onStreetPress: (street: string) => void;
}

export function ExploreContent(listProps: Readonly<ExploreContentProps>): ReactElement {
  const [criteriaStore] = useState(createCriteriaStore);
  const { updateCriteria, resetCriteria } = criteriaStore.getState();
  const isSearching = useStore(criteriaStore, isSearchOpen);
  const [headingHeight, setHeadingHeight] = useState<number>(DEFAULT_HEADING_HEIGHT);
  const scrollOffset = useSharedValue(0);
  const isSearchPrepared = useSearchPreparation();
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
          <QueryField criteriaStore={criteriaStore} />
        </View>
        <FilterChips criteriaStore={criteriaStore} />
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
            <ResultList criteriaStore={criteriaStore} {...listProps} />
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
