import { memo, type ReactElement } from 'react';
import { getDistricts, getVenueStatus, type Venue } from '@rambla/core';
import { spacing } from '@rambla/tokens';
import { LastUpdatedLabel } from '@/components/content/LastUpdatedLabel';
import { Card, FittedText, ProgressBar, Text, XStack, YStack } from '@/components/ui';
import { useCityTime } from '@/hooks/useCityTime';
import { streetStrings } from '@/i18n/street.strings';
import { formatVenueCount } from '@/i18n/venue.strings';

function OpenShareCard({ venues }: Readonly<{ venues: readonly Venue[] }>): ReactElement {
  const cityTime = useCityTime();
  const statuses = venues.map((venue) => getVenueStatus(venue, cityTime));
  const openCount = statuses.filter((status) => status === 'open').length;
  const unknownCount = statuses.filter((status) => status === 'unknown').length;
  // Without any hours, "0 of 12 open" would claim that the street is closed.
  const hasHours = unknownCount < venues.length;
  const title = hasHours
    ? streetStrings.getOpenSummary(openCount, venues.length)
    : formatVenueCount(venues.length);
  return (
    <Card gap="$md">
      <XStack flexWrap="wrap" alignItems="baseline" justifyContent="space-between" columnGap="$md">
        <Text variant="title">{title}</Text>
        {unknownCount > 0 && (
          <Text variant="meta" color="muted">
            {hasHours ? streetStrings.getUnknownSummary(unknownCount) : streetStrings.noHours}
          </Text>
        )}
      </XStack>
      {hasHours && (
        <ProgressBar accessibilityLabel={title} fraction={openCount / venues.length} color="open" />
      )}
    </Card>
  );
}

interface StreetSummaryProps {
  street: string;
  venues: readonly Venue[];
}

/** Memoised, because its list renders on every position fix. */
export const StreetSummary = memo(function StreetSummary({
  street,
  venues,
}: Readonly<StreetSummaryProps>): ReactElement {
  return (
    <YStack gap="$md" paddingHorizontal="$lg" paddingTop="$xs" paddingBottom="$lg">
      <YStack gap={2}>
        <FittedText variant="heading" inset={2 * spacing.lg} role="heading">
          {street}
        </FittedText>
        <Text color="muted" weight="medium">
          {getDistricts(venues).join(', ')}
        </Text>
      </YStack>
      <LastUpdatedLabel />
      <OpenShareCard venues={venues} />
    </YStack>
  );
});
