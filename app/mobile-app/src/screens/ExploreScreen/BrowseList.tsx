import {
  memo,
  useCallback,
  useDeferredValue,
  useEffect,
  useMemo,
  useRef,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { spacing } from '@rambla/tokens';
import { EmptyState, useBottomPadding } from '@/components/ui';
import { useContent } from '@/hooks/useContent';
import { useContentRefresh } from '@/hooks/useContentRefresh';
import { useStagedItems } from '@/hooks/useStagedItems';
import { exploreStrings } from '@/i18n/explore.strings';
import { getStreetIndex } from '@/stores/venueIndexes';
import { illustrations } from '@/theme/illustrations';
import { BrowseHeader, type BrowseHeaderProps } from './BrowseHeader';
import { LetterIndex } from './LetterIndex';
import { createStreetListModel, type StreetListItem } from './streetListItems';
import { StreetListRow } from './StreetListRow';

const AnimatedFlashList = Animated.createAnimatedComponent(FlashList<StreetListItem>);

const DRAW_DISTANCE = 250;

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
  const { items, letters, letterIndices } = useMemo(
    () => createStreetListModel(streets),
    [streets],
  );
  const stagedLetters = useStagedItems(letters, 0);
  const drawDistance = useDeferredValue(DRAW_DISTANCE, 0);
  const paddingBottom = useBottomPadding();
  const refreshProps = useContentRefresh();
  const listRef = useRef<FlashListRef<StreetListItem>>(null);
  useScrollToTop(listRef);

  useEffect(() => scrollOffset.set(0), [scrollOffset]);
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
        drawDistance={drawDistance}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        stickyHeaderIndices={letterIndices}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <View
            style={{ paddingTop: topInset }}
            onLayout={({ nativeEvent }) => headerHeight.set(nativeEvent.layout.height)}
          >
            {streets.length > 0 && <BrowseHeader {...headerProps} />}
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            illustration={illustrations.cityscape}
            title={exploreStrings.noVenuesTitle}
            message={exploreStrings.noVenuesMessage}
          />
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
      {stagedLetters.length > 1 && (
        <View style={[styles.indexFrame, { bottom: paddingBottom }]}>
          <Animated.View style={[styles.index, indexStyle]}>
            <LetterIndex letters={stagedLetters} onSelect={scrollToLetter} />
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
