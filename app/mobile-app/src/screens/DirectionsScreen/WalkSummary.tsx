import { useMemo, type ReactElement } from 'react';
import { addMinutes } from 'date-fns/addMinutes';
import {
  formatDistance,
  formatDuration,
  getArrivalWarning,
  getWalkingMinutes,
  toCityTime,
  type Venue,
} from '@rambla/core';
import { Badge, Banner, Text, XStack, YStack } from '@/components/ui';
import { useServices } from '@/hooks/useAppContext';
import { useCityTime } from '@/hooks/useCityTime';
import { useNow } from '@/hooks/useNow';
import { directionsStrings } from '@/i18n/directions.strings';

interface WalkSummaryProps {
  remainingMeters: number;
  hasStairs: boolean;
  venue?: Venue;
}

export function WalkSummary({
  remainingMeters,
  hasStairs,
  venue,
}: Readonly<WalkSummaryProps>): ReactElement {
  const { timeZone } = useServices().city;
  const now = useNow();
  const cityTime = useCityTime();
  const minutes = getWalkingMinutes(remainingMeters);
  const arrivalTime = useMemo(
    () => toCityTime(addMinutes(now, minutes), timeZone),
    [now, minutes, timeZone],
  );
  const warning = venue && getArrivalWarning(venue, cityTime, arrivalTime);

  return (
    <YStack gap="$md">
      <XStack flexWrap="wrap" columnGap="$md" rowGap="$xs" justifyContent="space-between">
        <Text variant="heading" testID="walk-summary">
          {formatDuration(minutes)}
          <Text variant="heading" color="muted" weight="medium">
            {` · ${formatDistance(remainingMeters)}`}
          </Text>
        </Text>
        <XStack gap="$sm" flexWrap="wrap" flexShrink={1}>
          <Badge icon="schedule" label={directionsStrings.getArrivalTime(arrivalTime.time)} />
          {hasStairs && <Badge icon="stairs" tone="reward" label={directionsStrings.hasStairs} />}
        </XStack>
      </XStack>
      {warning && (
        <Banner
          icon="lock-clock"
          tone="closed"
          title={directionsStrings.warnings[warning]}
          message={directionsStrings.getWarningMessage(arrivalTime.time)}
          testID="arrival-warning"
        />
      )}
    </YStack>
  );
}
