import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatStreetAddress, type PlannedStop } from '@rambla/core';
import { sizes, spacing } from '@rambla/tokens';
import { CARD_INSET, FittedText, Text, Touchable, YStack } from '@/components/ui';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { itineraryStrings } from '@/i18n/itinerary.strings';
import { StopArtwork } from './StopArtwork';

/** Allows for the control beside the name. */
const NAME_INSET = CARD_INSET + sizes.touchTarget;
const ARTWORK_INSET = sizes.control + spacing.md;

interface StopSummaryProps {
  stop: PlannedStop;
  /** What `children` says, for a screen reader. */
  detailLabel?: string;
  onPress: () => void;
  /** Rendered below the address. */
  children?: ReactNode;
}

/** A stop's number, name and address. With enlarged text, the name takes the picture's space. */
export function StopSummary({
  stop,
  detailLabel,
  onPress,
  children,
}: Readonly<StopSummaryProps>): ReactElement {
  const isCompact = useIsCompactLayout();
  const { venue, stopNumber } = stop;
  const address = formatStreetAddress(venue);
  const labels = [itineraryStrings.getStopLabel(stopNumber, venue.name), address, detailLabel];
  return (
    <Touchable
      isCard
      accessibilityLabel={labels.filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.target}
    >
      {!isCompact && <StopArtwork stop={stop} />}
      <YStack flex={1} gap={2}>
        <FittedText
          variant="body"
          weight="bold"
          inset={NAME_INSET + (isCompact ? 0 : ARTWORK_INSET)}
          testID="itinerary-stop-name"
        >
          {isCompact ? `${stopNumber}. ${venue.name}` : venue.name}
        </FittedText>
        <Text variant="meta" color="muted">
          {address}
        </Text>
        {children}
      </YStack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.md,
  },
});
