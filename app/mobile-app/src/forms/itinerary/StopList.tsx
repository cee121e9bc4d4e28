import type { ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { moveStop, type PlannedStop } from '@rambla/core';
import { spacing } from '@rambla/tokens';
import { useServices } from '@/hooks/useAppContext';
import { itineraryStrings } from '@/i18n/itinerary.strings';
import { StopCard } from './StopCard';

const DRAGGED_CARD_SCALE = 1.02;

interface StopListProps {
  venueIds: string[];
  stops: readonly PlannedStop[];
  date: string | null;
  /** Scrolls while a card is dragged near its edge. */
  scrollViewRef: AnimatedRef<Animated.ScrollView>;
  onChange: (venueIds: string[]) => void;
  onVenuePress: (venueId: string) => void;
}

export function StopList({
  venueIds,
  stops,
  date,
  scrollViewRef,
  onChange,
  onVenuePress,
}: Readonly<StopListProps>): ReactElement {
  const { haptics } = useServices();

  function renderStop({ item: venueId, index }: { item: string; index: number }): ReactElement {
    const stop = stops.find(({ venue }) => venue.id === venueId);

    function handleMove(offset: number): void {
      onChange(moveStop(venueIds, index, index + offset));
      AccessibilityInfo.announceForAccessibility(
        itineraryStrings.editor.getMoved(index + offset + 1),
      );
    }

    return (
      <StopCard
        stop={stop}
        date={date}
        isFirst={index === 0}
        isLast={index === venueIds.length - 1}
        onPress={() => onVenuePress(venueId)}
        onMove={handleMove}
        onRemove={() => onChange(venueIds.filter((otherId) => otherId !== venueId))}
      />
    );
  }

  return (
    <Sortable.Grid
      customHandle
      columns={1}
      data={venueIds}
      renderItem={renderStop}
      rowGap={spacing.sm}
      activeItemScale={DRAGGED_CARD_SCALE}
      dragActivationDelay={0}
      enableActiveItemSnap={false}
      overDrag="vertical"
      scrollableRef={scrollViewRef}
      onDragStart={() => haptics.playFeedback('selection')}
      onDragEnd={({ data }) => onChange(data)}
    />
  );
}
