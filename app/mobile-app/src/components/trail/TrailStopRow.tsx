import type { ReactElement } from 'react';
import type { TrailStop } from '@rambla/core';
import { spacing } from '@rambla/tokens';
import { Badge, Button, CARD_INSET, FittedText, Text, XStack, YStack } from '@/components/ui';
import { useVenue } from '@/hooks/useContent';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { commonStrings } from '@/i18n/common.strings';
import { trailsStrings as strings } from '@/i18n/trails.strings';
import { DISC_SIZE, TimelineRail, type StopState } from './TimelineRail';

interface TrailStopRowProps {
  stop: TrailStop;
  stopNumber: number;
  state: StopState;
  isLast: boolean;
  /** Whether the trail has been started, so that stops can be marked. */
  isTracking: boolean;
  /** The formatted distance from the user, shown for the next stop. */
  distance?: string;
  onMark: (stop: TrailStop) => void;
  onUndo: (stop: TrailStop) => void;
  onVenuePress: (venueId: string) => void;
}

/** With enlarged text the card takes the rail's width, and gives the number and state itself. */
export function TrailStopRow({
  stop,
  stopNumber,
  state,
  isLast,
  isTracking,
  distance,
  onMark,
  onUndo,
  onVenuePress,
}: Readonly<TrailStopRowProps>): ReactElement {
  const venue = useVenue(stop.venueId);
  const isCompact = useIsCompactLayout();
  const isNext = state === 'next';
  return (
    <XStack gap="$sm" alignItems="stretch" testID={`trail-stop-${stop.id}`}>
      {!isCompact && <TimelineRail stopNumber={stopNumber} state={state} isLast={isLast} />}
      <YStack
        flex={1}
        gap="$sm"
        padding="$lg"
        marginBottom="$sm"
        borderRadius="$panel"
        borderWidth={2}
        borderColor={isNext ? '$primary' : '$card'}
        backgroundColor="$card"
      >
        {isNext && (
          <Badge
            icon="near-me"
            label={distance && !isCompact ? `${strings.nextStop} · ${distance}` : strings.nextStop}
          />
        )}
        {isCompact && state === 'visited' && (
          <Badge icon="check" tone="open" label={strings.visited} />
        )}
        <FittedText
          variant="title"
          inset={CARD_INSET + (isCompact ? 0 : DISC_SIZE + spacing.sm)}
          role="heading"
          aria-level={3}
          aria-label={strings.getStopLabel(stopNumber, stop.name, state === 'visited')}
        >
          {isCompact ? `${stopNumber}. ${stop.name}` : stop.name}
        </FittedText>
        {stop.text ? <Text color="muted">{stop.text}</Text> : null}
        {(isTracking || venue) && (
          <XStack columnGap="$xs" rowGap="$sm" flexWrap="wrap" marginTop="$xs">
            {isTracking && state !== 'visited' && (
              <Button
                label={strings.markVisited}
                accessibilityLabel={strings.getMarkLabel(stop.name)}
                variant={isNext ? 'solid' : 'soft'}
                size="medium"
                onPress={() => onMark(stop)}
              />
            )}
            {state === 'visited' && (
              <Button
                label={commonStrings.undo}
                accessibilityLabel={strings.getUndoLabel(stop.name)}
                icon="undo"
                variant="soft"
                size="medium"
                onPress={() => onUndo(stop)}
              />
            )}
            {venue && (
              <Button
                label={strings.viewVenue}
                accessibilityLabel={strings.getVenueLabel(stop.name)}
                variant={isTracking ? 'ghost' : 'soft'}
                size="medium"
                onPress={() => onVenuePress(venue.id)}
              />
            )}
          </XStack>
        )}
      </YStack>
    </XStack>
  );
}
