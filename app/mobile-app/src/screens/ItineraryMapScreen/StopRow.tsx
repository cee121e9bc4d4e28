import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatStreetAddress, type PlannedStop } from '@rambla/core';
import { spacing } from '@rambla/tokens';
import { LegLabel } from '@/components/itinerary/LegLabel';
import { StopArtwork } from '@/components/itinerary/StopArtwork';
import { IconButton, Text, Touchable, XStack, YStack } from '@/components/ui';
import { directionsStrings } from '@/i18n/directions.strings';
import { formatIncomingLeg } from '@/i18n/formatItinerary';
import { itineraryStrings } from '@/i18n/itinerary.strings';

interface StopRowProps {
  stop: PlannedStop;
  isSelected: boolean;
  onPress: () => void;
  onDirectionsPress: () => void;
}

export function StopRow({
  stop,
  isSelected,
  onPress,
  onDirectionsPress,
}: Readonly<StopRowProps>): ReactElement {
  const { venue, stopNumber } = stop;
  return (
    <XStack paddingRight="$md" backgroundColor={isSelected ? '$accentTonal' : '$card'}>
      <Touchable
        isCard
        accessibilityLabel={`${itineraryStrings.getStopLabel(stopNumber, venue.name)}, ${formatIncomingLeg(stop)}`}
        onPress={onPress}
        style={styles.target}
      >
        <StopArtwork stop={stop} />
        <YStack flex={1} gap={1}>
          <Text weight="bold" numberOfLines={2}>
            {venue.name}
          </Text>
          <Text variant="meta" color="muted" numberOfLines={1}>
            {formatStreetAddress(venue)}
          </Text>
          <LegLabel stop={stop} />
        </YStack>
      </Touchable>
      <IconButton
        icon="directions"
        color="accent"
        fill="accentTonal"
        accessibilityLabel={directionsStrings.getTitle(venue.name)}
        onPress={onDirectionsPress}
      />
    </XStack>
  );
}

const styles = StyleSheet.create({
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: spacing.md,
  },
});
