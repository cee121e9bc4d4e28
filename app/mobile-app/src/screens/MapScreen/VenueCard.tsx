import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getDistanceMeters, type Coordinates, type Venue } from '@rambla/core';
import { Button, IconButton, XStack, YStack } from '@/components/ui';
import { VenueRow } from '@/components/venue/VenueRow';
import { useVenueIdsWithOffers } from '@/hooks/useVenueIdsWithOffers';
import { commonStrings } from '@/i18n/common.strings';
import { mapStrings } from '@/i18n/map.strings';
import { venueStrings } from '@/i18n/venue.strings';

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
  return (
    <YStack paddingTop="$xs" paddingBottom="$lg" testID="map-venue-card">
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
    </YStack>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
