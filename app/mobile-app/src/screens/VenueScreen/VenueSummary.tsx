import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  formatDistance,
  getDayPeriods,
  getDistanceMeters,
  getOverrideStatus,
  getVenueTypeLabel,
  isAllDayPeriod,
  CATEGORY_LABELS,
  type Venue,
} from '@rambla/core';
import { spacing } from '@rambla/tokens';
import { Badge, Button, FittedText, Text, XStack, YStack, type IconName } from '@/components/ui';
import { useCityTime } from '@/hooks/useCityTime';
import { useLocation } from '@/hooks/useLocation';
import { useOpenUrl } from '@/hooks/useOpenUrl';
import { useStatusText } from '@/hooks/useStatusText';
import { useVenueIdsWithOffers } from '@/hooks/useVenueIdsWithOffers';
import { formatDayPeriods, joinStatusText } from '@/i18n/status.strings';
import { venueStrings } from '@/i18n/venue.strings';
import { createPhoneUrl, findFirstPhoneNumber } from './phoneNumber';

const STATUS_ICONS = {
  open: 'check-circle',
  closed: 'do-not-disturb-on',
  unknown: 'help',
} satisfies Record<string, IconName>;

export function VenueSummary({ venue }: Readonly<{ venue: Venue }>): ReactElement {
  const { fix } = useLocation();
  const cityTime = useCityTime();
  const statusText = useStatusText(venue);
  const hasOffer = useVenueIdsWithOffers().has(venue.id);
  const openUrl = useOpenUrl();
  const { websiteUrl } = venue;
  const phone = venue.phone && findFirstPhoneNumber(venue.phone);
  const todayPeriods = getOverrideStatus(venue, cityTime.date)
    ? []
    : getDayPeriods(venue.openingHours, cityTime.day);
  const facts = new Set([getVenueTypeLabel(venue), CATEGORY_LABELS[venue.category]]);
  if (fix) facts.add(venueStrings.getDistanceAway(formatDistance(getDistanceMeters(fix, venue))));

  return (
    <YStack gap="$md">
      <YStack gap={2}>
        <FittedText variant="heading" inset={2 * spacing.lg} role="heading">
          {venue.name}
        </FittedText>
        <Text color="muted" weight="medium">
          {[...facts].join(' · ')}
        </Text>
      </YStack>
      <XStack flexWrap="wrap" gap="$sm" testID="venue-status">
        <Badge
          label={joinStatusText(statusText)}
          tone={statusText.status}
          icon={STATUS_ICONS[statusText.status]}
        />
        {hasOffer && <Badge label={venueStrings.offer} tone="reward" icon="local-offer" />}
        {todayPeriods.some((period) => !isAllDayPeriod(period)) && (
          <Text variant="meta" color="muted">
            {`${venueStrings.today} ${formatDayPeriods(todayPeriods).join(', ')}`}
          </Text>
        )}
      </XStack>
      {websiteUrl || phone ? (
        <XStack flexWrap="wrap" gap="$sm" paddingTop="$xs">
          {websiteUrl ? (
            <Button
              label={venueStrings.website}
              icon="public"
              variant="soft"
              size="medium"
              onPress={() => openUrl(websiteUrl)}
              style={styles.contact}
            />
          ) : null}
          {phone ? (
            <Button
              label={phone}
              accessibilityLabel={venueStrings.getCallLabel(phone)}
              icon="call"
              variant="soft"
              size="medium"
              onPress={() => openUrl(createPhoneUrl(phone))}
              style={styles.contact}
            />
          ) : null}
        </XStack>
      ) : null}
    </YStack>
  );
}

const styles = StyleSheet.create({ contact: { flexGrow: 1, flexShrink: 1 } });
