import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Sortable from 'react-native-sortables';
import { formatStreetAddress, getVenueStatusOnDate, type PlannedStop } from '@rambla/core';
import { sizes } from '@rambla/tokens';
import { LegLabel } from '@/components/itinerary/LegLabel';
import { StopArtwork } from '@/components/itinerary/StopArtwork';
import { Badge, Card, Divider, Icon, IconButton, Text, XStack, YStack } from '@/components/ui';
import { MissingVenueRow } from '@/components/venue/MissingVenueRow';
import { useCityTimeSelector } from '@/hooks/useCityTime';
import { formatShortDate, itineraryStrings } from '@/i18n/itinerary.strings';

const strings = itineraryStrings.editor;

interface StopCardProps {
  /** Undefined for a venue that is no longer listed. */
  stop: PlannedStop | undefined;
  date: string | null;
  isFirst: boolean;
  isLast: boolean;
  onMove: (offset: -1 | 1) => void;
  onRemove: () => void;
}

export function StopCard({
  stop,
  date,
  isFirst,
  isLast,
  onMove,
  onRemove,
}: Readonly<StopCardProps>): ReactElement {
  const today = useCityTimeSelector((cityTime) => cityTime.date);
  if (!stop) {
    return (
      <Card padding={0}>
        <MissingVenueRow onRemove={onRemove} />
      </Card>
    );
  }

  const { venue } = stop;
  return (
    <Card padding={0} testID="itinerary-stop">
      <XStack gap="$md" paddingLeft="$lg" paddingRight="$sm" paddingTop="$lg" paddingBottom="$md">
        <StopArtwork stop={stop} />
        <YStack flex={1} gap={2}>
          <Text weight="bold" numberOfLines={2} testID="itinerary-stop-name">
            {venue.name}
          </Text>
          <Text variant="meta" color="muted" numberOfLines={1}>
            {formatStreetAddress(venue)}
          </Text>
          {date && getVenueStatusOnDate(venue, date) === 'closed' && (
            <Badge
              tone="closed"
              icon="event-busy"
              label={strings.getClosedOn(formatShortDate(date, today))}
            />
          )}
        </YStack>
        <Sortable.Handle style={styles.handle}>
          <YStack testID="drag-handle">
            <Icon name="drag-indicator" size={24} color="muted" />
          </YStack>
        </Sortable.Handle>
      </XStack>
      <Divider />
      <XStack paddingLeft="$lg" paddingRight="$sm">
        <LegLabel stop={stop} />
        <XStack marginLeft="auto">
          <IconButton
            icon="arrow-upward"
            color="muted"
            fill={null}
            disabled={isFirst}
            accessibilityLabel={strings.getMoveUp(venue.name)}
            onPress={() => onMove(-1)}
          />
          <IconButton
            icon="arrow-downward"
            color="muted"
            fill={null}
            disabled={isLast}
            accessibilityLabel={strings.getMoveDown(venue.name)}
            onPress={() => onMove(1)}
          />
          <IconButton
            icon="close"
            color="muted"
            fill={null}
            accessibilityLabel={strings.getRemove(venue.name)}
            onPress={onRemove}
          />
        </XStack>
      </XStack>
    </Card>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: sizes.touchTarget,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
