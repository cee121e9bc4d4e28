import { memo, useCallback, useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import type { Street } from '@rambla/core';
import { spacing } from '@rambla/tokens';
import { EmptyState, useBottomPadding } from '@/components/ui';
import { useContent } from '@/hooks/useContent';
import { useContentRefresh } from '@/hooks/useContentRefresh';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { exploreStrings } from '@/i18n/explore.strings';
import { getStreetIndex } from '@/stores/venueIndexes';
import { illustrations } from '@/theme/illustrations';
import { BrowseHeader, type BrowseHeaderProps } from './BrowseHeader';
import { LetterIndex } from './LetterIndex';
import { createStreetListModel, type StreetListItem } from './streetListItems';
import { StreetListRow } from './StreetListRow';

const AnimatedFlashList = Animated.createAnimatedComponent(FlashList<StreetListItem>);

const DRAW_DISTANCE = 150;
const STREET_ROW_DELAY_MS = 0;
const NO_STREETS: readonly Street[] = [];

/** Keeps the letter index out of view until the list header is measured. */
const UNMEASURED_HEADER_HEIGHT = 10_000;

interface BrowseListProps extends BrowseHeaderProps {
  topInset: number;
  scrollOffset: SharedValue<number>;
  onStreetPress: (street: string) => void;
}

/** The subcategory tiles, the open venues nearby and the streets, as one list. */
export const BrowseList = memo(function BrowseList({
  topInset,
  scrollOffset,
  onStreetPress,
  ...headerProps
}: Readonly<BrowseListProps>): ReactElement {
  const streets = useContent((state) => getStreetIndex(state.venues));
  // The header fills the screen, so the rows can wait for the first frame.
  const listedStreets = useDebouncedValue(streets, NO_STREETS, STREET_ROW_DELAY_MS);
  const { items, letters, letterIndices } = useMemo(
    () => createStreetListModel(listedStreets),
    [listedStreets],
  );
  const paddingBottom = useBottomPadding();
  const refreshProps = useContentRefresh();
  const listRef = useRef<FlashListRef<StreetListItem>>(null);
  useScrollToTop(listRef);

  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));

  // The index scrolls into view with the streets, and then stays.
  const headerHeight = useSharedValue(UNMEASURED_HEADER_HEIGHT);
  const indexStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.max(0, headerHeight.get() - scrollOffset.get()) }],
  }));

  const scrollToLetter = useCallback(
    (letterIndex: number) =>
      void listRef.current?.scrollToIndex({ index: letterIndices[letterIndex] ?? 0 }),
    [letterIndices],
  );
  const renderItem = useCallback<ListRenderItem<StreetListItem>>(
    ({ item }) => <StreetListRow item={item} onStreetPress={onStreetPress} />,
    [onStreetPress],
  );

  return (
    <View style={styles.container}>
      <AnimatedFlashList
        ref={listRef}
        data={items}
        renderItem={renderItem}
        drawDistance={DRAW_DISTANCE}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        stickyHeaderIndices={letterIndices}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <View
            style={{ paddingTop: topInset }}
            onLayout={({ nativeEvent }) => headerHeight.set(nativeEvent.layout.height)}
          >
            {streets.length > 0 ? (
              <BrowseHeader {...headerProps} />
            ) : (
              <EmptyState
                illustration={illustrations.cityscape}
                title={exploreStrings.noVenuesTitle}
                message={exploreStrings.noVenuesMessage}
              />
            )}
          </View>
        }
        onScroll={handleScroll}
        scrollEventThrottle={16}
        showsVerticalScrollIndicator={false}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom }}
        progressViewOffset={topInset}
        testID="street-list"
        {...refreshProps}
      />
      {letters.length > 1 && (
        <View style={[styles.indexFrame, { bottom: paddingBottom }]}>
          <Animated.View style={[styles.index, indexStyle]}>
            <LetterIndex letters={letters} onSelect={scrollToLetter} />
          </Animated.View>
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  // Clips the index above the tab bar while it scrolls into view.
  indexFrame: {
    position: 'absolute',
    top: spacing.md,
    right: 0,
    zIndex: 1,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  index: { flex: 1, pointerEvents: 'box-none' },
});
