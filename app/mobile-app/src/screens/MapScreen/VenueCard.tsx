import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getDistanceMeters, type Coordinates, type Venue } from '@rambla/core';
import { radii, spacing } from '@rambla/tokens';
import { Button, IconButton, Reveal, XStack } from '@/components/ui';
import { VenueRow } from '@/components/venue/VenueRow';
import { useVenueIdsWithOffers } from '@/hooks/useVenueIdsWithOffers';
import { commonStrings } from '@/i18n/common.strings';
import { mapStrings } from '@/i18n/map.strings';
import { venueStrings } from '@/i18n/venue.strings';
import { useColors, useFloatingShadow } from '@/theme';

interface VenueCardProps {
  venue: Venue;
  userPosition: Coordinates | null;
  onDetailsPress: (venueId: string) => void;
  onDirectionsPress: (venueId: string) => void;
  onClose: () => void;
}

export function VenueCard({
  venue,
  userPosition,
  onDetailsPress,
  onDirectionsPress,
  onClose,
}: Readonly<VenueCardProps>): ReactElement {
  const colors = useColors();
  return (
    <Reveal
      distance={spacing.xxl}
      testID="map-venue-card"
      style={[styles.card, { backgroundColor: colors.card, boxShadow: useFloatingShadow() }]}
    >
      <VenueRow
        venue={venue}
        distanceMeters={userPosition ? getDistanceMeters(userPosition, venue) : undefined}
        hasOffer={useVenueIdsWithOffers().has(venue.id)}
        onPress={onDetailsPress}
      />
      <XStack flexWrap="wrap" gap="$sm" paddingHorizontal="$lg">
        <Button
          label={venueStrings.directions}
          icon="directions-walk"
          size="medium"
          style={styles.action}
          onPress={() => onDirectionsPress(venue.id)}
        />
        <Button
          label={mapStrings.details}
          variant="soft"
          size="medium"
          style={styles.action}
          onPress={() => onDetailsPress(venue.id)}
        />
        <IconButton
          icon="close"
          fill="soft"
          accessibilityLabel={commonStrings.close}
          onPress={onClose}
        />
      </XStack>
    </Reveal>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs, paddingBottom: spacing.lg, borderRadius: radii.card },
  action: { flexGrow: 1 },
});
