import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Sortable from 'react-native-sortables';
import { getVenueStatusOnDate, type PlannedStop } from '@rambla/core';
import { sizes } from '@rambla/tokens';
import { LegLabel } from '@/components/itinerary/LegLabel';
import { StopSummary } from '@/components/itinerary/StopSummary';
import { Badge, Card, Divider, Icon, IconButton, XStack, YStack } from '@/components/ui';
import { MissingVenueRow } from '@/components/venue/MissingVenueRow';
import { useCityTimeSelector } from '@/hooks/useCityTime';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { formatShortDate, itineraryStrings } from '@/i18n/itinerary.strings';

const strings = itineraryStrings.editor;

interface StopCardProps {
  /** Undefined for a venue that is no longer listed. */
  stop: PlannedStop | undefined;
  date: string | null;
  isFirst: boolean;
  isLast: boolean;
  onPress: () => void;
  onMove: (offset: -1 | 1) => void;
  onRemove: () => void;
}

export function StopCard({
  stop,
  date,
  isFirst,
  isLast,
  onPress,
  onMove,
  onRemove,
}: Readonly<StopCardProps>): ReactElement {
  const today = useCityTimeSelector((cityTime) => cityTime.date);
  const isCompact = useIsCompactLayout();
  if (!stop) {
    return (
      <Card padding={0}>
        <MissingVenueRow onRemove={onRemove} />
      </Card>
    );
  }

  const { venue } = stop;
  const closedLabel =
    date && getVenueStatusOnDate(venue, date) === 'closed'
      ? strings.getClosedOn(formatShortDate(date, today))
      : undefined;
  return (
    <Card padding={0} testID="itinerary-stop">
      <XStack paddingRight="$sm" paddingTop="$xs">
        <StopSummary stop={stop} detailLabel={closedLabel} onPress={onPress}>
          {closedLabel && (
            <Badge
              tone="closed"
              icon="event-busy"
              label={isCompact ? strings.closed : closedLabel}
            />
          )}
        </StopSummary>
        <Sortable.Handle style={styles.handle}>
          <YStack testID="drag-handle">
            <Icon name="drag-indicator" size={24} color="muted" />
          </YStack>
        </Sortable.Handle>
      </XStack>
      <Divider />
      <XStack flexWrap={isCompact ? 'wrap' : 'nowrap'} paddingLeft="$lg" paddingRight="$sm">
        <YStack flexShrink={1} paddingVertical="$xs">
          <LegLabel stop={stop} />
        </YStack>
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
