import type { ReactElement } from 'react';
import { getDistricts, getVenueStatus, type Venue } from '@rambla/core';
import { LastUpdatedLabel } from '@/components/content/LastUpdatedLabel';
import { Card, PageHeading, ProgressBar, Text, XStack, YStack } from '@/components/ui';
import { useCityTime } from '@/hooks/useCityTime';
import { streetStrings } from '@/i18n/explore.strings';

interface StreetSummaryProps {
  street: string;
  venues: readonly Venue[];
}

export function StreetSummary({ street, venues }: Readonly<StreetSummaryProps>): ReactElement {
  const cityTime = useCityTime();
  const statuses = venues.map((venue) => getVenueStatus(venue, cityTime));
  const openCount = statuses.filter((status) => status === 'open').length;
  const unknownCount = statuses.filter((status) => status === 'unknown').length;
  const openSummary = streetStrings.getOpenSummary(openCount, venues.length);
  return (
    <YStack gap="$md" paddingHorizontal="$lg" paddingTop="$xs" paddingBottom="$lg">
      <YStack gap={2}>
        <PageHeading title={street} />
        <Text color="muted" weight="medium">
          {getDistricts(venues).join(' · ')}
        </Text>
      </YStack>
      <LastUpdatedLabel />
      <Card gap="$md">
        <XStack
          flexWrap="wrap"
          alignItems="baseline"
          justifyContent="space-between"
          columnGap="$md"
        >
          <Text variant="title">{openSummary}</Text>
          {unknownCount > 0 && (
            <Text variant="meta" color="muted">
              {streetStrings.getUnknownSummary(unknownCount)}
            </Text>
          )}
        </XStack>
        <ProgressBar
          accessibilityLabel={openSummary}
          fraction={openCount / venues.length}
          color="open"
        />
      </Card>
    </YStack>
  );
}
