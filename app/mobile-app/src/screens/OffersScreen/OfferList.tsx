import { useMemo, type ReactElement } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { FlashList } from '@shopify/flash-list';
import {
  formatDistance,
  getDistanceMeters,
  sortOfferListings,
  type OfferListing,
} from '@rambla/core';
import { spacing } from '@rambla/tokens';
import { LastUpdatedLabel } from '@/components/content/LastUpdatedLabel';
import { LocationNotice } from '@/components/location/LocationNotice';
import { OfferCard } from '@/components/offer/OfferCard';
import {
  Button,
  EmptyState,
  Reveal,
  ScreenScrollView,
  Text,
  useBottomPadding,
  YStack,
} from '@/components/ui';
import { useContentRefresh } from '@/hooks/useContentRefresh';
import { useLocation } from '@/hooks/useLocation';
import { useOfferListings } from '@/hooks/useOfferListings';
import { useLockableSortOrigin } from '@/hooks/useLockableSortOrigin';
import { useScrollToTopRef } from '@/hooks/useScrollToTopRef';
import { offersStrings as strings } from '@/i18n/offers.strings';
import { illustrations } from '@/theme/illustrations';

const FLOATING_BUTTON_MAX_FONT_SCALE = 1.3;

interface OfferListProps {
  heading: ReactElement;
  onOfferPress: (offerId: string) => void;
  onExplorePress: () => void;
}

export function OfferList({
  heading,
  onOfferPress,
  onExplorePress,
}: Readonly<OfferListProps>): ReactElement {
  const listRef = useScrollToTopRef<OfferListing>();
  const paddingBottom = useBottomPadding();
  const { refreshing, onRefresh } = useContentRefresh();
  const location = useLocation();
  const { fix } = location;
  const { origin, isOutdated, lockOrigin, unlockOrigin } = useLockableSortOrigin(location);
  const unsortedListings = useOfferListings();
  const listings = useMemo(
    () => sortOfferListings(unsortedListings, origin),
    [unsortedListings, origin],
  );

  function resetSortOrigin(): void {
    unlockOrigin();
    listRef.current?.scrollToOffset({ offset: 0 });
  }

  if (listings.length === 0) {
    return (
      <ScreenScrollView
        refreshControl={<RefreshControl refreshing={refreshing} onRefresh={onRefresh} />}
        contentContainerStyle={styles.emptyContent}
      >
        {heading}
        <LastUpdatedLabel />
        <EmptyState
          illustration={illustrations.ticket}
          title={strings.emptyTitle}
          message={strings.emptyMessage}
          action={{ label: strings.emptyAction, onPress: onExplorePress }}
        />
      </ScreenScrollView>
    );
  }

  const unlocatedOrder =
    location.status === 'searching' ? strings.findingYou : strings.alphabetical;
  const header = (
    <YStack gap="$md" paddingBottom="$md">
      {heading}
      <LastUpdatedLabel />
      <LocationNotice location={location} purpose="offers" />
      <Text variant="meta" color="muted">
        {`${strings.getCount(listings.length)} · ${origin ? strings.nearestFirst : unlocatedOrder}`}
      </Text>
    </YStack>
  );

  return (
    <>
      <FlashList
        // Recycled cells keep their old order in the view tree, which screen readers follow.
        key={origin ? 'distance' : 'title'}
        ref={listRef}
        data={listings}
        keyExtractor={({ offer }) => offer.id}
        renderItem={({ item }) => (
          <View style={styles.item} onTouchStart={lockOrigin}>
            <OfferCard
              {...item}
              distance={fix ? formatDistance(getDistanceMeters(fix, item.venue)) : undefined}
              onPress={onOfferPress}
            />
          </View>
        )}
        ListHeaderComponent={header}
        // By default FlashList follows the first visible row to its new index after a sort.
        maintainVisibleContentPosition={{ disabled: true }}
        onScroll={lockOrigin}
        refreshing={refreshing}
        onRefresh={() => {
          unlockOrigin();
          onRefresh();
        }}
        contentContainerStyle={{ padding: spacing.lg, paddingBottom }}
        testID="offer-list"
      />
      {isOutdated && (
        <Reveal style={[styles.sortAgain, { bottom: paddingBottom }]}>
          <Button
            label={strings.sortAgain}
            icon="near-me"
            size="medium"
            maxFontScale={FLOATING_BUTTON_MAX_FONT_SCALE}
            onPress={resetSortOrigin}
          />
        </Reveal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  emptyContent: { paddingTop: spacing.lg },
  item: { paddingBottom: spacing.md },
  sortAgain: { position: 'absolute', alignSelf: 'center', maxWidth: '90%' },
});
