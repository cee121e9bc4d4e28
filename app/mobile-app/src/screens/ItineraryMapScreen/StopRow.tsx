import type { ReactElement } from 'react';
import type { PlannedStop } from '@rambla/core';
import { LegLabel } from '@/components/itinerary/LegLabel';
import { StopSummary } from '@/components/itinerary/StopSummary';
import { IconButton, XStack } from '@/components/ui';
import { directionsStrings } from '@/i18n/directions.strings';
import { formatIncomingLeg } from '@/i18n/formatItinerary';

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
  return (
    <XStack gap="$xs" paddingRight="$md" backgroundColor={isSelected ? '$accentTonal' : '$card'}>
      <StopSummary stop={stop} detailLabel={formatIncomingLeg(stop)} onPress={onPress}>
        <LegLabel stop={stop} />
      </StopSummary>
      <IconButton
        icon="directions"
        color="accent"
        fill="accentTonal"
        accessibilityLabel={directionsStrings.getTitle(stop.venue.name)}
        onPress={onDirectionsPress}
      />
    </XStack>
  );
}
