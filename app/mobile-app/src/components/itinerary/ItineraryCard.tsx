import { Fragment, type ReactElement } from 'react';
import type { Itinerary, PlannedStop } from '@rambla/core';
import { sizes } from '@rambla/tokens';
import { Badge, Card, Icon, Text, Touchable, XStack, YStack } from '@/components/ui';
import { VenueArtwork } from '@/components/venue/VenueArtwork';
import { useCityTimeSelector } from '@/hooks/useCityTime';
import { useItineraryPlan } from '@/hooks/useItineraryPlan';
import { formatStopsSummary } from '@/i18n/formatItinerary';
import { formatShortDate, itineraryStrings } from '@/i18n/itinerary.strings';
import { formatVenueCount } from '@/i18n/venue.strings';

/** This many tiles and their connectors fit a card on a screen 320 points wide. */
const MAX_TILE_COUNT = 5;
const TILE_SIZE = sizes.touchTarget;

function StopStrip({ stops }: Readonly<{ stops: readonly PlannedStop[] }>): ReactElement {
  const visibleStops = stops.length > MAX_TILE_COUNT ? stops.slice(0, MAX_TILE_COUNT - 1) : stops;
  const hiddenCount = stops.length - visibleStops.length;
  const connector = <YStack flex={1} maxWidth={28} height={2} backgroundColor="$soft" />;
  return (
    <XStack aria-hidden>
      {visibleStops.map(({ venue }, index) => (
        <Fragment key={venue.id}>
          {index > 0 && connector}
          <VenueArtwork venue={venue} size={TILE_SIZE} />
        </Fragment>
      ))}
      {hiddenCount > 0 && (
        <>
          {connector}
          <XStack
            width={TILE_SIZE}
            height={TILE_SIZE}
            justifyContent="center"
            borderRadius="$tile"
            backgroundColor="$soft"
          >
            <Text variant="meta" weight="bold" allowFontScaling={false}>{`+${hiddenCount}`}</Text>
          </XStack>
        </>
      )}
    </XStack>
  );
}

function formatDateLabel(date: string, today: string): string {
  return date === today ? itineraryStrings.list.today : formatShortDate(date, today);
}

interface ItineraryCardProps {
  itinerary: Itinerary;
  onPress: () => void;
}

export function ItineraryCard({ itinerary, onPress }: Readonly<ItineraryCardProps>): ReactElement {
  const { name, date, venueIds } = itinerary;
  const today = useCityTimeSelector((cityTime) => cityTime.date);
  const { stops, walk } = useItineraryPlan(venueIds);
  const dateLabel = date && formatDateLabel(date, today);
  const countLabel =
    venueIds.length > 0 ? formatVenueCount(venueIds.length) : itineraryStrings.list.noStops;
  const summary = formatStopsSummary(countLabel, walk);

  return (
    <Touchable
      isCard
      accessibilityLabel={[name, dateLabel, summary].filter(Boolean).join(', ')}
      onPress={onPress}
      testID="itinerary-card"
    >
      <Card gap="$md">
        <XStack gap="$sm">
          <YStack flex={1} gap="$xs">
            {dateLabel && <Badge icon="event" label={dateLabel} isFilled={date === today} />}
            <Text variant="title">{name}</Text>
            <Text variant="meta" color="muted">
              {summary}
            </Text>
          </YStack>
          <Icon name="chevron-right" color="muted" />
        </XStack>
        {stops.length > 0 && <StopStrip stops={stops} />}
      </Card>
    </Touchable>
  );
}
